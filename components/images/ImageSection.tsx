import { View } from 'react-native';

import { StoredImage } from '@/components/images/StoredImage';
import { AddRow } from '@/components/ui/AddRow';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { CORNER, SPACE } from '@/constants/theme';
import { usePickImages } from '@/hooks/images/usePickImages';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { themedStyles } from '@/hooks/useTheme';

export function ImageSection({ project, draft: { task, images }, onChange }: DraftProps) {
  const styles = useStyles();
  const pickImages = usePickImages();

  async function attach() {
    const ofOtherTasks = project.images.filter((image) => image.taskId !== task.id);
    const picked = await pickImages(task.id, ofOtherTasks.length + images.length);
    onChange((draft) => ({ ...draft, images: draft.images.concat(picked) }));
  }

  function remove(imageId: string) {
    onChange((draft) => ({ ...draft, images: draft.images.filter(({ id }) => id !== imageId) }));
  }

  return (
    <Section title="Images">
      <Panel isFlush>
        {images.length > 0 && (
          <Line wraps style={styles.tiles}>
            {images.map(({ id, fileName }, index) => (
              <View key={id} style={styles.tile}>
                <StoredImage fileName={fileName} />
                <View style={styles.corner}>
                  <GlyphButton
                    icon="close"
                    label={`Remove image ${index + 1}`}
                    ink="onNavy"
                    onPress={() => remove(id)}
                  />
                </View>
              </View>
            ))}
          </Line>
        )}
        <AddRow label="Attach image" feature="images" onPress={attach} />
      </Panel>
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { padding: SPACE.inset, paddingBottom: 0 },
  tile: { width: 104, height: 104, borderRadius: CORNER.field, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    right: 0,
    borderBottomLeftRadius: CORNER.field,
    backgroundColor: palette.scrim,
  },
}));

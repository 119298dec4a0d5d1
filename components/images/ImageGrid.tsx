import { ScrollView, View } from 'react-native';

import { StoredImage } from '@/components/images/StoredImage';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { TierTag } from '@/components/ui/TierTag';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { bordered, themedStyles } from '@/hooks/useTheme';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';

const ROOMY_TILE = 200;

interface ImageGridProps {
  project: Project;
  width: number;
}

export function ImageGrid({ project, width }: ImageGridProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const columns = Math.max(2, Math.floor(width / ROOMY_TILE));
  const tileWidth = Math.floor((width - 2 * SPACE.md - (columns - 1) * SPACE.cards) / columns);

  if (project.images.length === 0) {
    return (
      <BlankSlate
        icon="image"
        title="No images yet"
        detail="Open a task, or hold its bar, and choose Attach image."
      >
        <TierTag feature="images" />
      </BlankSlate>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      {project.images.map(({ id, taskId, fileName }) => {
        const caption = byId(project.tasks).get(taskId)?.name;
        return (
          <Tappable
            key={id}
            aria-label={`Image of ${caption}`}
            onPress={() =>
              navigation.navigate('ImageViewer', { projectId: project.id, imageId: id })
            }
            style={[styles.tile, { width: tileWidth }]}
          >
            <View style={styles.picture}>
              <StoredImage fileName={fileName} />
            </View>
            <Label kind="control" numberOfLines={1} style={styles.caption}>
              {caption}
            </Label>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.cards,
    padding: SPACE.md,
    paddingTop: 0,
  },
  tile: { ...bordered(palette), overflow: 'hidden' },
  picture: { aspectRatio: 4 / 3 },
  caption: { padding: SPACE.inset },
}));

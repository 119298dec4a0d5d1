import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableImage } from '@/components/images/ZoomableImage';
import { Gone } from '@/components/layout/Gone';
import { Page } from '@/components/layout/Page';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useClose, type ScreenProps } from '@/hooks/useAppNavigation';
import { removeImage } from '@/planning/edits/images';
import { byId } from '@/planning/records';
import { clamp } from '@/utils/clamp';

const QUESTION = {
  title: 'Delete this image?',
  detail: 'The photo stays in your library.',
  action: 'Delete',
};

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const { id, images, tasks } = useProject();
  const { edit } = useEditing(id);
  const { bottom } = useSafeAreaInsets();
  const close = useClose();
  const ask = useAsk();
  const [wanted, setWanted] = useState(
    images.findIndex((each) => each.id === route.params.imageId),
  );
  const index = clamp(wanted, [0, images.length - 1]);
  const image = images.at(index);
  const turn = (step: number) => setWanted(index + step);

  async function remove(imageId: string) {
    if (await ask('Confirm', QUESTION)) edit(removeImage(imageId), 'Image deleted');
  }

  if (!image) return <Gone />;
  return (
    <Page>
      <Line style={styles.bar}>
        <GlyphButton icon="close" label="Close" ink="text" onPress={close} />
        <Label role="heading" kind="title" isChrome style={styles.middle}>
          {byId(tasks).get(image.taskId)?.name}
        </Label>
        <GlyphButton icon="delete" label="Delete" ink="danger" onPress={() => remove(image.id)} />
      </Line>
      <ZoomableImage key={image.id} fileName={image.fileName} onSwipe={turn} />
      <Line style={[styles.bar, { marginBottom: bottom }]}>
        <GlyphButton
          icon="back"
          label="Previous image"
          ink="text"
          disabled={index === 0}
          onPress={() => turn(-1)}
        />
        <Label
          kind="control"
          ink="muted"
          isChrome
          style={styles.middle}
        >{`${index + 1} of ${images.length}`}</Label>
        <GlyphButton
          icon="forward"
          label="Next image"
          ink="text"
          disabled={index === images.length - 1}
          onPress={() => turn(1)}
        />
      </Line>
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.xs },
  middle: { flex: 1, textAlign: 'center' },
});

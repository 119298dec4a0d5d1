import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { readDrawing } from '@/components/share/readDrawing';
import { Panel } from '@/components/ui/Panel';
import { LIGHT } from '@/constants/theme';
import { sizeInPoints } from '@/services/pictures.service';
import type { Drawing } from '@/types/sharing.types';

interface DrawingPreviewProps {
  label: string;
  drawing: Drawing;
  ref?: Ref<Svg>;
}

/** The drawing is laid out at the size that a PNG of it needs, and scaled to the room there is. */
export function DrawingPreview({ label, drawing, ref }: DrawingPreviewProps) {
  const size = sizeInPoints(drawing);
  const [room, setRoom] = useState(size.width);
  const { props, children } = readDrawing(drawing);
  return (
    <Panel isFlush accessible role="img" aria-label={label} style={styles.paper}>
      <View
        style={{ aspectRatio: drawing.width / drawing.height }}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <View style={[styles.scaled, size, { transform: [{ scale: room / size.width }] }]}>
          <Svg {...props} {...size} ref={ref}>
            {children}
          </Svg>
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: LIGHT.card, overflow: 'hidden' },
  scaled: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
});

import { Image } from 'expo-image';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useServices, useStores } from '@/hooks/useApp';
import { themedStyles } from '@/hooks/useTheme';

interface StoredImageProps {
  fileName: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent with an attached image, or with a placeholder while the file is missing. */
export function StoredImage({ fileName, fit = 'cover' }: StoredImageProps) {
  const styles = useStyles();
  const { imageFiles } = useServices();
  // A sync may bring the file, so each change of the sync store is a reason to look again.
  const exists = useStore(useStores().sync, () => imageFiles.exists(fileName));

  if (exists) {
    return (
      <Image
        testID="stored-image"
        source={{ uri: imageFiles.uriOf(fileName) }}
        contentFit={fit}
        style={styles.image}
      />
    );
  }
  return (
    <View style={[styles.image, styles.placeholder]}>
      <Glyph name="image" size={24} ink="muted" />
      <Label kind="small" ink="muted" isChrome>
        Image missing
      </Label>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  image: { flex: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    backgroundColor: palette.dayOff,
  },
}));

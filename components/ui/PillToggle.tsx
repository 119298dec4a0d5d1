import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, SHADOW, SIZE } from '@/constants/theme';
import { bordered, themedStyles } from '@/hooks/useTheme';

interface PillToggleProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function PillToggle<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: PillToggleProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              <Label kind="control" ink={isChosen ? 'text' : 'muted'} isChrome adjustsFontSizeToFit>
                {option.label}
              </Label>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = themedStyles((palette) => ({
  track: {
    ...bordered(palette, CORNER.field),
    backgroundColor: palette.page,
    flexDirection: 'row',
    paddingHorizontal: INSET,
  },
  // The target reaches over the track's border to be a full 44 high.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.target,
    marginVertical: -1,
    paddingVertical: INSET + 1,
  },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.field - INSET,
  },
  chosen: {
    backgroundColor: palette.isDark ? palette.border : palette.card,
    boxShadow: SHADOW.resting,
  },
}));

import { CORNER, SIZE, SPACE, TYPE } from '@/constants/theme';
import { bordered, themedStyles } from '@/hooks/useTheme';

/** What every field of a form has in common. */
export const useFieldStyles = themedStyles((palette) => ({
  box: {
    ...bordered(palette, CORNER.field),
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  active: { borderColor: palette.action },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.inset,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  padded: { paddingVertical: SPACE.sm },
  inert: { pointerEvents: 'none' },
}));

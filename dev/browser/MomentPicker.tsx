import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { ALLOWED_DAYS, clockTime, isoFromDay, localDay } from '@/planning/dates/days';
import type { MomentPickerProps } from '@/types/device.types';

export function BrowserMomentPicker({ mode, label, value, onPick }: MomentPickerProps) {
  const palette = usePalette();
  const parts = { date: isoFromDay(localDay(value)), time: clockTime(value) };

  function pick(input: HTMLInputElement) {
    const picked = { ...parts, [mode]: input.value };
    if (input.validity.valid) onPick(new Date(`${picked.date}T${picked.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      min={isoFromDay(ALLOWED_DAYS.start)}
      max={isoFromDay(ALLOWED_DAYS.end)}
      defaultValue={parts[mode]}
      onChange={(event) => pick(event.target)}
      style={{
        minHeight: SIZE.target,
        paddingInline: SPACE.inset,
        border: `1px solid ${palette.action}`,
        borderRadius: CORNER.field,
        background: palette.card,
        colorScheme: palette.isDark ? 'dark' : 'light',
        font: '15px system-ui',
      }}
    />
  );
}

import { TASK_COLOURS } from '@/constants/taskColours';
import { DARK, LIGHT } from '@/constants/theme';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TONES = ['action', 'danger', 'success', 'warning'];
const TEXT_ON_GROUND = [
  ...['text', 'muted', ...TONES].flatMap((ink) => [
    [ink, 'page'],
    [ink, 'card'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['muted', 'dayOff'],
  ['muted', 'holiday'],
  ['onAction', 'action'],
  ['onAction', 'danger'],
  ['onNavyMuted', 'navy'],
];

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('in %s mode all text has a contrast of at least 4.5', (_, palette) => {
  expect(
    TEXT_ON_GROUND.filter(([ink, ground]) => !(contrast(palette[ink], palette[ground]) >= 4.5)),
  ).toEqual([]);
});

test('in dark mode every task colour has a contrast of at least 3 with the card', () => {
  expect(TASK_COLOURS.filter(({ dark }) => contrast(dark, DARK.card) < 3)).toEqual([]);
});

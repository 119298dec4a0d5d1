import { avatarsLeft } from '@/planning/geometry/names';

const GRID_WIDTH = 390;
const AVATARS_WIDTH = 20;

test.each([
  ['after the name', 10, 50, 100, 163],
  ['before the bar when the name reaches the edge', 100, 50, 230, 77],
  ['inside a bar that fills the grid', -100, 900, 0, 367],
  ['nowhere when the name fills such a bar', 0, 390, 358, null],
  ['nowhere when the bar is out of sight', 400, 50, 0, null],
])('initials stand %s', (_where, left, width, nameWidth, expected) => {
  const bar = { left, width, top: 0, height: 20 };
  expect(avatarsLeft(bar, nameWidth, AVATARS_WIDTH, GRID_WIDTH, false)).toBe(expected);
});

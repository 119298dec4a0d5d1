import { useWindowDimensions } from 'react-native';

const TWO_PANE_WIDTH = 768;
const SHORT_HEIGHT = 480;
/** Under these widths the view controls have no room for all their words. */
const CRAMPED_WIDTH = { underTitle: 360, besideTitle: 660 };
const LARGE_TEXT_SCALE = 1.35;

/** The window decides the layout, not the device, since windows can be split and resized. */
export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  // A phone on its side is wide enough for two panes, but its chart needs all the room.
  const isShort = height < SHORT_HEIGHT && width > height;
  return {
    width,
    height,
    fontScale,
    isShort,
    isCramped: width < (isShort ? CRAMPED_WIDTH.besideTitle : CRAMPED_WIDTH.underTitle),
    hasTwoPanes: width >= TWO_PANE_WIDTH && !isShort,
    hasLargeText: fontScale >= LARGE_TEXT_SCALE,
  };
}

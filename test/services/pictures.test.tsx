import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { TSpan, Text } from 'react-native-svg';

import { DrawingPreview } from '@/components/share/DrawingPreview';
import { drawingOf, text } from '@/formats/pdf/svg';
import { phonePictures } from '@/services/pictures.service';

const BOX = { left: 0, top: 0, width: 240, height: 480 };
const DRAWING = drawingOf(BOX, text(0, 0, 'Tile <b>& grout'));

test('the PNG is asked for in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const toDataURL = jest.fn((onMade) => onMade('iVBORw=='));

  await phonePictures.makePng(DRAWING, { toDataURL });

  const width = Platform.OS === 'ios' ? 360 : 1080;
  expect(toDataURL).toHaveBeenCalledWith(expect.anything(), { width, height: width * 2 });
});

test('a view that answers with nothing is a failure', async () => {
  await expect(phonePictures.makePng(DRAWING, { toDataURL: (onMade) => onMade() })).rejects.toThrow(
    'no picture',
  );
});

test('a name reaches the native view as it was typed', () => {
  render(<DrawingPreview label="Picture" drawing={DRAWING} />);

  expect(JSON.stringify(screen.toJSON())).toContain('Tile <b>& grout');
});

test('on Android the system lays text out, in a box that ends where the text should', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const drawing = drawingOf(BOX, text(200, 0, 'تسليم', 'right'));

  render(<DrawingPreview label="Picture" drawing={drawing} />);
  platform.restore();

  const { x } = screen.UNSAFE_getByType(Text).props;
  const { inlineSize } = screen.UNSAFE_getByType(TSpan).props;
  expect(Number(x) + Number(inlineSize)).toBe(200);
});

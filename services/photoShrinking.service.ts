export interface PixelSize {
  width: number;
  height: number;
}

const MOST_BYTES = 300 * 1024;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

const ATTEMPTS = [
  { longestSide: 1600, quality: 0.7 },
  { longestSide: 1600, quality: 0.5 },
  { longestSide: 1200, quality: 0.5 },
];
const LAST_RESORT = { longestSide: 800, quality: 0.4 };

function fitWithin({ width, height }: PixelSize, longestSide: number): PixelSize {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The best JPEG of a photo that is small enough for ten to travel in one Drive upload. */
export async function shrinkPhoto(
  original: PixelSize,
  encodeJpeg: (size: PixelSize, quality: number) => Promise<string>,
): Promise<PixelSize & { base64: string }> {
  async function encode({ longestSide, quality }: typeof LAST_RESORT) {
    const size = fitWithin(original, longestSide);
    return { ...size, base64: await encodeJpeg(size, quality) };
  }

  for (const attempt of ATTEMPTS) {
    const jpeg = await encode(attempt);
    if (jpeg.base64.length * BYTES_PER_BASE64_CHARACTER <= MOST_BYTES) return jpeg;
  }
  return encode(LAST_RESORT);
}

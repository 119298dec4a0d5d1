import {
  ZStream,
  Z_BUF_ERROR,
  Z_DEFAULT_STRATEGY,
  Z_FINISH,
  Z_STREAM_END,
  zlibDeflate,
  zlibDeflateInit2,
  zlibInflate,
  zlibInflateInit2,
} from 'pako';

// pako's zlib calls stop when their output is full and ignore whatever follows the data. Its
// `gzip` and `ungzip` do neither.

const DEFLATE_METHOD = 8;
const MEMORY_LEVEL = 7;
/** The largest window, 15, plus 16 to ask for gzip. */
const GZIP_WINDOW_BITS = 31;
/** Negative to ask for no header at all, as inside a zip. */
const RAW_WINDOW_BITS = -15;

/** Past this a link is long however hard it is squeezed, so speed counts for more. */
const THOROUGH_BYTES = 96 * 1024;
const LEVELS = { quick: 1, thorough: 6 };

function streamOf(input: Uint8Array, room: number): ZStream {
  const stream = new ZStream();
  stream.input = input;
  stream.avail_in = input.length;
  stream.output = new Uint8Array(room);
  stream.avail_out = room;
  return stream;
}

/** Null as soon as the result outgrows the limit. */
export function gzipWithin(bytes: Uint8Array, limit: number): Uint8Array | null {
  const stream = streamOf(bytes, limit);
  const level = bytes.length > THOROUGH_BYTES ? LEVELS.quick : LEVELS.thorough;
  zlibDeflateInit2(
    stream,
    level,
    DEFLATE_METHOD,
    GZIP_WINDOW_BITS,
    MEMORY_LEVEL,
    Z_DEFAULT_STRATEGY,
  );
  const isWhole = zlibDeflate(stream, Z_FINISH) === Z_STREAM_END;
  return isWhole ? stream.output.subarray(0, stream.total_out) : null;
}

function unpackWithin(
  bytes: Uint8Array,
  limit: number,
  windowBits: number,
): Uint8Array | 'cut' | 'damaged' | 'tooLarge' {
  const stream = streamOf(bytes, limit + 1);
  zlibInflateInit2(stream, windowBits);
  const status = zlibInflate(stream, Z_FINISH);
  if (stream.total_out > limit) return 'tooLarge';
  if (status === Z_STREAM_END) return stream.output.subarray(0, stream.total_out);
  return status === Z_BUF_ERROR ? 'cut' : 'damaged';
}

export function gunzipWithin(bytes: Uint8Array, limit: number) {
  return unpackWithin(bytes, limit, GZIP_WINDOW_BITS);
}

export function inflateWithin(bytes: Uint8Array, limit: number) {
  return unpackWithin(bytes, limit, RAW_WINDOW_BITS);
}

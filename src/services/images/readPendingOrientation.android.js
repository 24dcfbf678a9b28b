import { read } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { createReader } from 'exifreader/core';
import { jpeg, png, webp } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { UPRIGHT_ORIENTATION } from '../../utils/sampler/orientation';

// A JPEG's EXIF segment is at most 64 KiB and precedes the pixel data.
const HEADER_BYTE_COUNT = 128 * 1024;

const exifReader = createReader({
  formats: [jpeg, png, webp],
  tags: [Orientation],
});

/** Reads a file's EXIF orientation, which Android's decoder ignores. */
export async function readPendingOrientation(uri) {
  const header = toByteArray(await read(uri, HEADER_BYTE_COUNT, 0, 'base64'));
  try {
    const tags = await exifReader.load(header.buffer);
    return tags.exif?.Orientation?.value ?? UPRIGHT_ORIENTATION;
  } catch {
    // The reader rejects formats without EXIF, such as GIF and BMP.
    return UPRIGHT_ORIENTATION;
  }
}

import { crc32 } from 'node:zlib';
import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';
import { createStoredRaster, packPixels } from './rasters';

const PNG_HEADER_BYTE_COUNT = 33;

/** Encodes a big-endian TIFF directory whose only entry is Orientation (0x0112). */
function encodeExif(orientation) {
  return Buffer.from(
    `4d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createStoredBitmap(uprightRaster, orientation = 1) {
  const raster = createStoredRaster(uprightRaster, orientation);
  return { ...raster, data: Buffer.from(packPixels(raster)) };
}

/** Encodes a JPEG that displays as `uprightRaster`. Without `orientation` it has no EXIF. */
export function encodeJpeg(uprightRaster, orientation) {
  const exifBuffer =
    orientation &&
    Buffer.concat([Buffer.from('Exif\0\0'), encodeExif(orientation)]);
  const bitmap = createStoredBitmap(uprightRaster, orientation);
  return jpeg.encode({ ...bitmap, exifBuffer }, 100).data;
}

/** Encodes a PNG that displays as `uprightRaster`. Without `orientation` it has no EXIF. */
export function encodePng(uprightRaster, orientation) {
  const file = PNG.sync.write(createStoredBitmap(uprightRaster, orientation));
  if (!orientation) {
    return file;
  }
  const exif = encodeExif(orientation);
  const typeAndData = Buffer.concat([Buffer.from('eXIf'), exif]);
  return Buffer.concat([
    file.subarray(0, PNG_HEADER_BYTE_COUNT),
    encodeUint32(exif.length),
    typeAndData,
    encodeUint32(crc32(typeAndData)),
    file.subarray(PNG_HEADER_BYTE_COUNT),
  ]);
}

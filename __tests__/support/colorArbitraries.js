import fc from 'fast-check';
import { formatHex } from '../../src/utils/color/hex';

const byteArbitrary = fc.integer({ min: 0, max: 255 });

export const hexArbitrary = fc
  .tuple(byteArbitrary, byteArbitrary, byteArbitrary)
  .map(([r, g, b]) => formatHex({ r, g, b }));

export const greyHexArbitrary = byteArbitrary.map(byte =>
  formatHex({ r: byte, g: byte, b: byte }),
);

import { createSelector } from '@reduxjs/toolkit';
import { extendCatalog } from '../utils/catalog/extendCatalog';
import { selectBarcodeLinks } from './barcodeLinksSlice';
import { selectUserPaints } from './userPaintsSlice';

/** `selectCatalog(state, bundledCatalog)` adds the user's paints and remembered barcodes. */
export const selectCatalog = createSelector(
  [
    (state, bundledCatalog) => bundledCatalog,
    selectUserPaints,
    selectBarcodeLinks,
  ],
  (bundledCatalog, userPaints, barcodeLinks) =>
    extendCatalog(bundledCatalog, { userPaints, barcodeLinks }),
);

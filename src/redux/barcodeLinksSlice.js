import { createPlainReducer } from './createPlainReducer';

// Links change only together with owned paints: see sharedActions.js.
export const barcodeLinksReducer = createPlainReducer([], {});

export const selectBarcodeLinks = state => state.barcodeLinks;

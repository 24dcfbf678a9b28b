import { createAction } from '@reduxjs/toolkit';
import { createPlainReducer } from './createPlainReducer';

export const INITIAL_PURCHASE = {
  premium: false,
  purchaseId: null,
  isPending: false,
};

export const setPurchase = createAction('purchase/set');

export const purchaseReducer = createPlainReducer(INITIAL_PURCHASE, {
  [setPurchase.type]: (purchase, changes) => ({ ...purchase, ...changes }),
});

export const selectPurchase = state => state.purchase;
export const selectIsPremium = state => state.purchase.premium;

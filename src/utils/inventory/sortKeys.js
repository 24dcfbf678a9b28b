export const INVENTORY_SORT_KEYS = [
  'maker',
  'code',
  'colorFamily',
  'category',
  'quantity',
];

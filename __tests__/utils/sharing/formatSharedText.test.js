import {
  formatCustomColor,
  formatShoppingList,
} from '../../../src/utils/sharing/formatSharedText';

const describePaint = catalogId => catalogId.toUpperCase();

test('a shopping list shows the checkbox and quantity of each item', () => {
  const items = [
    { catalogId: 'c1', quantity: 2, checked: true },
    { catalogId: 'c2', quantity: 1, checked: false },
  ];

  expect(formatShoppingList({ heading: 'To buy', items, describePaint })).toBe(
    'To buy\n[x] 2 × C1\n[ ] 1 × C2',
  );
});

test('a custom color shows its HEX and the percent of each component', () => {
  const components = [
    { catalogId: 'c1', percent: 70 },
    { catalogId: 'c2', percent: 30 },
  ];
  const color = { name: 'Deck', hex: '#808080', components };

  expect(formatCustomColor({ color, describePaint })).toBe(
    'Deck (#808080)\n70% C1\n30% C2',
  );
});

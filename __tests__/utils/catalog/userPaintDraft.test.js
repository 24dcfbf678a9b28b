import {
  createUserPaintDraft,
  parseUserPaintDraft,
} from '../../../src/utils/catalog/userPaintDraft';

const draft = {
  ...createUserPaintDraft(),
  name: 'Deck Tan',
  colorText: 'c8b08a',
};

test.each([
  ['ALC-101', { code: 'ALC-101', name: '' }],
  [' Deck Tan 2 ', { code: '', name: 'Deck Tan 2' }],
])('starts a new paint from the query %j', (query, expected) => {
  expect(createUserPaintDraft(undefined, query)).toMatchObject(expected);
});

test('trims text and normalizes the color', () => {
  const { fields, isValid } = parseUserPaintDraft({
    ...draft,
    maker: ' Alclad ',
    colorText: '２００, 176, 138',
  });

  expect(isValid).toBe(true);
  expect(fields).toMatchObject({ maker: 'Alclad', code: '', hex: '#C8B08A' });
});

test.each([
  [{ name: ' ' }, { name: 'empty' }],
  [{ name: '𠮷'.repeat(41) }, { name: 'tooLong' }],
  [{ code: 'x'.repeat(41) }, { code: 'tooLong' }],
  [{ colorText: '' }, { color: 'empty' }],
  [{ colorText: '12GG00' }, { color: 'invalidHex' }],
])('rejects %j', (changes, errors) => {
  expect(parseUserPaintDraft({ ...draft, ...changes })).toMatchObject({
    errors,
    isValid: false,
  });
});

test('spells a known maker as the catalog does', () => {
  expect(
    parseUserPaintDraft({ ...draft, maker: 'ｔａｍｉｙａ ' }).fields.maker,
  ).toBe('Tamiya');
});

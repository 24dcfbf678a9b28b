import { validateName } from '../../../src/utils/input/validateName';

test('a blank name is empty', () => {
  expect(validateName(' 　', 40)).toBe('empty');
});

test('a name over the limit is too long', () => {
  expect(validateName('a'.repeat(41), 40)).toBe('tooLong');
});

test.each(['色', '𠮷', '가'.normalize('NFD')])(
  'counts %s as one character',
  character => {
    expect(validateName(character.repeat(40), 40)).toBeNull();
  },
);

import { parseNumberInput } from '../../../src/utils/input/parseNumberInput';

const INTEGER_RANGE = { min: 1, max: 999 };
const DECIMAL_RANGE = { min: 0.01, max: 50, isInteger: false };

test.each(['20', ' 20 ', '２０', '　２０', '020', '20.0'])(
  'reads %j as the integer 20',
  text => {
    expect(parseNumberInput(text, INTEGER_RANGE).value).toBe(20);
  },
);

test.each(['0.5', '0,5', '.5', '０．５', '０、５', '０。５'])(
  'reads %j as the decimal 0.5',
  text => {
    expect(parseNumberInput(text, DECIMAL_RANGE).value).toBe(0.5);
  },
);

test.each(['0', '1000', '1,000', '2.5', '-3', '1e2', '0x10', '2 0', 'ten'])(
  'rejects %j as an integer from 1 to 999',
  text => {
    expect(parseNumberInput(text, INTEGER_RANGE)).toEqual({
      value: null,
      isInvalid: true,
    });
  },
);

test('blank text has no value and no error', () => {
  expect(parseNumberInput('  ', INTEGER_RANGE)).toEqual({
    value: null,
    isInvalid: false,
  });
});

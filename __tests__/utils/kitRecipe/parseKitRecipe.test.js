import fc from 'fast-check';
import { parseKitRecipe } from '../../../src/utils/kitRecipe/parseKitRecipe';
import { calculateSum } from '../../../src/utils/collections/calculateSum';
import { distributePercents } from '../../../src/utils/ratios/distributePercents';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

function summarizeTerms(text) {
  const { terms, error } = parseKitRecipe(text);
  return (
    error ??
    terms.map(({ paintText, percent }) => `${paintText}=${percent}`).join(' ')
  );
}

const convertToFullWidth = text =>
  text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );

test.each([
  ['XF-2:7 + XF-23:2 + XF-66:1', 'XF-2=70 XF-23=20 XF-66=10'],
  ['C1 85% + C13 10% + C5 5%', 'C1=85 C13=10 C5=5'],
  [
    'ホワイト(85%)＋ニュートラルグレー(10%)＋ブルー(5%)',
    'ホワイト=85 ニュートラルグレー=10 ブルー=5',
  ],
  ['ＸＦ－２：１＋ＸＦ－１９：１', 'XF-2=50 XF-19=50'],
  ['XF 2:3 + XF 19:1', 'XF 2=75 XF 19=25'],
  ['XF-2:3, XF-19:1', 'XF-2=75 XF-19=25'],
  ['XF-2 (3) + XF-19 (1)', 'XF-2=75 XF-19=25'],
  ['XF-2×3 + XF-19 x1', 'XF-2=75 XF-19=25'],
  ['XF-2 3 + XF-19 1', 'XF-2=75 XF-19=25'],
  ['XF-2 + XF-19 (3:1)', 'XF-2=75 XF-19=25'],
  ['XF-2 + XF-19 3:1', 'XF-2=75 XF-19=25'],
  ['XF-2:XF-19=3:1', 'XF-2=75 XF-19=25'],
  ['White : Blue = 3 : 1', 'White=75 Blue=25'],
  ['Hull: XF-2 + XF-19 = 3:1', 'XF-2=75 XF-19=25'],
  ['3 parts XF-2 and 1 part of XF-19.', 'XF-2=75 XF-19=25'],
  ['XF-2:1,5 + XF-19:0,5', 'XF-2=75 XF-19=25'],
  ['70.950:2,70.951:1', '70.950=67 70.951=33'],
  ['33:3,34:1', '33=75 34=25'],
  ['70.950:1,5,70.951:0,5', '70.950=75 70.951=25'],
  ['C1 6滴 + C5 2滴', 'C1=75 C5=25'],
  ['60% C1 + 40% C5', 'C1=60 C5=40'],
  ['60% 371 + 40% 5', '371=60 5=40'],
  ['C1 60% C5 40%', 'C1=60 C5=40'],
  ['C1 60% / C5 40%', 'C1=60 C5=40'],
  ['- C1 60%\r\n- C5 40%\r\n', 'C1=60 C5=40'],
  ['ホワイト\n(60%)+\nブルー\n(40%)', 'ホワイト=60 ブルー=40'],
  ['White: 60% + Blue: 40%', 'White=60 Blue=40'],
  ['White:3 + Blue:1', 'White=75 Blue=25'],
  ['White: 3 parts + Blue: 1 part', 'White=75 Blue=25'],
  ['①60%＋⑬40%', '[1]=60 [13]=40'],
  [
    'H1[1] ホワイト 60% + H5[5] ブルー 40%',
    'H1[1] ホワイト=60 H5[5] ブルー=40',
  ],
  ['Dark Gray (2) 60% + White 40%', 'Dark Gray (2)=60 White=40'],
  ['●本体などの塗装色：\nホワイト(60%)＋ブルー(40%)', 'ホワイト=60 ブルー=40'],
  ['ホワイト(100%)＋ブルー(少量)', 'ホワイト=99 ブルー=1'],
  ['ホワイト95%+ブルー5%+ブラック極少量', 'ホワイト=94 ブルー=5 ブラック=1'],
  ['White + a touch of Blue', 'White=99 Blue=1'],
  ['C1 33.3% + C2 33.3% + C3 33.3%', 'C1=33 C2=33 C3=34'],
  ['70.950:1 + 70.951:3', '70.950=25 70.951=75'],
  ['XF-2:7 XF-23:2 + XF-66:1', 'XF-2=70 XF-23=20 XF-66=10'],
  ['XF-2:3 / XF-19:1', 'XF-2=75 XF-19=25'],
  ['75% XF-2 25% XF-19', 'XF-2=75 XF-19=25'],
  ['three parts XF-2 to one part XF-19', 'XF-2=75 XF-19=25'],
  ['3x XF-2 + 1 XF-19', 'XF-2=75 XF-19=25'],
  ['XF-2 1.5 pts + XF-19 .5 pts', 'XF-2=75 XF-19=25'],
  ['XF-2/XF-19 75/25', 'XF-2=75 XF-19=25'],
  ['3:1 mix of XF-2 and XF-19', 'XF-2=75 XF-19=25'],
  ['XF-2とXF-19を3対1', 'XF-2=75 XF-19=25'],
  ['1. XF-2 3cc\n2. XF-19 1cc', 'XF-2=75 XF-19=25'],
  ['「C1 60%・C5 40%」', 'C1=60 C5=40'],
  ['【1】60%＋【13】40%', '[1]=60 [13]=40'],
  ['White 100% + Blue (very little)', 'White=99 Blue=1'],
  ['75 % grau, matt 57 + 25 % weiß, matt 5', 'grau matt 57=75 weiß matt 5=25'],
  ['Matt 33:1, Matt 34:1', 'Matt 33=50 Matt 34=50'],
  ['C62: White 60% + C33: Black 40%', 'C62: White=60 C33: Black=40'],
])('parses %j', (text, expectedSummary) => {
  expect(summarizeTerms(text)).toBe(expectedSummary);
});

test.each([
  'RLM 76: ',
  'RLM76 = ',
  'Dark Earth - ',
  'Hull, turret:\n',
  'BODY\n',
  '本体などの塗装色 ',
  '本体等ホワイト部の塗装色。\n',
])('ignores the heading %j', heading => {
  expect(summarizeTerms(`${heading}XF-2:3 + XF-19:1`)).toBe('XF-2=75 XF-19=25');
});

test.each([
  ['2/3 C1 + 1/3 C2', { code: 'missingAmount', term: '2/3 C1' }],
  ['C1 85% + C13', { code: 'missingAmount', term: 'C13' }],
  ['XF-2 + XF-19', { code: 'missingAmount', term: 'XF-2' }],
  ['C1 85% + 15%', { code: 'missingPaint', term: '15%' }],
  ['C1:0 + C2:1', { code: 'invalidAmount', term: 'C1:0' }],
  ['C1 85% + C13 10%', { code: 'percentTotal', total: 95 }],
  [
    'C1 85% + C13:1',
    { code: 'mixedUnits', term: 'C1 85%', otherTerm: 'C13:1' },
  ],
  ['C1:1+C2:1+C3:1+C4:1+C5:1', { code: 'tooManyPaints', paintCount: 5 }],
  ['ホワイト(100%)', { code: 'tooFewPaints' }],
  ['C1 + C2 (1:2:3)', { code: 'ratioLength', paintCount: 2, partCount: 3 }],
])('names the cause of the error in %j', (text, expectedError) => {
  expect(parseKitRecipe(text)).toEqual({ terms: [], error: expectedError });
});

test('returns neither terms nor an error for blank text', () => {
  expect(parseKitRecipe(' \n　')).toEqual({ terms: [], error: null });
});

test.each([
  [500, undefined],
  [501, 'tooLong'],
])('a recipe of %i characters has the error %s', (length, errorCode) => {
  const text = 'C1:1 + C2:1'.padEnd(length);

  expect(parseKitRecipe(text).error?.code).toBe(errorCode);
});

test('recovers the paints and parts from any supported notation', () => {
  const paintText = fc.constantFrom('XF-2', 'C13', '70.950', 'RLM 76', '白色');
  const formatTerm = fc.constantFrom(
    (paint, part) => `${paint}:${part}`,
    (paint, part) => `${paint} (${part})`,
    (paint, part) => `${paint} × ${part}`,
    (paint, part) => `${part} parts ${paint}`,
  );
  const termArbitrary = fc.tuple(paintText, fc.integer({ min: 1, max: 99 }));

  fc.assert(
    fc.property(
      fc.array(termArbitrary, { minLength: 2, maxLength: 4 }),
      formatTerm,
      fc.constantFrom('+', ' + ', '\n', ' +\n', ', ', '、', ' / '),
      fc.constantFrom(String, convertToFullWidth),
      (pairs, format, separator, convertWidth) => {
        const text = pairs.map(pair => format(...pair)).join(separator);
        const percents = distributePercents(pairs.map(([, part]) => part));

        expect(parseKitRecipe(convertWidth(text)).terms).toMatchObject(
          pairs.map(([paint], index) => ({
            paintText: paint,
            percent: percents[index],
          })),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns a whole recipe or no terms for arbitrary text', () => {
  const token = fc.oneof(
    fc.constantFrom('C1', 'C2:1', '50%', '少量', '0', '7', '1.2.3', '①'),
    fc.constantFrom('+', '+', ':', '(', ')', '=', ' ', '\n', ','),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );

  fc.assert(
    fc.property(fc.array(token, { maxLength: 14, size: 'max' }), tokens => {
      const { terms } = parseKitRecipe(tokens.join(''));
      const percents = terms.map(({ percent }) => percent);

      expect([0, 100]).toContain(calculateSum(percents));
      expect(percents.filter(percent => !(percent >= 1))).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 3000 },
  );
});

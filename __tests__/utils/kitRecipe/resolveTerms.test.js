import fc from 'fast-check';
import paints from '../../../assets/catalog.json';
import { createCatalog } from '../../../src/utils/catalog/createCatalog';
import { parseKitRecipe } from '../../../src/utils/kitRecipe/parseKitRecipe';
import { resolveTerms } from '../../../src/utils/kitRecipe/resolveTerms';

const ENAMEL_WHITE_ID = 'tamiya/flat-white-enamels-flat';
const catalog = createCatalog(paints);

function resolveText(text, { ownedIds = [], chosenPaints } = {}) {
  return resolveTerms(parseKitRecipe(text).terms, {
    catalog,
    ownedPaintIds: new Set(ownedIds),
    chosenPaints,
  });
}

const listCodes = terms => terms.map(({ paint }) => paint?.code).join(' ');
const listSolvents = terms => terms.map(({ paint }) => paint.solvent);

test.each([
  ['XF-2:7 + XF-23:2 + XF-66:1', 'XF-2 XF-23 XF-66'],
  ['C1 85% + C13 10% + C5 5%', 'C1 C13 C5'],
  ['ホワイト(85%)＋ニュートラルグレー(10%)＋ブルー(5%)', 'C1 C13 C5'],
  ['White (85%) + Neutral Grey (10%) + Blue (5%)', 'C1 C13 C5'],
  ['白色85%+中性灰10%+蓝色5%', 'C1 C13 C5'],
  ['ｘｆー２：１＋xf 1:1', 'XF-2 XF-1'],
  ['XF-2 Flat White:1 + XF-1 Mattschwarz:1', 'XF-2 XF-1'],
  ['①ホワイト60%＋⑬ニュートラルグレー40%', 'C1 C13'],
  ['H1[1] 60% + H53[13] 40%', 'C1 C13'],
  ['1 ホワイト 60% + 13 ニュートラルグレー 40%', 'C1 C13'],
  ['화이트(90%)+블루(10%)', 'C1 C5'],
  ['白色(85%)+中灰(10%)+蓝色(5%)', 'C1 C13 C5'],
  ['화이트(90%)+뉴트럴 그레이(10%)', 'C1 C13'],
  ['인디블루(60%)+코발트 블루(40%)', 'C65 C80'],
  ['Tamiya White:1 + Tamiya Blue:1', 'X-2 X-4'],
  ['Humbrol 33:1 + Humbrol 34:1', '33 34'],
  ['70.950:1 + Vallejo 951:1', '70.950 70.951'],
  ['インディブルー(60%)＋コバルトブルー(40%)', 'C65 C80'],
  ['モンザレッド(90%)＋シャインレッド(10%)', 'C68 C79'],
  ['ミッドナイトブルー(60%)＋ネービーブルー(40%)', 'C71 C14'],
  ['#33 50% + No. 1 50%', 'C33 C1'],
  ['1番ホワイト85%+13番15%', 'C1 C13'],
  ['Hu33:1 + Hu34:1', '33 34'],
  ['70950:1 + 71001:1', '70.950 71.001'],
  ['A.MIG-046:1 + A.MIG-047:1', 'A.MIG-0046 A.MIG-0047'],
  ['75 % grau, matt 57 + 25 % weiß, matt 5', '57 05'],
])('resolves %j to %s', (text, expectedCodes) => {
  expect(listCodes(resolveText(text))).toBe(expectedCodes);
});

test("follows an owned paint's solvent for the other terms", () => {
  const terms = resolveText('XF-2:1 + XF-23:1', {
    ownedIds: [ENAMEL_WHITE_ID],
  });

  expect(listSolvents(terms)).toEqual(['enamel', 'enamel']);
});

test('prefers one solvent to an owned paint', () => {
  const terms = resolveText('XF-2:1 + H5:1', { ownedIds: [ENAMEL_WHITE_ID] });

  expect(listSolvents(terms)).toEqual(['alcoholAcrylic', 'alcoholAcrylic']);
});

test("follows the solvent of the user's choice", () => {
  const [{ key }] = resolveText('XF-2:1 + XF-23:1');
  const chosenPaints = new Map([[key, catalog.getPaint(ENAMEL_WHITE_ID)]]);
  const terms = resolveText('XF-2:1 + XF-23:1', { chosenPaints });

  expect(listSolvents(terms)).toEqual(['enamel', 'enamel']);
});

test.each([
  ['XF-999', 'unknownPaint'],
  ['XF', 'unknownPaint'],
  ['C24', 'unknownPaint'],
  ['팬텀 그레이', 'unknownPaint'],
  ['constructor', 'unknownPaint'],
  ['C46', 'notMixable'],
  ['TS-15', 'notMixable'],
  ['C1', 'duplicatePaint'],
])('reports %s after C1 as %s', (paintText, errorCode) => {
  const terms = resolveText(`C1:1 + ${paintText}:1`);

  expect(terms.map(term => term.errorCode)).toEqual([null, errorCode]);
});

test('lists every mixable core paint among the candidates for its code', () => {
  const codedPaints = paints.filter(
    ({ isCore, mixable, code }) => isCore && mixable && code !== '',
  );

  fc.assert(
    fc.property(fc.constantFrom(...codedPaints), paint => {
      const [term] = resolveText(`${paint.code} 50% + C1 50%`);

      expect(term.candidates).toContain(paint);
    }),
    { seed: 8, numRuns: 300 },
  );
});

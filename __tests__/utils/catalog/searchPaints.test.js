import fc from 'fast-check';
import paints from '../../../assets/catalog.json';
import { createCatalog } from '../../../src/utils/catalog/createCatalog';
import { MAKER_ALIASES } from '../../../src/utils/catalog/makers';

const catalog = createCatalog(paints);
const searchIds = (query, options) =>
  catalog.searchPaints(query, options).map(paint => paint.id);

describe('codes', () => {
  test.each([
    ['xf1', 'XF-1'],
    ['XF 1', 'XF-1'],
    ['ＸＦー１', 'XF-1'],
    ['xf–1', 'XF-1'],
    ['x f 1', 'XF-1'],
    ['tamiya xf1', 'XF-1'],
    ['タミヤxf1', 'XF-1'],
    ['c 33', 'C33'],
    ['mr color 33', 'C33'],
    ['Mr.カラー 33', 'C33'],
    ['950', '70.950'],
    ['70950', '70.950'],
    ['70,950', '70.950'],
    ['７０．９５０', '70.950'],
    ['x-20a', 'X-20A'],
    ['ammo 905', 'A.MIG-0905'],
    ['a.mig-0905', 'A.MIG-0905'],
    ['mmp54', 'MMP-054'],
  ])('%s finds %s first', (query, expectedCode) => {
    expect(catalog.searchPaints(query)[0].code).toBe(expectedCode);
  });

  test('lists XF-1 before XF-10 to XF-19', () => {
    const codes = catalog
      .searchPaints('tamiya enamel xf1')
      .map(({ code }) => code);

    expect(codes.slice(0, 3)).toEqual(['XF-1', 'XF-10', 'XF-11']);
  });

  test('finds any paint by its maker, code and name', () => {
    fc.assert(
      fc.property(fc.nat(paints.length - 1), index => {
        const { id, maker, code, names } = paints[index];
        return Object.values(names).every(name =>
          searchIds(`${name} ${maker} ${code}`).includes(id),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('words', () => {
  test.each([
    ['rlm76', 'rlm 76'],
    ['fs36375', 'FS 36375'],
    ['ocean gray', 'ocean grey'],
    ['dunkelgrün', 'dunkelgrun'],
    ['ｸﾞﾚｰ', 'グレー'],
    ['ぐれー', 'グレー'],
    ['グレイ', 'グレー'],
    ['グレ-', 'グレー'],
    ['インディブルー', 'インデイブルー'],
    ['타미야 xf1', '田宫 xf1'],
  ])('%s and %s give the same best matches', (queryA, queryB) => {
    const bestIds = searchIds(queryA).slice(0, 3);

    expect(bestIds).not.toEqual([]);
    expect(searchIds(queryB).slice(0, 3)).toEqual(bestIds);
  });

  test('prefers a standard whose number is still being typed to a code', () => {
    expect(catalog.searchPaints('rlm 7')[0].names.en).toMatch(/RLM 7\d/);
  });

  test('matches words in any order', () => {
    expect(searchIds('black tamiya flat').sort()).toEqual(
      searchIds('tamiya flat black').sort(),
    );
  });

  test('keeps the long vowel mark in a Japanese name', () => {
    expect(searchIds('ダークイエロー')).not.toEqual([]);
    expect(searchIds('ダクイエロ')).toEqual([]);
  });

  test('separates a maker from a name typed without a space', () => {
    expect(catalog.searchPaints('田宫消光黑')[0].code).toBe('XF-1');
  });

  test.each(['black', '黒', '검정', '검저', '黑色'])(
    '%s finds every black paint',
    query => {
      const foundIds = new Set(searchIds(query));
      const blackPaints = paints.filter(paint => paint.colorFamily === 'black');

      expect(blackPaints.filter(({ id }) => !foundIds.has(id))).toEqual([]);
    },
  );

  test('has local names for exactly the makers in the catalog', () => {
    expect(new Set(MAKER_ALIASES.keys())).toEqual(
      new Set(paints.map(({ maker }) => maker)),
    );
  });

  test.each(['xf1 zzzz', '???', 'constructor', 'a b '.repeat(500) + 'zzzz'])(
    'finds nothing for unmatched query %#',
    query => {
      expect(searchIds(query)).toEqual([]);
    },
  );
});

describe('order', () => {
  test('an empty query lists every paint, starting with Mr. Color in code order', () => {
    const results = catalog.searchPaints('  ');

    expect(results).toHaveLength(paints.length);
    expect(results.slice(0, 11).map(({ code }) => code)).toEqual(
      Array.from({ length: 11 }, (_, index) => `C${index + 1}`),
    );
  });

  test('puts an owned paint first among equal matches', () => {
    const [, secondId] = searchIds('xf1');

    expect(searchIds('xf1', { ownedPaintIds: new Set([secondId]) })[0]).toBe(
      secondId,
    );
  });

  test('keeps an exact code ahead of an owned partial match', () => {
    const ownedPaintIds = new Set(searchIds('xf10'));

    expect(catalog.searchPaints('xf1', { ownedPaintIds })[0].code).toBe('XF-1');
  });

  test('puts core products first among equal matches', () => {
    const coreFlags = catalog
      .searchPaints('vallejo')
      .map(({ isCore }) => isCore);

    expect(coreFlags.lastIndexOf(true)).toBe(coreFlags.indexOf(false) - 1);
  });

  test('applies filters', () => {
    const results = catalog.searchPaints('red', {
      filters: { makers: ['Revell'] },
    });

    expect(new Set(results.map(({ maker }) => maker))).toEqual(
      new Set(['Revell']),
    );
  });
});

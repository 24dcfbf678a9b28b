// Each word lists the families that it can mean, the most usual one first.
const WORDS_BY_FAMILIES = [
  [['red'], 'red rot rouge scarlet crimson carmine vermilion vermillion'],
  [['red', 'purple'], 'pink rose magenta'],
  [['orange'], 'orange'],
  [['yellow'], 'yellow gelb lemon'],
  [
    ['yellow', 'brown'],
    'sand sandy ochre ocher buff beige dunkelgelb sandgelb',
  ],
  [['green'], 'green grün grun emerald lime dunkelgrün olivgrün schwarzgrün'],
  [['green', 'brown'], 'olive drab'],
  [['blue'], 'blue blau azure ultramarine cyan hellblau'],
  [['blue', 'green'], 'turquoise teal'],
  [['purple'], 'purple violet lilac lavender'],
  [['brown'], 'brown braun mahogany chocolate umber sienna rotbraun'],
  [['brown', 'yellow'], 'tan earth'],
  [['brown', 'yellow', 'green'], 'khaki'],
  [['grey'], 'grey gray grau dunkelgrau hellgrau feldgrau'],
  [['black'], 'black schwarz'],
  [['white'], 'white weiss'],
  [['white', 'yellow'], 'ivory'],
];

const FAMILIES_BY_WORD = new Map(
  WORDS_BY_FAMILIES.flatMap(([families, words]) =>
    words.split(' ').map(word => [word, families]),
  ),
);

function listFamilies(text) {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return words.toReversed().flatMap(word => FAMILIES_BY_WORD.get(word) ?? []);
}

/**
 * Lists the color families that an English paint name states. The last color
 * word comes first ("Red Brown" is a brown), and words in parentheses last.
 */
export function listNamedFamilies(name) {
  const [title, ...remarks] = name.split('(');
  return [...new Set([title, ...remarks].flatMap(listFamilies))];
}

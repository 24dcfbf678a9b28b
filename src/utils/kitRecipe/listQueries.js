import { COLOR_FAMILY_KEYWORDS } from '../catalog/lookup/keywords';
import { translateKoreanName } from './translateKoreanName';

// Hasegawa and Bandai print a Mr. Color number without its C, often after the Aqueous code: H1[1].
const BOXED_NUMBER = /^(H ?\d+)? ?\[(\d+)\]/i;
const BARE_NUMBER = /^\d+(?![\d.])/;
const LEADING_CODE = /^[a-z]{1,3}[-ー ]?\d+/i;
// Revell prints a name, often in German, then the finish and the number.
const REVELL_LABEL = /\S \S*(?:matt|gloss|glänzend|metallic) (\d+)$/i;
// Chinese manuals shorten 中性灰 (Neutral Gray) to 中灰, which is also the name of a Medium Grey.
const SHORT_NEUTRAL_GRAY = /^中灰色?$/;

// Each pair is a spelling in manuals and forums, and its replacement in the catalog.
const SPELLINGS = [
  [/^(?:#|no\.?) ?(?=\d)/i, ''],
  [/^(\d+)番/, '$1 '],
  [/^hu-?(?=\d)/i, 'Humbrol '],
  [/^a\.? ?mig[- ]?(?=\d{3}\b)/i, 'A.MIG-0'],
  [/ネービー/, 'ネイビー'],
];

/** Lists the lookup queries for paintText, in order of preference. */
export function listQueries(paintText) {
  const boxedNumber = BOXED_NUMBER.exec(paintText);
  if (boxedNumber) {
    return [`C${boxedNumber[2]}`, boxedNumber[1]].filter(Boolean);
  }
  if (SHORT_NEUTRAL_GRAY.test(paintText)) {
    return ['中性灰', '中灰'];
  }
  const query = SPELLINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    paintText,
  );
  return BARE_NUMBER.test(query) ? [`C${query}`, query] : [query];
}

/** Returns a broader query, or undefined, for a paintText whose own queries match nothing. */
export function getFallbackQuery(paintText) {
  const leadingCode = LEADING_CODE.exec(paintText);
  if (leadingCode) {
    return leadingCode[0];
  }
  const revellLabel = REVELL_LABEL.exec(paintText);
  if (revellLabel) {
    return `Revell ${revellLabel[1]}`;
  }
  // The catalog has no Korean names, and lacks some basic color words of other languages.
  return (
    translateKoreanName(paintText) ??
    Object.keys(COLOR_FAMILY_KEYWORDS).find(colorFamily =>
      COLOR_FAMILY_KEYWORDS[colorFamily].split(' ').includes(paintText),
    )
  );
}

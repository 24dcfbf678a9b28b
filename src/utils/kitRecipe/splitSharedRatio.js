import { removeHeading } from './removeHeading';
import { splitTerms } from './splitTerms';

const RATIO = String.raw`(\d[\d.]*(?: ?: ?\d[\d.]*)+)`;
// "XF-2 + XF-19 (1:1)", "XF-2:XF-19=1:1", "XF-2とXF-19を1:1"
const TRAILING_RATIO = new RegExp(
  String.raw`^([^]*?)(?:[=を] ?|=? ?\( ?|\s(?:mixed )?)${RATIO} ?\)?$`,
);
// "1:1 mix of XF-2 and XF-19"
const LEADING_RATIO = new RegExp(
  String.raw`^${RATIO} (?:mix (?:of )?)?(?!\+)([^]+)$`,
  'i',
);
// These separate paints only where no paint has its own amount.
const PAINT_SEPARATOR = /[:/&と]/g;

function createRatio(paintsText, ratioText) {
  const termTexts = splitTerms(removeHeading(paintsText));
  return {
    paintTexts:
      termTexts.length > 1
        ? termTexts
        : splitTerms(paintsText.replace(PAINT_SEPARATOR, '+')),
    parts: ratioText.split(':').map(Number),
  };
}

/**
 * Splits normalized text that gives one ratio before or after all of its paints.
 * @returns {{paintTexts: string[], parts: number[]} | null}
 */
export function splitSharedRatio(text) {
  const trailingRatio = TRAILING_RATIO.exec(text);
  if (trailingRatio) {
    return createRatio(trailingRatio[1], trailingRatio[2]);
  }
  const leadingRatio = LEADING_RATIO.exec(text);
  return leadingRatio && createRatio(leadingRatio[2], leadingRatio[1]);
}

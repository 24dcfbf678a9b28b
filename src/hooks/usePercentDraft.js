import { useState } from 'react';
import { parseNumberInput } from '../utils/input/parseNumberInput';
import { MIN_PERCENT } from '../utils/ratios/ratioLimits';

const PERCENT_SIGN = /[%％]\s*$/;

/**
 * Holds the text typed into a percent field until `submitText`, so that a partly typed number
 * never changes the mix. Invalid text stays, with its error, until it or `percent` changes.
 */
export function usePercentDraft({ percent, maxPercent, onSubmit }) {
  const [draft, setDraft] = useState(null);
  if (draft !== null && draft.percent !== percent) {
    setDraft(null);
  }
  const text = draft?.text ?? String(percent);
  const { value, isInvalid } = parseNumberInput(
    text.replace(PERCENT_SIGN, ''),
    {
      min: MIN_PERCENT,
      max: maxPercent,
    },
  );

  function submitText() {
    if (draft === null || isInvalid) {
      return;
    }
    setDraft(null);
    if (value !== null) {
      onSubmit(value);
    }
  }

  return {
    text,
    isInvalid,
    changeText: nextText => setDraft({ text: nextText, percent }),
    submitText,
  };
}

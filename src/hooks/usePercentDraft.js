import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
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

  // Android's back button hides the keyboard without a blur event.
  const submitLatestText = useEffectEvent(submitText);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      submitLatestText(),
    );
    return () => subscription.remove();
  }, []);

  return {
    text,
    isInvalid,
    changeText: nextText => setDraft({ text: nextText, percent }),
    submitText,
  };
}

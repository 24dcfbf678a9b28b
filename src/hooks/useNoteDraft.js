import { useEffect, useEffectEvent, useState } from 'react';
import { countCharacters } from '../utils/input/countCharacters';
import { MAX_NOTE_LENGTH } from '../utils/records/limits';
import { useAppStateChange } from './useAppStateChange';

/** Holds the unsaved text of a note, and saves it before it could be lost. */
export function useNoteDraft(savedNote, onSave) {
  const [draft, setDraft] = useState(null);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const text = draft ?? savedNote;

  function changeText(nextText) {
    // A note merged from a backup can exceed the limit. It can be shortened but not extended.
    const maxLength = Math.max(MAX_NOTE_LENGTH, countCharacters(text));
    const isRefused = countCharacters(nextText) > maxLength;
    setIsOverLimit(isRefused);
    if (!isRefused) {
      setDraft(nextText);
    }
  }

  function saveText() {
    if (text !== savedNote) {
      onSave(text);
    }
  }

  const saveLatestText = useEffectEvent(saveText);
  useEffect(() => () => saveLatestText(), []);
  useAppStateChange(saveText);

  return { text, isOverLimit, changeText, saveText };
}

import { useEffect, useEffectEvent, useState } from 'react';
import { exceedsNoteLimit } from '../utils/records/exceedsNoteLimit';
import { useAppStateChange } from './useAppStateChange';

/** Holds the unsaved text of a note, and saves it before it could be lost. */
export function useNoteDraft(savedNote, onSave) {
  const [draft, setDraft] = useState(null);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const text = draft ?? savedNote;

  function changeText(nextText) {
    const isRefused = exceedsNoteLimit(text, nextText);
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

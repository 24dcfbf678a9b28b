import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectMix, setAmountUnit, setDropCount } from '../redux/mixSlice';
import { selectSettings } from '../redux/settingsSlice';
import { formatAmount, parseAmount } from '../utils/drops/amounts';

/** Holds the Drops sheet's amount field. `hasAmount` is false while its text is empty or invalid. */
export function useDropAmount() {
  const dispatch = useDispatch();
  const dropCount = useSelector(state => selectMix(state).dropCount);
  const unit = useSelector(state => selectMix(state).amountUnit);
  const { dropMl } = useSelector(selectSettings);
  const [draftText, setDraftText] = useState(null);
  const format = { unit, dropMl };
  const text = draftText ?? formatAmount(dropCount, format);
  const parsedAmount = parseAmount(text, format);

  function changeText(nextText) {
    setDraftText(nextText);
    const nextCount = parseAmount(nextText, format).dropCount;
    if (nextCount !== null) {
      dispatch(setDropCount(nextCount));
    }
  }

  function changeDropCount(nextCount) {
    setDraftText(null);
    dispatch(setDropCount(nextCount));
  }

  function changeUnit(nextUnit) {
    setDraftText(null);
    dispatch(setAmountUnit(nextUnit));
  }

  return {
    dropCount,
    dropMl,
    unit,
    text,
    isInvalid: parsedAmount.isInvalid,
    hasAmount: parsedAmount.dropCount !== null,
    changeText,
    changeDropCount,
    changeUnit,
  };
}

import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { diffRows } from '../utils/collections/diffRows';

/**
 * Returns the result of diffRows for `durationMs` after rows are added or removed, and null
 * otherwise. Rows that change together with `viewKey` are a different view, not a change.
 */
export function useRowChange(rows, viewKey, durationMs) {
  const isMotionReduced = useReducedMotion();
  const [previous, setPrevious] = useState({ rows, viewKey });
  const [change, setChange] = useState(null);

  if (rows !== previous.rows || viewKey !== previous.viewKey) {
    const isAnimated = viewKey === previous.viewKey && !isMotionReduced;
    setChange(isAnimated ? diffRows(previous.rows, rows) : null);
    setPrevious({ rows, viewKey });
  }

  useEffect(() => {
    if (!change) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setChange(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [change, durationMs]);

  return change;
}

import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 90;

/** Returns Pressable props that call onPress once for a tap and repeatedly while held. */
export function usePressRepeat(onPress, isEnabled) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    if (!isEnabled) {
      // A Pressable that is disabled while held may not report its release.
      setIsHeld(false);
      return undefined;
    }
    const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isEnabled, isHeld]);

  return {
    onPress,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };
}

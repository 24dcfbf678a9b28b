import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';

/** Returns the store's localized price, or null until one loads. It asks again on each focus. */
export function usePremiumPrice() {
  const { billing } = useServices();
  const [price, setPrice] = useState(null);

  useFocusEffect(
    useCallback(() => {
      billing.getPrice().then(nextPrice => nextPrice && setPrice(nextPrice));
    }, [billing]),
  );

  return price;
}

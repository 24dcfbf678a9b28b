import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { refreshPurchase, subscribeToPurchases } from '../redux/purchaseThunks';
import { useAppStateChange } from './useAppStateChange';

/** Keeps the premium status in step with the store. Mount it once. */
export function useBillingConnection() {
  const dispatch = useDispatch();

  useEffect(() => {
    const unsubscribe = dispatch(subscribeToPurchases());
    dispatch(refreshPurchase());
    return unsubscribe;
  }, [dispatch]);

  useAppStateChange(appState => {
    if (appState === 'active') {
      dispatch(refreshPurchase());
    }
  });
}

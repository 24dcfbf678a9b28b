import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { refreshPurchase, subscribeToPurchases } from '../redux/purchaseThunks';

/** Keeps the premium status in step with the store. Mount it once. */
export function useBillingConnection() {
  const dispatch = useDispatch();

  useEffect(() => {
    const unsubscribe = dispatch(subscribeToPurchases());
    dispatch(refreshPurchase());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(refreshPurchase());
      }
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [dispatch]);
}

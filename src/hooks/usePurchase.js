import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPurchase } from '../redux/purchaseSlice';
import { buyPremium, restorePurchase } from '../redux/purchaseThunks';
import { getPurchaseMessage } from '../utils/billing/getPurchaseMessage';
import { useServices } from './useServices';

/** `operation` is 'buy' or 'restore' while one runs. `message` is the result of getPurchaseMessage. */
export function usePurchase() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const purchase = useSelector(selectPurchase);
  const [operation, setOperation] = useState(null);
  const [result, setResult] = useState(null);

  async function runOperation(name, thunk) {
    const wasPremium = purchase.premium;
    setOperation(name);
    setResult(null);
    const status = await dispatch(thunk);
    setOperation(null);
    setResult({ operation: name, status, wasPremium });
    if (status === 'purchased') {
      haptics.triggerSuccess();
    }
  }

  return {
    isPremium: purchase.premium,
    operation,
    message: getPurchaseMessage(purchase, result),
    startPurchase: () => runOperation('buy', buyPremium()),
    startRestore: () => runOperation('restore', restorePurchase()),
  };
}

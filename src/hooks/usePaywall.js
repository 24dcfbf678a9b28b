import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useStore } from 'react-redux';
import { selectIsPremium } from '../redux/purchaseSlice';
import { useToast } from './useToast';

function waitUntilRouteCloses(rootNavigation, routeName) {
  return new Promise(resolve => {
    const unsubscribe = rootNavigation.addListener('state', () => {
      const { routes } = rootNavigation.getRootState();
      if (!routes.some(route => route.name === routeName)) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** `openPaywall(limitName)` resolves, once the Paywall closes, to whether the user has premium. */
export function usePaywall() {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const store = useStore();
  const { hideToast } = useToast();

  const openPaywall = useCallback(
    async limitName => {
      // An earlier action's toast would cover the purchase button.
      hideToast();
      rootNavigation.navigate('Paywall', { limitName });
      await waitUntilRouteCloses(rootNavigation, 'Paywall');
      return selectIsPremium(store.getState());
    },
    [hideToast, rootNavigation, store],
  );

  return { openPaywall };
}

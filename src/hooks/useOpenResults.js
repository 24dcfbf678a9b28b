import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns `openResults(target, options)`, which runs a recipe search in the Search tab.
 * target is `{hex, label?, paintId?, standardId?}`. options overrides
 * DEFAULT_POOL_OPTIONS.
 */
export function useOpenResults() {
  const navigation = useNavigation();

  return useCallback(
    (target, options = {}) => {
      const resultsRoute = {
        screen: 'Results',
        params: { target, options },
        initial: false,
      };
      navigation.navigate(
        'Tabs',
        { screen: 'Search', params: resultsRoute },
        { pop: true },
      );
    },
    [navigation],
  );
}

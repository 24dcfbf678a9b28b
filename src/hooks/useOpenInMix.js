import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  loadRecipe,
  restoreMix,
  selectMix,
  startFromPaint,
} from '../redux/mixSlice';
import { useToast } from './useToast';

/**
 * `openRecipe({components, customColorId})` replaces the mix, and `openPaint(catalogId)`
 * replaces its first paint. Both show the Mix tab, with Undo for the mix that they replaced.
 */
export function useOpenInMix() {
  const navigation = useNavigation();
  const store = useStore();
  const { t } = useTranslation();
  const { showToast } = useToast();

  return useMemo(() => {
    function openMix(action) {
      const previousMix = selectMix(store.getState());
      store.dispatch(action);
      navigation.navigate('Tabs', { screen: 'Mix' }, { pop: true });
      showToast({
        message: t('mix.opened'),
        action: {
          label: t('common.undo'),
          onPress: () => store.dispatch(restoreMix(previousMix)),
        },
      });
    }

    return {
      openRecipe: ({ components, customColorId }) =>
        openMix(loadRecipe({ components, customColorId })),
      openPaint: catalogId => openMix(startFromPaint(catalogId)),
    };
  }, [navigation, showToast, store, t]);
}

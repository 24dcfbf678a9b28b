import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { loadRecipe, startFromPaint } from '../redux/mixSlice';
import { useUndoableMixChange } from './useUndoableMixChange';

/**
 * `openRecipe({components, customColorId})` replaces the mix, and `openPaint(catalogId)`
 * replaces its first paint. Both show the Mix tab, with Undo for the mix that they replaced.
 */
export function useOpenInMix() {
  const navigation = useNavigation();

  const { t } = useTranslation();
  const changeMix = useUndoableMixChange();

  return useMemo(() => {
    function openMix(action) {
      changeMix(action, t('mix.opened'));
      navigation.navigate('Tabs', { screen: 'Mix' }, { pop: true });
    }

    return {
      openRecipe: ({ components, customColorId }) =>
        openMix(loadRecipe({ components, customColorId })),
      openPaint: catalogId => openMix(startFromPaint(catalogId)),
    };
  }, [changeMix, navigation, t]);
}

import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { changeSearchOptions } from '../redux/searchOptionsSlice';
import { createPoolOptions } from '../utils/search/selectPaintPool';

/**
 * Returns `openResults(target, {isOwnedOnly})`, which searches for a color from outside the
 * Search tab. target is `{hex, label?, paintId?, isMetallic?}`, and also fills the Search form.
 */
export function useOpenResults() {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return function openResults(target, { isOwnedOnly = false } = {}) {
    const { hex, paintId } = target;
    dispatch(
      changeSearchOptions(
        paintId
          ? { targetKind: 'paint', targetPaintId: paintId }
          : { targetKind: 'hex', colorText: hex },
      ),
    );

    const params = {
      target,
      poolOptions: createPoolOptions(target, isOwnedOnly),
    };
    navigation.navigate(
      'Tabs',
      {
        screen: 'Search',
        params: { screen: 'Results', params, initial: false },
      },
      { pop: true },
    );
  };
}

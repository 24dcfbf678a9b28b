import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeSearch } from '../../hooks/useRecipeSearch';
import { DEFAULT_POOL_OPTIONS } from '../../utils/search/selectPaintPool';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { BottleMatches } from './BottleMatches';
import { NoRecipeState } from './NoRecipeState';
import { RecipeList } from './RecipeList';
import { SearchProgress } from './SearchProgress';

function SearchOutcome({ target, poolOptions }) {
  const { t } = useTranslation();
  const { search, cancelSearch, repeatSearch } = useRecipeSearch(
    target,
    poolOptions,
  );

  if (search.status === 'searching') {
    return (
      <SearchProgress
        target={target}
        progress={search.progress}
        onCancel={cancelSearch}
      />
    );
  }
  if (search.status === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('results.failedTitle')}
        message={t('results.failedMessage')}
      >
        <Button label={t('common.retry')} onPress={repeatSearch} />
      </EmptyState>
    );
  }
  const outcomeProps = { target, poolOptions, search, onRepeat: repeatSearch };
  return (
    <>
      {search.recipes.length > 0 ? (
        <RecipeList {...outcomeProps} />
      ) : (
        <NoRecipeState {...outcomeProps} />
      )}
      <BottleMatches target={target} pool={search.pool} />
    </>
  );
}

export function ResultsScreen({ route }) {
  const { target, options } = route.params;
  const poolOptions = useMemo(
    () => ({ ...DEFAULT_POOL_OPTIONS, ...options }),
    [options],
  );

  return (
    <Screen title={target.label ?? target.hex} dismiss="back">
      <SearchOutcome target={target} poolOptions={poolOptions} />
    </Screen>
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useRecipeSearch } from '../../hooks/useRecipeSearch';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { SearchProgress } from './SearchProgress';
import { SearchResults } from './SearchResults';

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
  return (
    <SearchResults
      target={target}
      poolOptions={poolOptions}
      search={search}
      onRepeat={repeatSearch}
    />
  );
}

export function ResultsScreen({ route }) {
  const { target, poolOptions } = route.params;

  return (
    <Screen title={target.label ?? target.hex} dismiss="back">
      <SearchOutcome target={target} poolOptions={poolOptions} />
    </Screen>
  );
}

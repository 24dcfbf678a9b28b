import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { explainEmptyResult } from '../../utils/search/explainEmptyResult';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoRecipeState({ search, poolOptions, onRepeat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeOptionsButton = (
    <Button
      label={t('results.changeOptions')}
      variant="secondary"
      onPress={() => navigation.goBack()}
    />
  );

  if (!search.isComplete) {
    return (
      <EmptyState
        icon={CircleStop}
        title={t('results.stoppedTitle')}
        message={t('results.stoppedMessage')}
      >
        <Button label={t('results.searchAgain')} onPress={onRepeat} />
        {changeOptionsButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('results.emptyTitle')}
      message={t(
        `results.emptyReason.${explainEmptyResult(search.pool, poolOptions)}`,
      )}
    >
      <Button
        label={t('results.searchAllPaints')}
        onPress={() => navigation.setParams({ options: {} })}
      />
      {changeOptionsButton}
    </EmptyState>
  );
}

import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { changeSearchOptions } from '../../redux/searchOptionsSlice';
import { explainEmptyResult } from '../../utils/search/explainEmptyResult';
import { createPoolOptions } from '../../utils/search/selectPaintPool';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoRecipeState({ target, search, poolOptions, onRepeat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const reason = explainEmptyResult(search.pool, poolOptions);

  function openSearchForm() {
    dispatch(changeSearchOptions(poolOptions));
    navigation.goBack();
  }

  const changeOptionsButton = (
    <Button
      label={t('results.changeOptions')}
      variant="secondary"
      onPress={openSearchForm}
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
      message={t(`results.emptyReason.${reason}`)}
    >
      <Button
        label={t('results.searchAllPaints')}
        onPress={() =>
          navigation.setParams({
            poolOptions: createPoolOptions(target, false),
          })
        }
      />
      {reason === 'tooFewOwned' && (
        <Button
          label={t('inventory.add')}
          variant="secondary"
          onPress={() => navigation.navigate('MyPaints')}
        />
      )}
      {changeOptionsButton}
    </EmptyState>
  );
}

import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSearchTarget } from '../../hooks/useSearchTarget';
import {
  selectSearchOptions,
  setTargetKind,
  TARGET_KINDS,
} from '../../redux/searchOptionsSlice';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { ColorEntryTarget } from './ColorEntryTarget';
import { ChosenTarget } from './ChosenTarget';
import { SearchOptionsCard } from './SearchOptionsCard';

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const target = useSearchTarget();
  const { targetKind, paintTypes, makers, isOwnedOnly } =
    useSelector(selectSearchOptions);
  const canSearch = target !== null && paintTypes.length > 0;

  function startSearch() {
    if (canSearch) {
      Keyboard.dismiss();
      navigation.navigate('Results', {
        target,
        poolOptions: { paintTypes, makers, isOwnedOnly },
      });
    }
  }

  return (
    <Screen
      title={t('tabs.search')}
      footer={
        <Button
          label={t('search.start')}
          icon={Search}
          disabled={!canSearch}
          onPress={startSearch}
        />
      }
    >
      <SegmentedControl
        label={t('search.target')}
        options={TARGET_KINDS.map(kind => ({
          value: kind,
          label: t(`search.targetKind.${kind}`),
        }))}
        value={targetKind}
        onChange={kind => dispatch(setTargetKind(kind))}
      />
      {targetKind === 'hex' ? (
        <ColorEntryTarget onSubmit={startSearch} />
      ) : (
        <ChosenTarget targetKind={targetKind} target={target} />
      )}
      <SearchOptionsCard />
    </Screen>
  );
}

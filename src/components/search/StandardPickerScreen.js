import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import {
  changeSearchOptions,
  setTargetKind,
} from '../../redux/searchOptionsSlice';
import { searchStandards } from '../../utils/standards/searchStandards';
import {
  getStandardId,
  STANDARD_SYSTEM_NAMES,
  STANDARD_SYSTEMS,
} from '../../utils/standards/standardLabels';
import { Button } from '../common/Button';
import { CardItem } from '../common/CardItem';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';
import { StandardRow } from './StandardRow';

export function StandardPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { standards } = useServices();
  const [query, setQuery] = useState('');
  const [system, setSystem] = useState(null);
  const matches = useMemo(
    () =>
      searchStandards(standards, query).filter(
        standard => system === null || standard.system === system,
      ),
    [query, standards, system],
  );

  function closeWith(action) {
    dispatch(action);
    navigation.goBack();
  }

  const pickStandard = standard =>
    closeWith(changeSearchOptions({ standardId: getStandardId(standard) }));

  return (
    <Screen
      title={t('search.choose.standard')}
      dismiss="close"
      isScrollable={false}
    >
      <SearchField
        label={t('standards.searchLabel')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => matches.length === 1 && pickStandard(matches[0])}
      />
      <ChipGroup isScrollable role="radiogroup">
        {[null, ...STANDARD_SYSTEMS].map(option => (
          <Chip
            key={String(option)}
            role="radio"
            label={STANDARD_SYSTEM_NAMES[option] ?? t('common.all')}
            isSelected={option === system}
            onPress={() => setSystem(option)}
          />
        ))}
      </ChipGroup>
      {matches.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon={SearchX}
            title={t('standards.noMatchTitle')}
            message={t('standards.noMatchMessage')}
          >
            {system !== null && (
              <Button
                label={t('standards.searchAll')}
                onPress={() => setSystem(null)}
              />
            )}
            <Button
              label={t('standards.enterColor')}
              variant="secondary"
              onPress={() => closeWith(setTargetKind('hex'))}
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <VirtualList
          viewKey={`${system} ${query}`}
          data={matches}
          keyExtractor={getStandardId}
          renderItem={({ item, index }) => (
            <CardItem
              isFirst={index === 0}
              isLast={index === matches.length - 1}
            >
              <StandardRow standard={item} onPress={() => pickStandard(item)} />
            </CardItem>
          )}
        />
      )}
    </Screen>
  );
}

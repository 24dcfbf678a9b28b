import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoMatchState({
  isFiltered,
  isMixableOnly,
  onClearFilters,
  onCreatePaint,
}) {
  const { t } = useTranslation();
  const unfilteredMessage = isMixableOnly
    ? t('picker.noMatchMixable')
    : t('picker.noMatchMessage');

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={SearchX}
        title={t('picker.noMatchTitle')}
        message={isFiltered ? t('picker.noMatchFiltered') : unfilteredMessage}
      >
        {isFiltered && (
          <Button label={t('filters.clear')} onPress={onClearFilters} />
        )}
        {onCreatePaint && (
          <Button
            label={t('picker.createPaint')}

            variant={isFiltered ? 'secondary' : 'primary'}
            onPress={onCreatePaint}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

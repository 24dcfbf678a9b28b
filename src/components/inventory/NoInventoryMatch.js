import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoInventoryMatch({ hasFilters, onShowAll, onAdd }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={SearchX}
        title={
          hasFilters
            ? t('inventory.noMatch.filteredTitle')
            : t('inventory.noMatch.title')
        }
        message={
          hasFilters
            ? t('inventory.noMatch.filteredMessage')
            : t('inventory.noMatch.message')
        }
      >
        <Button label={t('inventory.noMatch.showAll')} onPress={onShowAll} />
        <Button
          label={t('inventory.empty.pick')}
          variant="secondary"
          onPress={onAdd}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

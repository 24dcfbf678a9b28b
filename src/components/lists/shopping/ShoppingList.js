import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSortedShoppingIds } from '../../../hooks/useSortedShoppingIds';
import { RecordList } from '../RecordList';
import { MarkCheckedBoughtButton } from './MarkCheckedBoughtButton';
import { ShoppingEmptyState } from './ShoppingEmptyState';
import { ShoppingRow } from './ShoppingRow';

const getCatalogId = catalogId => catalogId;

export function ShoppingList() {
  const catalogIds = useSortedShoppingIds();
  const [expandedItemId, setExpandedItemId] = useState(null);

  if (catalogIds.length === 0) {
    return <ShoppingEmptyState />;
  }

  return (
    <View style={styles.container}>
      <RecordList
        records={catalogIds}
        limitName="shoppingItems"
        getKey={getCatalogId}
        renderRecord={catalogId => (
          <ShoppingRow
            catalogId={catalogId}
            expandedItemId={expandedItemId}
            onExpand={setExpandedItemId}
          />
        )}
      />
      <MarkCheckedBoughtButton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

import { useState } from 'react';
import { useSortedShoppingIds } from '../../../hooks/useSortedShoppingIds';
import { RecordList } from '../RecordList';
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
  );
}

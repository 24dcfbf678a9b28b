import { useTranslation } from 'react-i18next';
import {
  formatCustomColor,
  formatShoppingList,
} from '../utils/sharing/formatSharedText';
import { sortByProductLine } from '../utils/shopping/sortByProductLine';
import { useCatalog } from './useCatalog';
import { usePaintLabels } from './usePaintLabels';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns functions that open the system share sheet with a record as plain text. */
export function useShareAsText() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { showToast } = useToast();
  const { getPaint } = useCatalog();
  const { getTitle, getSubtitle } = usePaintLabels();

  function describePaint(catalogId) {
    const paint = getPaint(catalogId);
    return `${getTitle(paint)} (${paint ? getSubtitle(paint) : catalogId})`;
  }

  async function shareText(text) {
    try {
      await files.shareText(text);
    } catch {
      showToast({ message: t('lists.shareFailed'), tone: 'error' });
    }
  }

  function shareShoppingList(shoppingItems) {
    const itemsByCatalogId = new Map(
      shoppingItems.map(item => [item.catalogId, item]),
    );
    const items = sortByProductLine([...itemsByCatalogId.keys()], getPaint).map(
      catalogId => itemsByCatalogId.get(catalogId),
    );
    return shareText(
      formatShoppingList({
        heading: t('shopping.shareHeading'),
        items,
        describePaint,
      }),
    );
  }

  function shareCustomColor(color) {
    return shareText(formatCustomColor({ color, describePaint }));
  }

  return { shareShoppingList, shareCustomColor };
}

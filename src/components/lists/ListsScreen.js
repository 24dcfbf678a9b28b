import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectShoppingItems } from '../../redux/shoppingItemsSlice';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { CustomColorList } from './customColors/CustomColorList';
import { MarkCheckedBoughtButton } from './shopping/MarkCheckedBoughtButton';
import { ShoppingHeaderActions } from './shopping/ShoppingHeaderActions';
import { ShoppingList } from './shopping/ShoppingList';
import { Statistics } from './statistics/Statistics';

const SEGMENT_COMPONENTS = {
  shopping: ShoppingList,
  customColors: CustomColorList,
  statistics: Statistics,
};

/** The route parameter `segment` is a key of SEGMENT_COMPONENTS. */
export function ListsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'shopping';
  const hasCheckedItems = useSelector(state =>
    selectShoppingItems(state).some(item => item.checked),
  );
  const SegmentContent = SEGMENT_COMPONENTS[segment];

  return (
    <Screen
      title={t('tabs.lists')}
      actions={segment === 'shopping' && <ShoppingHeaderActions />}
      footer={
        segment === 'shopping' && hasCheckedItems && <MarkCheckedBoughtButton />
      }
      isScrollable={false}
    >
      <SegmentedControl
        label={t('tabs.lists')}
        options={Object.keys(SEGMENT_COMPONENTS).map(value => ({
          value,
          label: t(`lists.segment.${value}`),
        }))}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
      />
      <SegmentContent />
    </Screen>
  );
}

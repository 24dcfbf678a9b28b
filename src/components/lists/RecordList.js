import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsPremium } from '../../redux/purchaseSlice';
import { FREE_LIMITS } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { CardItem } from '../common/CardItem';

/** A virtualized card of rows below their count, which free users see against the limit `limitName`. */
export function RecordList({ records, limitName, getKey, renderRow }) {
  const { t } = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  const count = records.length;
  const countText = isPremium
    ? t(`lists.count.${limitName}`, { count })
    : t(`lists.freeCount.${limitName}`, {
        used: count,
        limit: FREE_LIMITS[limitName],
      });

  return (
    <FlashList
      data={records}
      keyExtractor={getKey}
      // With this enabled, a record added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {countText}
        </AppText>
      }
      renderItem={({ item, index }) => (
        <CardItem isFirst={index === 0} isLast={index === count - 1}>
          {renderRow(item)}
        </CardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  count: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});

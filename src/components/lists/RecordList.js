import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsPremium } from '../../redux/purchaseSlice';
import { FREE_LIMITS } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { AnimatedList } from '../common/AnimatedList';
import { AppText } from '../common/AppText';
import { CardItem } from '../common/CardItem';

/** A virtualized card of rows below their count, which free users see against the limit `limitName`. */
export function RecordList({ records, limitName, getKey, renderRecord }) {
  const { t } = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  const count = records.length;
  const countText = isPremium
    ? t(`lists.count.${limitName}`, { count })
    : t(`lists.freeCount.${limitName}`, {
        used: count,
        limit: FREE_LIMITS[limitName],
      });
  const rows = useMemo(
    () =>
      records.map((record, index) => ({
        key: getKey(record),
        record,
        isFirst: index === 0,
        isLast: index === records.length - 1,
      })),
    [getKey, records],
  );

  return (
    <AnimatedList
      rows={rows}
      ListHeaderComponent={
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {countText}
        </AppText>
      }
      renderRow={({ record, isFirst, isLast }) => (
        <CardItem isFirst={isFirst} isLast={isLast}>
          {renderRecord(record)}
        </CardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});

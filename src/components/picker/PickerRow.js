import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { SPACING } from '../../utils/theme';
import { CardItem } from '../common/CardItem';
import { CheckMark } from '../common/CheckMark';
import { IconButton } from '../common/IconButton';
import { OwnershipBadge } from '../common/OwnershipBadge';
import { PaintRow } from '../common/PaintRow';

/** A checkbox when `isChecked` is defined, and otherwise a button. */
export const PickerRow = memo(function PickerRow({
  paint,
  isFirst,
  isLast,
  isOwned,
  isExcluded,
  isChecked,
  onPress,
  onOpenDetail,
}) {
  const { t } = useTranslation();
  const { getTitle } = usePaintLabels();
  const isCheckbox = isChecked !== undefined;

  return (
    <CardItem isFirst={isFirst} isLast={isLast}>
      <PaintRow
        paint={paint}
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        disabled={isExcluded}
        subtitle={isExcluded ? t('picker.alreadyChosen') : undefined}
        // Beside a checkbox, a badge would leave too little room for the name.
        isOwned={isOwned && isCheckbox}
        value={
          isCheckbox ? (
            <CheckMark isChecked={isChecked} />
          ) : (
            isOwned && <OwnershipBadge isOwned />
          )
        }
        trailing={
          <IconButton
            icon={Info}
            label={t('picker.showDetails', { name: getTitle(paint) })}
            variant="plain"
            onPress={() => onOpenDetail(paint.id)}
            style={styles.detailButton}
          />
        }
        onPress={() => onPress(paint)}
      />
    </CardItem>
  );
});

const styles = StyleSheet.create({
  detailButton: { marginHorizontal: -SPACING.sm },
});

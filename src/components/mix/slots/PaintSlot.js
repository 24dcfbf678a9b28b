import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useCatalog } from '../../../hooks/useCatalog';
import { useMixPaints } from '../../../hooks/useMixPaints';
import { usePaintLabels } from '../../../hooks/usePaintLabels';
import { selectOwnedPaintIds } from '../../../redux/ownedPaintsSlice';
import { SPACING } from '../../../utils/theme';
import { PaintLabel } from '../../common/PaintLabel';
import { Swatch } from '../../common/Swatch';
import { Touchable } from '../../common/Touchable';
import { LockButton } from './LockButton';
import { PercentRow } from './PercentRow';
import { RatioSlider } from './RatioSlider';
import { SlotMenu } from './SlotMenu';

export function PaintSlot({ catalogId, canRemove }) {
  const { t } = useTranslation();
  const { getTitle } = usePaintLabels();
  const { pickReplacement } = useMixPaints();
  const paint = useCatalog().getPaint(catalogId);
  const isOwned = useSelector(state =>
    selectOwnedPaintIds(state).has(catalogId),
  );
  const title = getTitle(paint);
  const status = paint?.isDeleted && {
    label: t('mix.deleted'),
    color: 'warning',
  };

  return (
    <Animated.View entering={FadeIn} style={styles.slot}>
      <PercentRow catalogId={catalogId} title={title}>
        <Touchable
          accessibilityHint={t('mix.changePaintHint')}
          onPress={() => pickReplacement(catalogId)}
          style={styles.paint}
        >
          <Swatch paint={paint} size={40} />
          <PaintLabel paint={paint} isOwned={isOwned} status={status} />
        </Touchable>
      </PercentRow>
      <View style={styles.controls}>
        <LockButton catalogId={catalogId} title={title} />
        <RatioSlider catalogId={catalogId} title={title} hex={paint?.hex} />
        <SlotMenu catalogId={catalogId} paint={paint} canRemove={canRemove} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: 2,
  },
  paint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 44,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -2,
  },
});

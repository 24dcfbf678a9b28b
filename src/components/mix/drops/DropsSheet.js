import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useDropAmount } from '../../../hooks/useDropAmount';
import { useResolvedMix } from '../../../hooks/useMixSelector';
import { selectMix } from '../../../redux/mixSlice';
import { calculateDrops } from '../../../utils/drops/calculateDrops';
import { SPACING } from '../../../utils/theme';
import { Sheet } from '../../common/Sheet';
import { AmountField } from './AmountField';
import { DropsSummary } from './DropsSummary';
import { DropsTable } from './DropsTable';
import { ThinnerChips } from './ThinnerChips';

function DropsPanel() {
  const { components, hex } = useResolvedMix();
  const { thinnerRatio } = useSelector(selectMix);
  const amount = useDropAmount();
  if (hex === null) {
    return null;
  }
  const drops = calculateDrops({
    components,
    requestedCount: amount.dropCount,
    thinnerRatio,
  });

  // Without an amount the results are dimmed, not removed, so the sheet keeps its height during typing.
  return (
    <>
      <AmountField amount={amount} />
      <View
        aria-hidden={!amount.hasAmount}
        style={[styles.results, !amount.hasAmount && styles.inactive]}
      >
        <DropsTable
          components={components}
          drops={drops}
          dropMl={amount.dropMl}
        />
        <ThinnerChips thinnerRatio={thinnerRatio} />
        <DropsSummary
          drops={drops}
          dropMl={amount.dropMl}
          onChangeDropCount={amount.changeDropCount}
        />
      </View>
    </>
  );
}

export function DropsSheet({ isOpen, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('drops.title')} isOpen={isOpen} onClose={onClose}>
      <DropsPanel />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm },
  inactive: { opacity: 0.2, pointerEvents: 'none' },
});

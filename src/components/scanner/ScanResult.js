import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PaintRow } from '../common/PaintRow';
import { AddedPaintCard } from './AddedPaintCard';
import { CheckedPaintCard } from './CheckedPaintCard';
import { ScanCard } from './ScanCard';

/** Shows the last scan or, before the first one, what the mode does. */
export function ScanResult({ mode, session }) {
  const { t } = useTranslation();
  const { lastScan } = session;

  switch (lastScan?.outcome) {
    case 'added':
      return (
        <AddedPaintCard
          paint={lastScan.paint}
          onUndo={lastScan.undoAction && session.undoLastScan}
        />
      );
    case 'checked':
      return <CheckedPaintCard paint={lastScan.paint} />;
    case 'undone':
      return (
        <ScanCard icon={Undo2} status={t('common.undone')}>
          <PaintRow paint={lastScan.paint} />
        </ScanCard>
      );
    case 'notAdded':
      return (
        <ScanCard
          icon={CircleSlash}
          color="warning"
          status={t('scanner.notAdded')}
        >
          <PaintRow paint={lastScan.paint} />
        </ScanCard>
      );
    case 'unknown':
      return (
        <ScanCard
          icon={CircleQuestionMark}
          color="warning"
          status={t('scanner.unknown.title')}
        >
          <View style={styles.details}>
            <AppText variant="caption" color="textSecondary">
              {t(`scanner.unknown.message.${mode}`, {
                barcode: lastScan.barcode,
              })}
            </AppText>
            <Button
              label={t(`scanner.unknown.action.${mode}`)}
              variant="secondary"
              isCompact
              onPress={session.pickUnknownPaint}
            />
          </View>
        </ScanCard>
      );
    default:
      return (
        <ScanCard icon={ScanBarcode} status={t('scanner.ready')}>
          <View style={styles.details}>
            <AppText color="textSecondary">
              {t(`scanner.modeDescription.${mode}`)}
            </AppText>
          </View>
        </ScanCard>
      );
  }
}

const styles = StyleSheet.create({
  details: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
});

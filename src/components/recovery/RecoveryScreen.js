import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecovery } from '../../hooks/useRecovery';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

const STATUS_ICONS = {
  unreadable: FileExclamationPoint,
  newerVersion: CircleArrowUp,
  readFailed: HardDrive,
};

function AffectedParts({ stateKeys }) {
  const { t } = useTranslation();
  return (
    <Card isPadded style={styles.parts}>
      <AppText variant="captionStrong" color="textSecondary">
        {t('recovery.affected')}
      </AppText>
      {stateKeys.map(stateKey => (
        <AppText key={stateKey}>{t(`recovery.part.${stateKey}`)}</AppText>
      ))}
    </Card>
  );
}

/** Replaces the app while stored data cannot be loaded. `result` comes from loadStoredState. */
export function RecoveryScreen({ result, onRetry }) {
  const { t } = useTranslation();
  const { shareRawData, confirmDiscard, errorMessage } = useRecovery(
    result,
    () => onRetry(),
  );
  const { status } = result;
  const canShare = status !== 'readFailed';

  return (
    <Screen>
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t(`recovery.${status}.title`)}
        message={t(`recovery.${status}.message`)}
      >
        {status === 'unreadable' && (
          <AffectedParts stateKeys={result.unreadableKeys} />
        )}
        {errorMessage !== null && (
          <Banner tone="danger" message={errorMessage} />
        )}
        {canShare && (
          <Button
            label={t('recovery.share')}
            icon={Upload}
            onPress={shareRawData}
          />
        )}
        <Button
          label={t('common.retry')}
          icon={RotateCcw}
          variant={canShare ? 'secondary' : 'primary'}
          onPress={() => onRetry()}
        />
        {status === 'unreadable' && (
          <Button
            label={t('recovery.continue')}
            variant="plain"
            onPress={confirmDiscard}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACING.xs, marginBottom: SPACING.sm },
});

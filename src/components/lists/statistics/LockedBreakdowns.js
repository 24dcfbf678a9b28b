import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePaywall } from '../../../hooks/usePaywall';
import { SPACING } from '../../../utils/theme';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { DonutIllustration } from './DonutIllustration';

export function LockedBreakdowns() {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();

  return (
    <Card style={styles.card}>
      <EmptyState
        illustration={<DonutIllustration icon={Lock} />}
        title={t('statistics.lockedTitle')}
        message={t('statistics.lockedMessage')}
      >
        <Button
          label={t('statistics.lockedAction')}
          onPress={() => openPaywall('statistics')}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});

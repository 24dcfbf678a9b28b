import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

const NOTICE_ICONS = { approximation: Eye, independence: Info };

export function NoticeCard() {
  const { t } = useTranslation();

  return (
    <Card>
      {Object.entries(NOTICE_ICONS).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          label={t(`notice.${name}Title`)}
          description={t(`notice.${name}`)}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});

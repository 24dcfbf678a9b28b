import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export function OwnershipBadge({ isOwned }) {
  const { t } = useTranslation();
  return isOwned ? (
    <Badge label={t('paint.owned')} tone="success" icon={Check} />
  ) : (
    <Badge label={t('paint.missing')} tone="warning" />
  );
}

import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ShelfIllustration } from './ShelfIllustration';

export function EmptyInventory({ onScan, onAdd }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<ShelfIllustration />}
      title={t('inventory.empty.title')}
      message={t('inventory.empty.message')}
    >
      <Button
        label={t('inventory.empty.scan')}
        icon={ScanBarcode}
        onPress={onScan}
      />
      <Button
        label={t('inventory.empty.pick')}
        variant="secondary"
        onPress={onAdd}
      />
    </EmptyState>
  );
}

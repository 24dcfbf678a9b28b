import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAddOwnedPaints } from '../../hooks/useAddOwnedPaints';
import { selectOwnedPaints } from '../../redux/ownedPaintsSlice';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { EmptyInventory } from './EmptyInventory';
import { InventoryBrowser } from './InventoryBrowser';

export function InventoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useSelector(state => selectOwnedPaints(state).length === 0);
  const pickAndAddPaints = useAddOwnedPaints();
  const openPicker = () => pickAndAddPaints();
  const openScanner = () => navigation.navigate('Scanner');

  return (
    <Screen
      title={t('tabs.myPaints')}
      isScrollable={isEmpty}
      actions={
        <>
          <IconButton
            icon={ScanBarcode}
            label={t('inventory.scan')}
            onPress={openScanner}
          />
          <IconButton
            icon={Plus}
            label={t('inventory.add')}
            variant="primary"
            onPress={openPicker}
          />
        </>
      }
    >
      {isEmpty ? (
        <EmptyInventory onScan={openScanner} onAdd={openPicker} />
      ) : (
        <InventoryBrowser onAdd={pickAndAddPaints} />
      )}
    </Screen>
  );
}

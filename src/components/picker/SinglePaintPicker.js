import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_FILTERS } from '../../utils/catalog/paintFilters';
import { Banner } from '../common/Banner';
import { Screen } from '../common/Screen';
import { PaintBrowser } from './PaintBrowser';

export function SinglePaintPicker({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const { title, barcode, onPick } = request;

  const pickPaint = useCallback(
    paint => {
      // A second tap can land while the screen is closing.
      if (navigation.isFocused()) {
        navigation.goBack();
        onPick(paint);
      }
    },
    [navigation, onPick],
  );

  return (
    <Screen
      title={title ?? t('picker.pickTitle')}
      dismiss="close"
      isScrollable={false}
    >
      {Boolean(barcode) && (
        <Banner message={t('picker.barcodeHint', { barcode })} />
      )}
      <PaintBrowser
        request={request}
        filters={filters}
        onChangeFilters={setFilters}
        onPressPaint={pickPaint}
      />
    </Screen>
  );
}

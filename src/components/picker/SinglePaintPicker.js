import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';
import { Screen } from '../common/Screen';
import { PaintBrowser } from './PaintBrowser';

export function SinglePaintPicker({ request, filters, onChangeFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        onChangeFilters={onChangeFilters}
        onPressPaint={pickPaint}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMixPaints } from '../../../hooks/useMixPaints';
import { useMixSelector } from '../../../hooks/useMixSelector';
import {
  MAX_PAINT_COUNT,
  MIN_PAINT_COUNT,
} from '../../../utils/ratios/ratioLimits';
import { SPACING } from '../../../utils/theme';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { PaintSlot } from './PaintSlot';

export function SlotList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickAddedPaint } = useMixPaints();
  const catalogIds = useMixSelector(({ components }) =>
    components.map(({ catalogId }) => catalogId),
  );

  return (
    <Card>
      {catalogIds.map(catalogId => (
        <PaintSlot
          key={catalogId}
          catalogId={catalogId}
          canRemove={catalogIds.length > MIN_PAINT_COUNT}
        />
      ))}
      <View style={styles.footer}>
        <Button
          variant="plain"
          icon={Plus}
          label={t('mix.addPaint')}
          disabled={catalogIds.length >= MAX_PAINT_COUNT}
          onPress={pickAddedPaint}
          style={styles.button}
        />
        <Button
          variant="plain"
          icon={BookOpen}
          label={t('kitRecipe.title')}
          onPress={() => navigation.navigate('KitRecipe')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: SPACING.md },
});

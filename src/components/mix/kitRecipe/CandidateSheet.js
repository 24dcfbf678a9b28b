import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOwnedPaintIds } from '../../../redux/ownedPaintsSlice';
import { SPACING } from '../../../utils/theme';
import { Button } from '../../common/Button';
import { CheckMark } from '../../common/CheckMark';
import { PaintRow } from '../../common/PaintRow';
import { Sheet } from '../../common/Sheet';

/** Lists the products that fit `term`. `onPick` opens the whole catalog instead. */
export function CandidateSheet({ term, isOpen, onChoose, onPick, onClose }) {
  const { t } = useTranslation();
  const ownedPaintIds = useSelector(selectOwnedPaintIds);

  return (
    <Sheet
      title={t('kitRecipe.pickTitle', { term: term.paintText })}
      isOpen={isOpen}
      onClose={onClose}
    >
      <View role="radiogroup" style={styles.list}>
        {term.candidates.map(paint => (
          <PaintRow
            key={paint.id}
            isCompact
            role="radio"
            aria-checked={paint.id === term.paint?.id}
            paint={paint}
            isOwned={ownedPaintIds.has(paint.id)}
            value={<CheckMark isChecked={paint.id === term.paint?.id} />}
            onPress={() => {
              onClose();
              onChoose(paint);
            }}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon={Search}
        label={t('kitRecipe.pickOther')}
        onPress={() => {
          onClose();
          onPick();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.sm },
});

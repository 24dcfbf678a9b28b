import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import {
  addOwnedPaints,
  changeOwnedQuantity,
  selectOwnedPaint,
  setOwnedNote,
} from '../../redux/ownedPaintsSlice';
import { MAX_QUANTITY } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { NoteField } from '../common/NoteField';
import { Stepper } from '../common/Stepper';

/** The bottle count and, once the paint is in My Paints, its note. */
export function OwnershipCard({ catalogId }) {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const ownedPaint = useSelector(state => selectOwnedPaint(state, catalogId));
  const label = t('paintDetail.bottlesOwned');

  function changeQuantity(delta) {
    if (ownedPaint) {
      commitChange(changeOwnedQuantity({ catalogId, delta }));
    } else {
      commitChange(addOwnedPaints([catalogId]), {
        message: t('paintDetail.addedToPaints'),
        canUndo: true,
      });
    }
  }

  return (
    <Card>
      <ListRow
        label={label}
        trailing={
          <View style={styles.quantity}>
            {ownedPaint?.quantity === 0 && (
              <Badge label={t('paint.out')} tone="warning" />
            )}
            <Stepper
              label={label}
              value={ownedPaint?.quantity ?? 0}
              min={0}
              max={MAX_QUANTITY}
              onStep={changeQuantity}
            />
          </View>
        }
      />
      {ownedPaint && (
        <View style={styles.note}>
          <NoteField
            note={ownedPaint.note}
            onSave={note => commitChange(setOwnedNote({ catalogId, note }))}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  note: { padding: SPACING.md },
});

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import {
  changeOwnedQuantity,
  selectOwnedQuantity,
} from '../../redux/ownedPaintsSlice';
import { MAX_QUANTITY } from '../../utils/records/limits';
import { PaintRow } from '../common/PaintRow';
import { Stepper } from '../common/Stepper';
import { ScanCard } from './ScanCard';

export function AddedPaintCard({ paint, onUndo }) {
  const { t } = useTranslation();
  const { getTitle } = usePaintLabels();
  const commitChange = useCommitChange();
  const quantity = useSelector(state => selectOwnedQuantity(state, paint.id));
  const status = t('scanner.added', { count: quantity });

  return (
    <ScanCard
      icon={CircleCheck}
      color="success"
      status={status}
      announcement={t('common.labelledValue', {
        label: getTitle(paint),
        value: status,
      })}
      action={onUndo && { label: t('common.undo'), onPress: onUndo }}
    >
      <PaintRow
        paint={paint}
        trailing={
          <Stepper
            label={t('scanner.quantity')}
            value={quantity}
            min={1}
            max={MAX_QUANTITY}
            onStep={delta =>
              commitChange(changeOwnedQuantity({ catalogId: paint.id, delta }))
            }
          />
        }
      />
    </ScanCard>
  );
}

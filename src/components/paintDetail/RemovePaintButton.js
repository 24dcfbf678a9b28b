import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import { useDialog } from '../../hooks/useDialog';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import {
  deleteOwnedPaint,
  selectOwnedPaint,
} from '../../redux/ownedPaintsSlice';
import { deleteUserPaint } from '../../redux/sharedActions';
import { Button } from '../common/Button';

const OWNED_PAINT_REMOVAL = {
  createAction: deleteOwnedPaint,
  labelKey: 'paintDetail.remove',
  titleKey: 'paintDetail.removeTitle',
  messageKey: 'paintDetail.removeMessage',
  confirmKey: 'paintDetail.removeConfirm',
  toastKey: 'paintDetail.removed',
};
const USER_PAINT_REMOVAL = {
  createAction: deleteUserPaint,
  labelKey: 'userPaint.delete',
  titleKey: 'userPaint.deleteTitle',
  messageKey: 'userPaint.deleteMessage',
  confirmKey: 'common.delete',
  toastKey: 'userPaint.deleted',
};

/** Deletes a user paint, or removes any other paint from My Paints, after confirmation. */
export function RemovePaintButton({ catalogId, paint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { getTitle } = usePaintLabels();
  const commitChange = useCommitChange();
  const ownedPaint = useSelector(state => selectOwnedPaint(state, catalogId));
  const isUserPaint = paint?.isUserPaint && !paint.isDeleted;
  if (!isUserPaint && !ownedPaint) {
    return null;
  }
  const removal = isUserPaint ? USER_PAINT_REMOVAL : OWNED_PAINT_REMOVAL;

  async function removePaint() {
    const isConfirmed = await confirm({
      title: t(removal.titleKey, { name: getTitle(paint) }),
      message: t(removal.messageKey),
      confirmLabel: t(removal.confirmKey),
      isDestructive: true,
    });
    const isRemoved =
      isConfirmed &&
      (await commitChange(removal.createAction(catalogId), {
        message: t(removal.toastKey),
        canUndo: true,
      }));
    if (isRemoved) {
      navigation.goBack();
    }
  }

  return (
    <Button
      label={t(removal.labelKey)}
      icon={Trash}
      variant="danger"
      onPress={removePaint}
    />
  );
}

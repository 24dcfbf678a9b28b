import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectMix, toggleLock } from '../../../redux/mixSlice';
import { IconButton } from '../../common/IconButton';

export function LockButton({ catalogId, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocked = useSelector(state =>
    selectMix(state).lockedIds.includes(catalogId),
  );

  return (
    <IconButton
      role="checkbox"
      aria-checked={isLocked}
      icon={isLocked ? Lock : LockOpen}
      variant={isLocked ? 'secondary' : 'plain'}
      label={t('mix.lock', { paint: title })}
      onPress={() => dispatch(toggleLock(catalogId))}
    />
  );
}

import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAddMissingPaints } from '../../hooks/useAddMissingPaints';
import { useMixGetter, useMixSelector } from '../../hooks/useMixSelector';
import { IconButton } from '../common/IconButton';
import { SaveMixDialog } from './SaveMixDialog';

export function MixActions() {
  const { t } = useTranslation();
  const getMix = useMixGetter();
  const addMissingPaints = useAddMissingPaints();
  const hasColor = useMixSelector(({ hex }) => hex !== null);
  const [isSaveOpen, setIsSaveOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={ShoppingCart}
        label={t('common.addMissing')}
        disabled={!hasColor}
        onPress={() => addMissingPaints(getMix().components, 'mix')}
      />
      <IconButton
        icon={BookmarkPlus}
        variant="primary"
        label={t('saveColor.title')}
        disabled={!hasColor}
        // Blurring a percent field applies the number typed in it.
        onPressIn={Keyboard.dismiss}
        onPress={() => setIsSaveOpen(true)}
      />
      {isSaveOpen && <SaveMixDialog onClose={() => setIsSaveOpen(false)} />}
    </>
  );
}

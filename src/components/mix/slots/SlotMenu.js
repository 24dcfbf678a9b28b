import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMixPaints } from '../../../hooks/useMixPaints';
import { useOpenPaintDetail } from '../../../hooks/useOpenPaintDetail';
import { usePaintLabels } from '../../../hooks/usePaintLabels';
import { SPACING } from '../../../utils/theme';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';

export function SlotMenu({ catalogId, paint, canRemove }) {
  const { t } = useTranslation();
  const { getTitle } = usePaintLabels();
  const { pickReplacement, removeWithUndo } = useMixPaints();
  const openPaintDetail = useOpenPaintDetail();
  const [isOpen, setIsOpen] = useState(false);

  const createMenuHandler = action => () => {
    setIsOpen(false);
    action(catalogId, paint);
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('mix.options', { paint: getTitle(paint) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={getTitle(paint)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View>
          <ListRow
            icon={ArrowLeftRight}
            label={t('mix.changePaint')}
            onPress={createMenuHandler(pickReplacement)}
            style={styles.row}
          />
          {paint && (
            <ListRow
              icon={Info}
              label={t('mix.paintDetails')}
              onPress={createMenuHandler(openPaintDetail)}
              style={styles.row}
            />
          )}
          <ListRow
            icon={Trash}
            color={canRemove ? 'danger' : 'textSecondary'}
            label={t('mix.removePaint')}
            description={!canRemove && t('mix.removeBlocked')}
            trailing={null}
            onPress={canRemove ? createMenuHandler(removeWithUndo) : undefined}
            style={styles.row}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
});

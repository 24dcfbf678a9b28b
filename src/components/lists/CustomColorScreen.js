import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import { useDeleteCustomColor } from '../../hooks/useDeleteCustomColor';
import { useShareAsText } from '../../hooks/useShareAsText';
import {
  selectCustomColors,
  updateCustomColor,
} from '../../redux/customColorsSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { NoteField } from '../common/NoteField';
import { Screen } from '../common/Screen';
import { CustomColorActions } from './customColors/CustomColorActions';
import { CustomColorSwatch } from './customColors/CustomColorSwatch';
import { IngredientList } from './customColors/IngredientList';
import { RenameDialog } from './customColors/RenameDialog';

export function CustomColorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { customColorId } = route.params;
  const color = useSelector(state =>
    selectCustomColors(state).find(({ id }) => id === customColorId),
  );
  const commitChange = useCommitChange();
  const deleteColor = useDeleteCustomColor();
  const { shareCustomColor } = useShareAsText();
  const [isRenaming, setIsRenaming] = useState(false);

  function handleDeletePress() {
    navigation.goBack();
    deleteColor(customColorId);
  }

  // A second instance of this screen, opened through Paint Detail, can delete the color.
  if (!color) {
    return (
      <Screen dismiss="back">
        <EmptyState icon={Palette} title={t('customColors.deleted')}>
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      dismiss="back"
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('customColors.rename')}
            onPress={() => setIsRenaming(true)}
          />
          <IconButton
            icon={Share}
            label={t('common.share')}
            onPress={() => shareCustomColor(color)}
          />
        </>
      }
    >
      <CustomColorSwatch color={color} />
      <AppText role="heading" variant="subtitle">
        {color.name}
      </AppText>
      <IngredientList components={color.components} />
      <CustomColorActions color={color} />
      <NoteField
        note={color.note}
        onSave={note =>
          commitChange(updateCustomColor({ id: color.id, changes: { note } }))
        }
      />
      <Button
        icon={Trash}
        label={t('customColors.delete')}
        variant="danger"
        onPress={handleDeletePress}
      />
      {isRenaming && (
        <RenameDialog color={color} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}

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
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { NameDialog } from '../common/NameDialog';
import { NoteField } from '../common/NoteField';
import { RecipeRow } from '../common/RecipeRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { CustomColorActions } from './customColors/CustomColorActions';
import { CustomColorSwatch } from './customColors/CustomColorSwatch';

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

  function changeColor(changes, options) {
    return commitChange(
      updateCustomColor({ id: customColorId, changes }),
      options,
    );
  }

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
      <Section title={t('customColors.ingredients')}>
        <Card>
          {color.components.map(component => (
            <RecipeRow key={component.catalogId} {...component} />
          ))}
        </Card>
      </Section>
      <CustomColorActions color={color} />
      <NoteField note={color.note} onSave={note => changeColor({ note })} />
      <Button
        icon={Trash}
        label={t('customColors.delete')}
        variant="danger"
        onPress={handleDeletePress}
      />
      {isRenaming && (
        <NameDialog
          title={t('customColors.rename')}
          hex={color.hex}
          initialName={color.name}
          onSave={name =>
            changeColor(
              { name },
              { message: t('customColors.renamed'), canUndo: true },
            )
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useKitRecipe } from '../../hooks/useKitRecipe';
import { useOpenInMix } from '../../hooks/useOpenInMix';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { RecipeExamples } from './kitRecipe/RecipeExamples';
import { ResolvedRecipe } from './kitRecipe/ResolvedRecipe';

export function KitRecipeScreen() {
  const { t } = useTranslation();
  const { openRecipe } = useOpenInMix();
  const [text, setText] = useState('');
  const { terms, error, components, isPending, choosePaint } =
    useKitRecipe(text);
  const hasText = text.trim() !== '';
  const disableDiscardGuard = useDiscardGuard(hasText, {
    title: t('kitRecipe.discardTitle'),
    confirmLabel: t('kitRecipe.discard'),
    cancelLabel: t('kitRecipe.keepEditing'),
  });

  function applyRecipe() {
    disableDiscardGuard();
    openRecipe({ components });
  }

  return (
    <Screen
      title={t('kitRecipe.title')}
      dismiss="close"
      footer={
        <Button
          label={t('kitRecipe.apply')}
          disabled={components === null || isPending}
          onPress={applyRecipe}
        />
      }
    >
      <TextField
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        label={t('kitRecipe.label')}
        hint={t('kitRecipe.hint')}
        error={error && t(`kitRecipe.error.${error.code}`, error)}
        value={text}
        onChangeText={setText}
      />
      {terms.length > 0 && (
        <ResolvedRecipe
          terms={terms}
          components={components}
          onChoosePaint={choosePaint}
        />
      )}
      {!hasText && terms.length === 0 && <RecipeExamples onSelect={setText} />}
    </Screen>
  );
}

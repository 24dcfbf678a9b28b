import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { truncateText } from '../../utils/input/truncateText';
import { MAX_NAME_LENGTH } from '../../utils/records/limits';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { SaveColorDialog } from '../mix/SaveColorDialog';
import { RecipeCard } from './RecipeCard';

export function RecipeList({ target, poolOptions, search, onRepeat }) {
  const { t } = useTranslation();

  const [colorToSave, setColorToSave] = useState(null);

  useAnnouncement(t('results.recipeCount', { count: search.recipes.length }));

  return (
    <>
      {!search.isComplete && (
        <Banner
          tone="warning"
          message={t(
            search.isCancelled ? 'results.cancelled' : 'results.timedOut',
          )}
          action={{ label: t('results.searchAgain'), onPress: onRepeat }}
        />
      )}
      {target.isMetallic && <Banner message={t('results.metallicTarget')} />}
      {search.recipes.map(recipe => (
        <RecipeCard
          key={recipe.components.map(({ catalogId }) => catalogId).join()}
          recipe={recipe}
          targetHex={target.hex}
          onSave={() =>
            setColorToSave({
              hex: recipe.hex,
              components: recipe.components,
              deltaE: recipe.deltaE,
              targetHex: target.hex,
            })
          }
        />
      ))}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(
          poolOptions.isOwnedOnly
            ? 'results.ownedFootnote'
            : 'results.footnote',
          { count: search.pool.length },
        )}
      </AppText>
      {colorToSave && (
        <SaveColorDialog
          color={colorToSave}
          suggestedName={
            target.label && truncateText(target.label, MAX_NAME_LENGTH)
          }
          onClose={() => setColorToSave(null)}
        />
      )}
    </>
  );
}

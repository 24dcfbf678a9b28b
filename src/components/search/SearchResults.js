import { useTranslation } from 'react-i18next';
import { useBottleMatches } from '../../hooks/useBottleMatches';
import { gradeDeltaE } from '../../utils/color/describeDifference';
import { PaintMatchList } from '../common/PaintMatchList';
import { Section } from '../common/Section';
import { NoRecipeState } from './NoRecipeState';
import { RecipeList } from './RecipeList';

// A bottle this close makes mixing unnecessary.
const SUBSTITUTE_GRADES = ['veryClose', 'close'];

function MatchSection({ title, matches }) {
  return (
    matches.length > 0 && (
      <Section title={title}>
        <PaintMatchList matches={matches} />
      </Section>
    )
  );
}

/** The recipes and single bottles of a finished search. */
export function SearchResults(props) {
  const { target, poolOptions, search } = props;
  const { t } = useTranslation();

  const { closestMatches, ownedMatches, standardMatches } = useBottleMatches(
    target,
    search.pool,
    poolOptions,
  );
  const ownedSubstitutes = ownedMatches.filter(({ deltaE }) =>
    SUBSTITUTE_GRADES.includes(gradeDeltaE(deltaE)),
  );

  return (
    <>
      <MatchSection
        title={t('results.ownedSubstitute')}
        matches={ownedSubstitutes}
      />
      {search.recipes.length > 0 ? (
        <RecipeList {...props} />
      ) : (
        <NoRecipeState {...props} />
      )}
      <MatchSection
        title={t('results.closestBottles')}
        matches={closestMatches}
      />
      <MatchSection
        title={t('results.soldAs', { standard: target.standardId })}
        matches={standardMatches}
      />
    </>
  );
}

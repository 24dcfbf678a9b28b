import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useBottleMatches } from '../../hooks/useBottleMatches';
import { selectOwnedPaintIds } from '../../redux/ownedPaintsSlice';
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
  const ownedPaintIds = useSelector(selectOwnedPaintIds);
  const { closestMatches, standardMatches } = useBottleMatches(
    target,
    search.pool,
    poolOptions,
  );
  const ownedSubstitute = closestMatches.find(
    ({ paint, deltaE }) =>
      ownedPaintIds.has(paint.id) &&
      SUBSTITUTE_GRADES.includes(gradeDeltaE(deltaE)),
  );

  return (
    <>
      {ownedSubstitute && (
        <MatchSection
          title={t('results.ownedSubstitute')}
          matches={[ownedSubstitute]}
        />
      )}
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

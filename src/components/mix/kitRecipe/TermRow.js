import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOwnedPaintIds } from '../../../redux/ownedPaintsSlice';
import { SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';
import { FieldError } from '../../common/FieldError';
import { Icon } from '../../common/Icon';
import { OwnershipBadge } from '../../common/OwnershipBadge';
import { PaintLabel } from '../../common/PaintLabel';
import { Swatch } from '../../common/Swatch';
import { Touchable } from '../../common/Touchable';
import { CandidateSheet } from './CandidateSheet';

/** One term of resolveTerms. A tap offers its other candidates or, without any, calls `onPick`. */
export function TermRow({ term, onPick, onChoose }) {
  const { t } = useTranslation();
  const ownedPaintIds = useSelector(selectOwnedPaintIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { paint, paintText, percent, candidates, errorCode } = term;
  const otherCount = candidates.filter(({ id }) => id !== paint?.id).length;
  const quotation = t(
    otherCount > 0 ? 'kitRecipe.quotationWithMatches' : 'kitRecipe.quotation',
    {
      term: term.text,
      count: otherCount,
    },
  );

  return (
    <>
      <Touchable
        accessibilityHint={t('mix.changePaintHint')}
        onPress={otherCount > 0 ? () => setIsSheetOpen(true) : onPick}
        style={styles.term}
      >
        <View style={styles.row}>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {quotation}
          </AppText>
          {ownedPaintIds.has(paint?.id) && <OwnershipBadge isOwned />}
        </View>
        <View style={styles.row}>
          <Swatch paint={paint} size={40} />
          {paint ? (
            <PaintLabel paint={paint} />
          ) : (
            <AppText style={styles.text}>{t('kitRecipe.choosePaint')}</AppText>
          )}
          <AppText variant="heading" isTabular>
            {t('common.percent', { percent })}
          </AppText>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
        {errorCode && (
          <FieldError
            message={t(`kitRecipe.error.${errorCode}`, { term: paintText })}
          />
        )}
      </Touchable>
      <CandidateSheet
        term={term}
        isOpen={isSheetOpen}
        onChoose={onChoose}
        onPick={onPick}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  term: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenResults } from '../../hooks/useOpenResults';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { createPaintTarget } from '../../utils/search/createPaintTarget';
import { FONTS, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { HeroSwatch } from '../common/HeroSwatch';
import { Icon } from '../common/Icon';

/** The swatch, name and main traits of a paint. */
export function PaintSummary({ paint }) {
  const { t } = useTranslation();
  const { getName, getTitle } = usePaintLabels();
  const openResults = useOpenResults();
  const { hex, code, maker, range, solvent, finish, colorFamily } = paint;

  const isColorless = !hex && colorFamily === 'clear';
  const missingColor = isColorless
    ? { icon: FlaskConical, caption: t('paintDetail.colorless') }
    : { icon: CircleQuestionMark, caption: t('paintDetail.colorUnknown') };
  const recipeAction = hex && {
    label: t('paintDetail.findRecipe'),
    icon: Pipette,
    onPress: () => openResults(createPaintTarget(paint, getTitle(paint))),
  };
  const origin = [
    maker,
    paint.isUserPaint ? t('paintDetail.yourPaint') : range,
  ];
  const traits = new Set([
    paint.category !== 'bottleColor' && t(`paint.category.${paint.category}`),
    solvent && t(`paint.solvent.${solvent}`),
    finish && t(`paint.finish.${finish}`),
    !isColorless && t(`paint.colorFamily.${colorFamily}`),
  ]);

  return (
    <>
      <HeroSwatch
        paint={paint}
        caption={hex ?? missingColor.caption}
        action={recipeAction}
        minHeight={hex ? undefined : 112}
      >
        {!hex && (
          <View style={styles.icon}>
            <Icon icon={missingColor.icon} size={32} color="textSecondary" />
          </View>
        )}
      </HeroSwatch>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="subtitle"
          selectable
          style={[styles.title, code !== '' && styles.name]}
        >
          {code !== '' && (
            <AppText variant="subtitle" style={styles.title}>
              {code}{' '}
            </AppText>
          )}
          {getName(paint)}
        </AppText>
        <AppText color="textSecondary">
          {origin.filter(Boolean).join(' · ')}
        </AppText>
        <View style={styles.traits}>
          {Array.from(traits)
            .filter(Boolean)
            .map(label => (
              <Badge key={label} label={label} />
            ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { marginBottom: SPACING.sm },
  texts: { gap: 2, paddingHorizontal: SPACING.xs },
  title: { fontSize: 26, lineHeight: 32 },
  name: { fontFamily: FONTS.regular },
  traits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: SPACING.sm,
  },
});

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_ICONS = { back: ChevronLeft, close: X };

function DismissButton({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={DISMISS_ICONS[kind]}
      label={t(`common.${kind}`)}
      onPress={() => navigation.goBack()}
    />
  );
}

/** With `dismiss` ('back' or 'close') the title is centered; without it, large and leading. */
export function ScreenHeader({ title, dismiss, actions }) {
  return (
    <View style={styles.header}>
      {dismiss && <DismissButton kind={dismiss} />}
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={dismiss ? 'heading' : 'title'}
            isCentered={Boolean(dismiss)}
            numberOfLines={2}
            maxFontSizeMultiplier={dismiss ? 1.4 : 1.15}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});

import Blend from 'lucide-react-native/icons/blend';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pipette from 'lucide-react-native/icons/pipette';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TABS = {
  Mix: { icon: Blend, labelKey: 'tabs.mix' },
  Search: { icon: Pipette, labelKey: 'tabs.search' },
  MyPaints: { icon: PaintBucket, labelKey: 'tabs.myPaints' },
  Lists: { icon: ListChecks, labelKey: 'tabs.lists' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(route, isSelected) {
    // A nested stack listens for tabPress and returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            // VoiceOver has no tab role, so the position says what the control is.
            aria-valuetext={Platform.select({
              ios: t('tabs.position', {
                position: index + 1,
                total: state.routes.length,
              }),
            })}

            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <Icon
              icon={icon}
              size={23}
              strokeWidth={isSelected ? 2.25 : 1.6}
              color={color}
            />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  label: { fontSize: 11, lineHeight: 15 },
});

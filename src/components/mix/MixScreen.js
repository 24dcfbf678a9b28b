import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../utils/theme';
import { Screen } from '../common/Screen';
import { ClosePaints } from './ClosePaints';
import { MakeWithMyPaintsButton } from './MakeWithMyPaintsButton';
import { MixActions } from './MixActions';
import { MixNotices } from './MixNotices';
import { MixPreview } from './MixPreview';
import { PresetChips } from './PresetChips';
import { SlotList } from './slots/SlotList';

/** Each part subscribes to the store itself, so a slider step does not re-render the screen. */
export function MixScreen() {
  const { t } = useTranslation();

  // The preview stays in view for every slider. Notices lie below the sliders, so that
  // one appearing during a drag does not move the slider from under the finger.
  return (
    <Screen title={t('tabs.mix')} actions={<MixActions />} isScrollable={false}>
      <MixPreview />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <PresetChips />
        <SlotList />
        <MixNotices />
        <MakeWithMyPaintsButton />
        <ClosePaints />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SCREEN_MARGIN, marginTop: -SPACING.xs },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
  },
});

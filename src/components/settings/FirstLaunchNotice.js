import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommitChange } from '../../hooks/useCommitChange';
import { changeSettings } from '../../redux/settingsSlice';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { FlexibleChipFan } from '../paywall/FlexibleChipFan';
import { NoticeCard } from './NoticeCard';

export function FirstLaunchNotice() {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const acceptNotice = () =>
    commitChange(changeSettings({ hasSeenNotice: true }));

  return (
    <Screen
      footer={<Button label={t('notice.start')} onPress={acceptNotice} />}
    >
      <FlexibleChipFan maxHeight={190} />
      <View style={styles.welcome}>
        <AppText
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {t('notice.welcome')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('notice.tagline')}
        </AppText>
      </View>
      <NoticeCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});

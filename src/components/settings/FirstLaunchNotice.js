import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCommitChange } from '../../hooks/useCommitChange';
import { changeSettings } from '../../redux/settingsSlice';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChipFan } from '../common/ChipFan';
import { Screen } from '../common/Screen';
import { NoticeCard } from './NoticeCard';

const FAN_WIDTH_PER_WINDOW_HEIGHT = 0.26;

export function FirstLaunchNotice() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const commitChange = useCommitChange();
  const acceptNotice = () =>
    commitChange(changeSettings({ hasSeenNotice: true }));

  return (
    <Screen
      footer={<Button label={t('notice.start')} onPress={acceptNotice} />}
    >
      <View style={styles.welcome}>
        <ChipFan width={height * FAN_WIDTH_PER_WINDOW_HEIGHT} />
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
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});

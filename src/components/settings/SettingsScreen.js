import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { DataSection } from './DataSection';
import { NoticeCard } from './NoticeCard';
import { PreferencesSection } from './PreferencesSection';
import { PremiumCard } from './PremiumCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appInfo } = useServices();

  return (
    <Screen title={t('settings.title')}>
      <PremiumCard />
      <PreferencesSection />
      <DataSection />
      <Section title={t('settings.about')}>
        <NoticeCard />
      </Section>
      <Card>
        <ListRow
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow label={t('settings.version')} value={appInfo.version} />
      </Card>
    </Screen>
  );
}

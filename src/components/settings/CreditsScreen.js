import { useTranslation } from 'react-i18next';
import credits from '../../../assets/credits.json';
import libraries from '../../../assets/libraries.json';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { CreditRow } from './CreditRow';

export function CreditsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('credits.title')} dismiss="back">
      <AppText color="textSecondary">{t('credits.introduction')}</AppText>
      <Section title={t('credits.sources')}>
        <Card>
          {credits.map(credit => (
            <CreditRow
              key={credit.name}
              credit={credit}
              description={t(`credits.provides.${credit.provides}`)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('credits.libraries')}>
        <Card>
          {libraries.map(library => (
            <CreditRow
              key={library.name}
              credit={library}
              description={library.license}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

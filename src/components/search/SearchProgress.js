import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { HeroSwatch } from '../common/HeroSwatch';
import { ProgressBar } from '../common/ProgressBar';

export function SearchProgress({ target, progress, onCancel }) {
  const { t } = useTranslation();

  return (
    <>
      <HeroSwatch
        hex={target.hex}
        caption={t('results.target', { hex: target.hex })}
        minHeight={116}
      />
      <Card isPadded>
        <AppText variant="heading">{t('results.searching')}</AppText>
        <ProgressBar label={t('results.searching')} fraction={progress} />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isCompact
          onPress={onCancel}
        />
      </Card>
    </>
  );
}

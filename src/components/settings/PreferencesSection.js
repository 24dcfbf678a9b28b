import Droplet from 'lucide-react-native/icons/droplet';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import { changeSettings, selectSettings } from '../../redux/settingsSlice';
import { LANGUAGE_NAMES } from '../../utils/i18n/languages';
import { THEMES } from '../../utils/records/schemas';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Section } from '../common/Section';
import { DropVolumeDialog } from './DropVolumeDialog';

export function PreferencesSection() {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const { language, theme, dropMl } = useSelector(selectSettings);
  const [editedSetting, setEditedSetting] = useState(null);
  const closeEditor = () => setEditedSetting(null);
  const saveSettings = changes => commitChange(changeSettings(changes));

  const languageOptions = [
    { value: null, label: t('settings.deviceLanguage') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
      value,
      label,
    })),
  ];
  const themeOptions = THEMES.map(value => ({
    value,
    label: t(`settings.themes.${value}`),
  }));

  return (
    <Section title={t('settings.preferences')}>
      <Card>
        <ListRow
          icon={Languages}
          label={t('settings.language')}
          value={LANGUAGE_NAMES[language] ?? t('settings.deviceLanguageShort')}
          onPress={() => setEditedSetting('language')}
        />
        <ListRow
          icon={SunMoon}
          label={t('settings.theme')}
          value={t(`settings.themes.${theme}`)}
          onPress={() => setEditedSetting('theme')}
        />
        <ListRow
          icon={Droplet}
          label={t('settings.dropVolume')}
          value={t('settings.dropVolumeValue', { dropMl })}
          onPress={() => setEditedSetting('dropMl')}
        />
      </Card>
      <OptionSheet
        title={t('settings.language')}
        options={languageOptions}
        value={language}
        onSelect={value => saveSettings({ language: value })}
        isOpen={editedSetting === 'language'}
        onClose={closeEditor}
      />
      <OptionSheet
        title={t('settings.theme')}
        options={themeOptions}
        value={theme}
        onSelect={value => saveSettings({ theme: value })}
        isOpen={editedSetting === 'theme'}
        onClose={closeEditor}
      />
      {editedSetting === 'dropMl' && (
        <DropVolumeDialog
          dropMl={dropMl}
          onSave={value => saveSettings({ dropMl: value })}
          onClose={closeEditor}
        />
      )}
    </Section>
  );
}

import { useTranslation } from 'react-i18next';

import SettingsSection from './SettingsSection';
import ListRow from '../../components/ListRow';
import { chooseAction } from '../../stores/overlays';
import { usePreferences } from '../../stores/preferences';

export default function DisplaySection() {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.displaySection')}>
      <ChoiceRow name="theme" icon="theme-light-dark" values={['system', 'light', 'dark']} />
      <ChoiceRow name="language" icon="translate" values={['system', 'pt-BR', 'en']} />
    </SettingsSection>
  );
}

function ChoiceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const currentValue = usePreferences((preferences) => preferences[name]);
  const title = t(`settings.${name}.title`);

  async function chooseValue() {
    const actions = values.map((value) => ({
      value,
      icon: value === currentValue ? 'radiobox-marked' : 'radiobox-blank',
      label: t(`settings.${name}.${value}`),
    }));
    const chosenValue = await chooseAction({ title, actions });
    if (chosenValue) usePreferences.setState({ [name]: chosenValue });
  }

  return (
    <ListRow
      isTall
      icon={icon}
      title={title}
      subtitle={t(`settings.${name}.${currentValue}`)}
      onPress={chooseValue}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ChoiceTile from '../../components/ChoiceTile';
import Field from '../../components/form/Field';
import Grid from '../../components/Grid';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import { usePreferences } from '../../stores/preferences';
import { spacing } from '../../theme';

const ICONS_BY_THEME = {
  system: 'cellphone-cog',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};
const ICONS_BY_LANGUAGE = { system: 'cellphone-cog', 'pt-BR': 'translate', en: 'translate' };

export default function DisplaySection() {
  const { t } = useTranslation();
  return (
    <Stack style={styles.section}>
      <SectionHeading title={t('settings.displaySection')} />
      <PreferenceTiles name="theme" iconsByValue={ICONS_BY_THEME} />
      <PreferenceTiles name="language" iconsByValue={ICONS_BY_LANGUAGE} />
    </Stack>
  );
}

function PreferenceTiles({ name, iconsByValue }) {
  const { t } = useTranslation();
  const currentValue = usePreferences((preferences) => preferences[name]);
  const label = t(`settings.${name}.title`);
  return (
    <Field label={label}>
      <Grid role="radiogroup" aria-label={label} columnCount={3}>
        {Object.entries(iconsByValue).map(([value, icon]) => (
          <ChoiceTile
            key={value}
            icon={icon}
            label={t(`settings.${name}.${value}`)}
            isSelected={value === currentValue}
            onPress={() => usePreferences.setState({ [name]: value })}
          />
        ))}
      </Grid>
    </Field>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });

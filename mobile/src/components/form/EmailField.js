import { useTranslation } from 'react-i18next';

import TextField from './TextField';

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...props}
    />
  );
}

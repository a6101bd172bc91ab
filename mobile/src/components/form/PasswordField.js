import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../IconButton';
import TextField from './TextField';

/** `isNew` lets the password manager suggest a password instead of filling one. */
export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={256}
      trailingButton={
        <IconButton
          isPlain
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

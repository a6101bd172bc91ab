import { useTranslation } from 'react-i18next';

import Input from './form/Input';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchInput({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      maxLength={80}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      prefix={<Icon name="magnify" tone="neutral" />}
      trailingButton={
        value ? (
          <IconButton isPlain icon="close" label={t('common.clear')} onPress={() => onChange('')} />
        ) : null
      }
      onChangeText={onChange}
      {...props}
    />
  );
}

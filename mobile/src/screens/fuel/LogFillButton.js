import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';

export default function LogFillButton({ bikeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="gas-station"
      label={t('fuel.log')}
      onPress={() => navigation.navigate('FuelForm', { bikeId })}
    />
  );
}

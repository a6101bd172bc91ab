import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

function listSteps({ weeklyHours, services }) {
  return [
    {
      name: 'hours',
      icon: 'clock-outline',
      routeName: 'PartnerHoursForm',
      isDone: weeklyHours.length > 0,
    },
    {
      name: 'service',
      icon: 'wrench-outline',
      routeName: 'PartnerServiceForm',
      isDone: services.length > 0,
    },
  ];
}

export function isSetupComplete(partner) {
  return listSteps(partner).every((step) => step.isDone);
}

/** What the owner must do before riders can book. */
export default function SetupChecklist({ partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isSelected>
      <Text variant="heading" role="heading">
        {t('partnerSettings.setup.title')}
      </Text>
      {listSteps(partner).map(({ name, icon, routeName, isDone }) => (
        <ListRow
          key={name}
          icon={isDone ? 'check' : icon}
          tone={isDone ? 'success' : 'accent'}
          title={t(`partnerSettings.setup.${name}`)}
          subtitle={t(isDone ? 'partnerSettings.setup.done' : 'partnerSettings.setup.missing')}
          onPress={isDone ? undefined : () => navigation.navigate(routeName)}
        />
      ))}
    </Card>
  );
}

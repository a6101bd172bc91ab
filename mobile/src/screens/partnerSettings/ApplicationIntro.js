import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BikeHero from '../../components/BikeHero';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';

const ADVANTAGE_ICONS = {
  map: 'map-marker-radius-outline',
  queue: 'calendar-check-outline',
  payment: 'cash-multiple',
};

export default function ApplicationIntro() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('partnerSettings.application.title')}
      footer={
        <Button
          label={t('partnerSettings.application.start')}
          onPress={() => navigation.navigate('PartnerApplicationForm')}
        />
      }
    >
      <DarkCard hasGradient>
        <BikeHero width="68%" />
        <Text variant="subtitle">{t('partnerSettings.application.headline')}</Text>
      </DarkCard>
      <Card>
        {Object.entries(ADVANTAGE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`partnerSettings.application.advantages.${name}.title`)}
            subtitle={t(`partnerSettings.application.advantages.${name}.message`)}
          />
        ))}
      </Card>
      <Text isCentered variant="caption" tone="neutral">
        {t('partnerSettings.application.staffHint')}
      </Text>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import OwnPartnerLoader from './OwnPartnerLoader';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import ServiceList from '../partners/ServiceList';

export default function ServicesScreen(props) {
  const { t } = useTranslation();
  return (
    <OwnPartnerLoader title={t('partnerSettings.services.title')} Content={Services} {...props} />
  );
}

function Services({ partner, title, navigation }) {
  const { t } = useTranslation();
  const openForm = (serviceId) => navigation.navigate('PartnerServiceForm', { serviceId });
  return (
    <Screen
      title={title}
      subtitle={partner.name}
      footer={
        <Button icon="plus" label={t('partnerSettings.services.add')} onPress={() => openForm()} />
      }
    >
      {partner.services.length > 0 ? (
        <>
          <ServiceList partner={partner} onPress={openForm} />
          <Text isCentered variant="caption" tone="neutral">
            {t('partnerSettings.services.listHint')}
          </Text>
        </>
      ) : (
        <EmptyState
          icon="wrench-outline"
          title={t('partnerSettings.services.none')}
          message={t('partnerSettings.services.emptyMessage')}
        />
      )}
    </Screen>
  );
}

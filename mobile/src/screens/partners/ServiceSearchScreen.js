import { useTranslation } from 'react-i18next';

import NoPartners from './NoPartners';
import { OriginBanner, OriginButton } from './OriginPicker';
import PartnerCard from './PartnerCard';
import usePartnerSearch from './usePartnerSearch';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatMoney } from '../../utils/numbers';

/** The partners that offer `maintenanceType`. A tap opens the booking form, already filled in. */
export default function ServiceSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bikeId, maintenanceType } = route.params;
  const search = usePartnerSearch({ maintenanceType });

  function renderPartner({ item: partner }) {
    const service = findCheapestService(partner.services);
    const params = { partnerId: partner.id, serviceId: service.id, bikeId, maintenanceType };
    return (
      <PartnerCard
        partner={partner}
        summary={service.name}
        trailing={<Text variant="bodyStrong">{formatMoney(service.priceBRL)}</Text>}
        onPress={() => navigation.navigate('BookingForm', params)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      title={t('partners.bookType', { type: t(`maintenance.types.${maintenanceType}`) })}
      subtitle={search.originLabel}
      actions={<OriginButton search={search} />}
    >
      <QueryList
        query={search.query}
        skeletonHeights={[112, 112, 112]}
        header={search.fallbackCause && <OriginBanner search={search} />}
        empty={<NoPartners search={search} title={t('partners.noOfferTitle')} />}
        renderItem={renderPartner}
      />
    </Screen>
  );
}

function findCheapestService(services) {
  return [...services].sort((first, second) => first.priceBRL - second.priceBRL)[0];
}

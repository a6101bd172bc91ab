import { useTranslation } from 'react-i18next';

import PartnerDecisionButtons from './PartnerDecisionButtons';
import { useModeratedPartner } from '../../api/operator';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import { formatAlphanumericCnpj, formatRating, PARTNER_STATUS_TONES } from '../../utils/partners';
import LocationCard from '../partners/LocationCard';

const DECIDABLE_STATUSES = ['pending', 'approved', 'suspended'];

export default function OperatorPartnerScreen({ route }) {
  const { t } = useTranslation();
  const query = useModeratedPartner(route.params.partnerId);
  return (
    <RecordLoader query={query} title={t('partners.partner')}>
      {(partner) => (
        <Screen
          title={partner.name}
          subtitle={`${t(`partners.categories.${partner.category}`)} · ${formatRating(partner)}`}
          onRefresh={query.refetch}
          actions={
            <Badge
              tone={PARTNER_STATUS_TONES[partner.status]}
              label={t(`partners.statuses.${partner.status}`)}
            />
          }
          footer={
            DECIDABLE_STATUSES.includes(partner.status) && (
              <PartnerDecisionButtons partner={partner} />
            )
          }
        >
          {Boolean(partner.statusReason) && (
            <Banner tone="danger" title={t('operator.reason')} message={partner.statusReason} />
          )}
          {partner.sameCnpjCount > 0 && (
            <Banner message={t('operator.sameCnpj', { count: partner.sameCnpjCount })} />
          )}
          {partner.owner && (
            <Card>
              <ListRow
                icon="card-account-details-outline"
                title={formatAlphanumericCnpj(partner.cnpj)}
                subtitle="CNPJ"
              />
              <Divider />
              <ListRow
                icon="account-outline"
                title={partner.owner.name}
                subtitle={partner.owner.contact}
              />
            </Card>
          )}
          <LocationCard partner={partner} />
        </Screen>
      )}
    </RecordLoader>
  );
}

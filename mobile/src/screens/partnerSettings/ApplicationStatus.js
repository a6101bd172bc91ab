import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import LeaveStaffButton from './LeaveStaffButton';
import SetupChecklist, { isSetupComplete } from './SetupChecklist';
import { useWithdrawApplication } from '../../api/partnerSettings';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { confirmAction } from '../../stores/overlays';
import {
  CATEGORY_ICONS,
  formatAlphanumericCnpj,
  formatBusinessPhone,
  formatPartnerCity,
  PARTNER_STATUS_TONES,
} from '../../utils/partners';

const MAIN_ACTIONS = {
  pending: { routeName: 'PartnerApplicationForm', variant: 'outline' },
  rejected: { routeName: 'PartnerApplicationForm' },
  approved: { routeName: 'PartnerConsole' },
};

export default function ApplicationStatus({ partner, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isOwner } = partner;
  const mainAction = MAIN_ACTIONS[status];
  const textKey = `partnerSettings.status.${status}`;

  return (
    <Screen
      title={t('partnerSettings.application.title')}
      onRefresh={onRefresh}
      footer={
        mainAction && (
          <Button
            variant={mainAction.variant}
            label={t(`${textKey}.action`)}
            onPress={() => navigation.navigate(mainAction.routeName)}
          />
        )
      }
    >
      <DarkCard hasGradient={status === 'approved'}>
        <Row>
          <Badge tone={PARTNER_STATUS_TONES[status]} label={t(`partners.statuses.${status}`)} />
        </Row>
        <Text variant="title">{t(`${textKey}.title`)}</Text>
        <Text tone="neutral">{t(`${textKey}.message`)}</Text>
      </DarkCard>
      {Boolean(partner.statusReason) && (
        <Banner tone="danger" title={t('operator.reason')} message={partner.statusReason} />
      )}
      {status === 'approved' && isOwner && !isSetupComplete(partner) && (
        <SetupChecklist partner={partner} />
      )}
      <Card>
        <ListRow
          icon={CATEGORY_ICONS[partner.category]}
          title={partner.name}
          subtitle={`CNPJ ${formatAlphanumericCnpj(partner.cnpj)}`}
        />
        <ListRow
          icon="map-marker-outline"
          title={partner.address}
          subtitle={formatPartnerCity(partner)}
        />
        <ListRow icon="phone-outline" title={formatBusinessPhone(partner.phone)} />
      </Card>
      {['pending', 'rejected'].includes(status) && <WithdrawButton />}
      {!isOwner && <LeaveStaffButton partner={partner} />}
    </Screen>
  );
}

function WithdrawButton() {
  const { t } = useTranslation();
  const withdrawApplication = useWithdrawApplication();
  const label = t('partnerSettings.application.withdraw');
  const withdraw = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('partnerSettings.application.withdrawTitle'),
      message: t('partnerSettings.application.withdrawMessage'),
      confirmLabel: t('partnerSettings.application.confirmWithdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawApplication.mutateAsync();
  });
  return (
    <Button
      variant="link"
      label={label}
      isLoading={withdrawApplication.isPending}
      onPress={withdraw.run}
    />
  );
}

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import LeaveStaffButton from './LeaveStaffButton';
import OwnPartnerLoader from './OwnPartnerLoader';
import SetupChecklist, { isSetupComplete } from './SetupChecklist';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';

export default function PartnerSettingsScreen(props) {
  const { t } = useTranslation();
  return <OwnPartnerLoader title={t('partnerSettings.title')} Content={SettingsMenu} {...props} />;
}

function SettingsMenu({ partner, title, navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={title} subtitle={partner.name}>
      {partner.isOwner && !isSetupComplete(partner) && <SetupChecklist partner={partner} />}
      {partner.isOwner ? (
        <Card>
          {listEditors(partner, t).map(({ name, icon, routeName, summary }, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <ListRow
                icon={icon}
                title={t(`partnerSettings.${name}.title`)}
                subtitle={summary}
                onPress={() => navigation.navigate(routeName)}
              />
            </Fragment>
          ))}
        </Card>
      ) : (
        <Banner tone="neutral" icon="lock-outline" message={t('partnerSettings.ownerOnly')} />
      )}
      <Button
        variant="outline"
        icon="eye-outline"
        label={t('partnerSettings.preview')}
        onPress={() => navigation.navigate('PartnerDetail', { partnerId: partner.id })}
      />
      {!partner.isOwner && <LeaveStaffButton partner={partner} />}
    </Screen>
  );
}

function listEditors(partner, t) {
  const describeCount = (name, count) =>
    count > 0 ? t(`partnerSettings.${name}.count`, { count }) : t(`partnerSettings.${name}.none`);
  const openDayCount = new Set(partner.weeklyHours.map((period) => period.weekday)).size;
  return [
    {
      name: 'profile',
      icon: 'storefront-outline',
      routeName: 'PartnerProfileForm',
      summary: partner.address,
    },
    {
      name: 'photos',
      icon: 'image-multiple-outline',
      routeName: 'PartnerPhotosForm',
      summary: describeCount('photos', partner.photos.length),
    },
    {
      name: 'services',
      icon: 'wrench-outline',
      routeName: 'PartnerServices',
      summary: describeCount('services', partner.services.length),
    },
    {
      name: 'hours',
      icon: 'clock-outline',
      routeName: 'PartnerHoursForm',
      summary: describeCount('hours', openDayCount),
    },
    {
      name: 'closures',
      icon: 'calendar-remove-outline',
      routeName: 'PartnerClosures',
      summary: describeCount('closures', partner.closures.length),
    },
    {
      name: 'benefit',
      icon: 'crown-outline',
      routeName: 'PartnerBenefitForm',
      summary: partner.benefitText || t('partnerSettings.benefit.none'),
    },
    {
      name: 'staff',
      icon: 'account-group-outline',
      routeName: 'PartnerStaff',
      summary: t('partnerSettings.staff.summary'),
    },
  ];
}

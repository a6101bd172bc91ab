import { useTranslation } from 'react-i18next';

import DisplaySection from './DisplaySection';
import NotificationSection from './NotificationSection';
import ProfileCard from './ProfileCard';
import SettingsSection from './SettingsSection';
import SignInSection from './SignInSection';
import { useProfile } from '../../api/accounts';
import { signOut } from '../../api/auth';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useSignOutCleanup from '../../offline/useSignOutCleanup';
import useOpenLegalPage from '../auth/useOpenLegalPage';

const ICONS_BY_ROUTE = {
  Subscription: 'crown-outline',
  Sync: 'cloud-sync-outline',
  BlockedUsers: 'account-cancel-outline',
  PartnerApplication: 'storefront-outline',
};
const ICONS_BY_LEGAL_PAGE = { privacy: 'shield-lock-outline', terms: 'file-document-outline' };

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const openLegalPage = useOpenLegalPage();
  const { confirmSignOut, clearUserData } = useSignOutCleanup();
  const signOutAction = useAction(async () => {
    if (!(await confirmSignOut())) return;
    await clearUserData();
    signOut();
  });

  return (
    <Screen title={t('settings.title')} onRefresh={profileQuery.refetch}>
      <QueryView query={profileQuery} skeletonHeights={[92, 220, 220]}>
        {(profile) => (
          <>
            <ProfileCard profile={profile} />
            <SignInSection profile={profile} />
            <NotificationSection profile={profile} />
          </>
        )}
      </QueryView>
      <DisplaySection />
      <SettingsSection title={t('settings.appSection')}>
        {Object.entries(ICONS_BY_ROUTE).map(([route, icon]) => (
          <ListRow
            key={route}
            isTall
            icon={icon}
            title={t(`settings.routes.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </SettingsSection>
      <SettingsSection title={t('settings.privacySection')}>
        {Object.entries(ICONS_BY_LEGAL_PAGE).map(([page, icon]) => (
          <ListRow
            key={page}
            isTall
            role="link"
            icon={icon}
            title={t(`auth.legalPages.${page}`)}
            trailing={<Icon name="open-in-new" tone="neutral" size={20} />}
            onPress={() => openLegalPage(page)}
          />
        ))}
        <ListRow
          isTall
          icon="tray-arrow-down"
          title={t('settings.export.title')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          isTall
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
      <Button
        variant="outline"
        icon="logout"
        label={t('settings.signOut')}
        isDisabled={signOutAction.isRunning}
        onPress={signOutAction.run}
      />
    </Screen>
  );
}

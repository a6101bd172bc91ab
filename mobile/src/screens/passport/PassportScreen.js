import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import AchievementsPreview from './AchievementsPreview';
import LevelCard from './LevelCard';
import PassportLinks from './PassportLinks';
import RewardsPreview from './RewardsPreview';
import { useProfile } from '../../api/accounts';
import { refreshPassport, usePassport } from '../../api/passport';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';

export default function PassportScreen({ navigation }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const profile = useProfile();
  const passportQuery = usePassport();

  return (
    <Screen
      isTab
      title={t('passport.title')}
      subtitle={profile.data?.name}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('passport.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={() => refreshPassport(queryClient)}
    >
      <QueryView query={passportQuery} skeletonHeights={[170, 120, 200]}>
        {(passport) => (
          <>
            <LevelCard passport={passport} />
            <AchievementsPreview achievements={passport.achievements} />
            <RewardsPreview passport={passport} />
            <PassportLinks isSubscriber={passport.isSubscriber} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useProfile, useUpdateProfile } from '../../api/accounts';
import Banner from '../../components/Banner';
import FormScreen from '../../components/form/FormScreen';
import RecordLoader from '../../components/RecordLoader';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { profileSchema } from '../auth/authSchemas';
import ProfileFields from '../auth/ProfileFields';

export default function ProfileFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader query={useProfile()} title={t('settings.editProfile')}>
      {(profile) => <ProfileForm profile={profile} />}
    </RecordLoader>
  );
}

function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const update = useUpdateProfile();
  const form = useZodForm(profileSchema, {
    name: profile.name,
    city: { code: profile.cityCode, name: profile.city, state: profile.state },
  });

  async function saveProfile({ name, city }) {
    await update.mutateAsync({ name, cityCode: city.code });
    // The name and the city also appear in the passport, posts, reviews and searches.
    queryClient.invalidateQueries();
    showToast(t('settings.profileSaved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.editProfile')} form={form} onSubmit={saveProfile}>
      <ProfileFields />
      <Banner tone="neutral" icon="eye-outline" message={t('settings.profileVisibility')} />
    </FormScreen>
  );
}

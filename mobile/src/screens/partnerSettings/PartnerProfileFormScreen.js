import { useTranslation } from 'react-i18next';

import OwnPartnerLoader from './OwnPartnerLoader';
import PartnerUpdateForm from './PartnerUpdateForm';
import ProfileFields from './ProfileFields';
import { buildProfileValues, profileSchema } from './profileFormValues';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';

export default function PartnerProfileFormScreen() {
  const { t } = useTranslation();
  return <OwnPartnerLoader title={t('partnerSettings.profile.title')} Content={ProfileForm} />;
}

function ProfileForm({ partner, title }) {
  const { t } = useTranslation();
  const form = useZodForm(profileSchema, buildProfileValues(partner));
  return (
    <PartnerUpdateForm partner={partner} title={title} form={form}>
      <ProfileFields fieldAfterName="description">
        <TextField
          multiline
          name="description"
          label={t('partnerSettings.profile.description')}
          placeholder={t('partnerSettings.profile.descriptionPlaceholder')}
          maxLength={500}
        />
      </ProfileFields>
    </PartnerUpdateForm>
  );
}

import { useTranslation } from 'react-i18next';

import ClubForm from './ClubForm';
import { useClub, useUpdateClub } from '../../api/clubs';
import RecordLoader from '../../components/RecordLoader';
import { showToast } from '../../stores/overlays';

/** Params: `clubId`. */
export default function ClubEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const updateClub = useUpdateClub(clubId);

  async function submitClub(values) {
    await updateClub.mutateAsync(values);
    showToast(t('clubs.form.saved'));
    navigation.goBack();
  }

  return (
    <RecordLoader query={useClub(clubId)} title={t('clubs.form.edit')}>
      {(club) => <ClubForm title={t('clubs.form.edit')} club={club} onSubmit={submitClub} />}
    </RecordLoader>
  );
}

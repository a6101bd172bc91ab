import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRejectClub } from '../../api/moderation';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { requiredText } from '../../utils/fieldSchemas';

const rejectionSchema = z.object({ reason: requiredText });

/** Params: `clubId` and `clubName`. */
export default function ClubRejectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clubId, clubName } = route.params;
  const form = useZodForm(rejectionSchema, { reason: '' });
  const rejectClub = useRejectClub(clubId);

  async function submitRejection(values) {
    await rejectClub.mutateAsync(values);
    showToast(t('moderation.requests.rejected'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('moderation.requests.reject')}
      subtitle={clubName}
      form={form}
      submitLabel={t('moderation.requests.reject')}
      submitVariant="danger"
      onSubmit={submitRejection}
    >
      <TextField
        autoFocus
        multiline
        name="reason"
        label={t('moderation.requests.reason')}
        hint={t('moderation.requests.reasonHint')}
        maxLength={300}
      />
    </FormScreen>
  );
}

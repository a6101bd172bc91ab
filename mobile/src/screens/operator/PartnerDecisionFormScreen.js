import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDecidePartner } from '../../api/operator';
import Banner from '../../components/Banner';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { requiredText } from '../../utils/fieldSchemas';

const reasonSchema = z.object({ reason: requiredText });

/** Takes the reason for `status`, which is "rejected" or "suspended". */
export default function PartnerDecisionFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { partnerId, name, status } = route.params;
  const form = useZodForm(reasonSchema, { reason: '' });
  const decidePartner = useDecidePartner(partnerId);
  const textKey = `operator.decisions.${status}`;

  async function saveDecision({ reason }) {
    await decidePartner.mutateAsync({ status, reason });
    showToast(t(`${textKey}.done`));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(`${textKey}.title`)}
      subtitle={name}
      submitLabel={t(`${textKey}.title`)}
      submitVariant="danger"
      onSubmit={saveDecision}
    >
      <Banner message={t(`${textKey}.consequence`)} />
      <TextField
        autoFocus
        multiline
        name="reason"
        label={t('operator.reason')}
        hint={t('operator.reasonHint')}
        maxLength={300}
      />
    </FormScreen>
  );
}

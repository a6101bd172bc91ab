import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import OwnPartnerLoader from './OwnPartnerLoader';
import PartnerUpdateForm from './PartnerUpdateForm';
import Banner from '../../components/Banner';
import DateField from '../../components/form/DateField';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import { getToday } from '../../utils/dates';
import { allowBlank, dateField } from '../../utils/fieldSchemas';

const closureSchema = z
  .object({
    startDate: dateField.refine((date) => date >= getToday(), 'partnerSettings.invalid.pastDate'),
    endDate: allowBlank(dateField),
    reason: z.string().trim(),
  })
  .transform((closure) => ({ ...closure, endDate: closure.endDate ?? closure.startDate }))
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: 'partnerSettings.invalid.dateOrder',
  });

export default function ClosureFormScreen() {
  const { t } = useTranslation();
  return <OwnPartnerLoader title={t('partnerSettings.closures.new')} Content={ClosureForm} />;
}

function ClosureForm({ partner, title }) {
  const { t } = useTranslation();
  const form = useZodForm(closureSchema, { startDate: '', endDate: '', reason: '' });
  return (
    <PartnerUpdateForm
      partner={partner}
      title={title}
      form={form}
      buildUpdate={(closure) => ({ closures: [...partner.closures, closure] })}
    >
      <DateField
        allowsFuture
        name="startDate"
        label={t('partnerSettings.closures.startDate')}
        nextField="endDate"
      />
      <DateField
        allowsFuture
        name="endDate"
        label={t('partnerSettings.closures.endDate')}
        hint={t('partnerSettings.closures.endDateHint')}
        nextField="reason"
      />
      <TextField
        name="reason"
        label={t('partnerSettings.closures.reason')}
        placeholder={t('partnerSettings.closures.reasonPlaceholder')}
        maxLength={60}
      />
      <Banner icon="information-outline" message={t('partnerSettings.closures.bookingsStand')} />
    </PartnerUpdateForm>
  );
}

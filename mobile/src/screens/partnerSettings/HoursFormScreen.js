import { useTranslation } from 'react-i18next';

import DayHoursCard from './DayHoursCard';
import { buildHoursValues, hoursSchema } from './hoursFormValues';
import OwnPartnerLoader from './OwnPartnerLoader';
import PartnerUpdateForm from './PartnerUpdateForm';
import TextField from '../../components/form/TextField';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useZodForm from '../../hooks/useZodForm';
import { WEEKDAYS } from '../../utils/openingHours';

export default function HoursFormScreen() {
  const { t } = useTranslation();
  return <OwnPartnerLoader title={t('partnerSettings.hours.title')} Content={HoursForm} />;
}

function HoursForm({ partner, title }) {
  const { t } = useTranslation();
  const form = useZodForm(hoursSchema, buildHoursValues(partner));
  return (
    <PartnerUpdateForm partner={partner} title={title} form={form}>
      <Stack>
        <Text variant="caption" tone="neutral">
          {t('partnerSettings.hours.hint', { city: partner.city })}
        </Text>
        {WEEKDAYS.map((weekday) => (
          <DayHoursCard key={weekday} weekday={weekday} />
        ))}
      </Stack>
      <TextField
        name="bayCount"
        label={t('partnerSettings.hours.bayCount')}
        hint={t('partnerSettings.hours.bayCountHint')}
        inputMode="numeric"
        maxLength={2}
      />
    </PartnerUpdateForm>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import OwnPartnerLoader from './OwnPartnerLoader';
import PartnerUpdateForm from './PartnerUpdateForm';
import Field from '../../components/form/Field';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import BenefitCard from '../partners/BenefitCard';

const benefitSchema = z.object({ benefitText: z.string().trim() });

export default function BenefitFormScreen() {
  const { t } = useTranslation();
  return <OwnPartnerLoader title={t('partnerSettings.benefit.title')} Content={BenefitForm} />;
}

function BenefitForm({ partner, title }) {
  const { t } = useTranslation();
  const form = useZodForm(benefitSchema, { benefitText: partner.benefitText });
  const benefitText = useWatch({ control: form.control, name: 'benefitText' }).trim();
  return (
    <PartnerUpdateForm partner={partner} title={title} form={form}>
      <TextField
        multiline
        name="benefitText"
        label={t('partnerSettings.benefit.label')}
        placeholder={t('partnerSettings.benefit.placeholder')}
        hint={t('partnerSettings.benefit.hint')}
        maxLength={200}
      />
      {Boolean(benefitText) && (
        <Field label={t('partnerSettings.benefit.preview')}>
          <BenefitCard benefitText={benefitText} />
        </Field>
      )}
    </PartnerUpdateForm>
  );
}

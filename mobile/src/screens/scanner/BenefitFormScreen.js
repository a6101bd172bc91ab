import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import ScannedBookings from './ScannedBookings';
import ScannedRiderCard from './ScannedRiderCard';
import { applyBenefit } from '../../api/scans';
import Card from '../../components/Card';
import FormScreen from '../../components/form/FormScreen';
import MoneyField from '../../components/form/MoneyField';
import ListRow from '../../components/ListRow';
import Stack from '../../components/Stack';
import useAdapters from '../../hooks/useAdapters';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { allowBlank, moneyField } from '../../utils/fieldSchemas';

const schema = z.object({ discountBRL: allowBlank(moneyField) });

/** The scan result while the benefit is available. */
export default function BenefitFormScreen({ scan, bookings, onApplied }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const form = useZodForm(schema, { discountBRL: '' });

  async function submitBenefit({ discountBRL }) {
    onApplied(await applyBenefit({ scanToken: scan.scanToken, discountBRL }));
    haptics.playSuccess();
    showToast(t('identity.benefit.applied'));
  }

  return (
    <FormScreen
      form={form}
      title={t('identity.result.title')}
      submitLabel={t('identity.benefit.apply')}
      onSubmit={submitBenefit}
    >
      <Stack>
        <ScannedRiderCard scan={scan} />
        <Card isSelected>
          <ListRow
            icon="crown-outline"
            title={t('identity.benefit.available')}
            subtitle={scan.benefitText}
          />
          <MoneyField
            name="discountBRL"
            label={t('identity.benefit.discount')}
            hint={t('identity.benefit.discountHint')}
          />
        </Card>
        <ScannedBookings bookings={bookings} />
      </Stack>
    </FormScreen>
  );
}

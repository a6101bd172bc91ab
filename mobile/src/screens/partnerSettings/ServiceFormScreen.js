import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bikeCountField } from './hoursFormValues';
import OwnPartnerLoader from './OwnPartnerLoader';
import useFinishEditing from './useFinishEditing';
import { useRemoveService, useSaveService } from '../../api/partnerSettings';
import FormScreen from '../../components/form/FormScreen';
import MaintenanceTypesField from '../../components/form/MaintenanceTypesField';
import MoneyField from '../../components/form/MoneyField';
import TextField from '../../components/form/TextField';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { confirmAction } from '../../stores/overlays';
import { createIntegerField, moneyField, requiredText } from '../../utils/fieldSchemas';
import { formatNumber } from '../../utils/numbers';

const serviceSchema = z.object({
  name: requiredText,
  priceBRL: moneyField,
  durationMin: createIntegerField(5, 720, 'partnerSettings.invalid.duration'),
  capacity: bikeCountField,
  maintenanceTypes: z.array(z.string()),
});

function buildServiceValues(service) {
  return {
    name: service?.name ?? '',
    priceBRL: service ? formatNumber(service.priceBRL, 2) : '',
    durationMin: String(service?.durationMin ?? 60),
    capacity: String(service?.capacity ?? 1),
    maintenanceTypes: service?.maintenanceTypes ?? [],
  };
}

export default function ServiceFormScreen({ route }) {
  const { t } = useTranslation();
  const serviceId = route.params?.serviceId;
  const title = t(serviceId ? 'partnerSettings.services.edit' : 'partnerSettings.services.new');
  return <OwnPartnerLoader title={title} Content={ServiceForm} serviceId={serviceId} />;
}

function ServiceForm({ partner, title, serviceId }) {
  const { t } = useTranslation();
  // Kept in state because a removal takes the service out of partner while the form closes.
  const [service] = useState(() => partner.services.find(({ id }) => id === serviceId));
  const newServiceId = useRecordId();
  const form = useZodForm(serviceSchema, buildServiceValues(service));
  const saveService = useSaveService(service?.id ?? newServiceId);
  const removeService = useRemoveService(serviceId);
  const finishEditing = useFinishEditing();

  async function saveValues(values) {
    await saveService.mutateAsync(values);
    finishEditing();
  }

  const remove = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('partnerSettings.services.removeTitle', { name: service.name }),
      message: t('partnerSettings.services.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await removeService.mutateAsync();
  });

  // Closes after the render that turns confirmsDiscard off, so that edits raise no question.
  const isRemoved = removeService.isSuccess;
  const finishRemoval = useEffectEvent(() => finishEditing(t('partnerSettings.services.removed')));
  useEffect(() => {
    if (isRemoved) finishRemoval();
  }, [isRemoved]);

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={partner.name}
      confirmsDiscard={!isRemoved}
      onSubmit={saveValues}
      actions={
        service && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('partnerSettings.services.remove')}
            onPress={remove.run}
          />
        )
      }
    >
      <TextField
        name="name"
        label={t('partnerSettings.services.name')}
        placeholder={t('partnerSettings.services.namePlaceholder')}
        nextField="priceBRL"
      />
      <Row wraps align="flex-start">
        <MoneyField
          grows
          name="priceBRL"
          label={t('partnerSettings.services.price')}
          nextField="durationMin"
        />
        <TextField
          grows
          selectTextOnFocus
          name="durationMin"
          label={t('partnerSettings.services.duration')}
          inputMode="numeric"
          maxLength={3}
          suffix="min"
          nextField="capacity"
        />
      </Row>
      <TextField
        selectTextOnFocus
        name="capacity"
        label={t('partnerSettings.services.capacity')}
        hint={t('partnerSettings.services.capacityHint')}
        inputMode="numeric"
        maxLength={2}
      />
      <MaintenanceTypesField
        name="maintenanceTypes"
        label={t('partnerSettings.services.types')}
        hint={t('partnerSettings.services.typesHint')}
      />
    </FormScreen>
  );
}

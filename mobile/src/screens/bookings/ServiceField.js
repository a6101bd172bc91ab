import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Field from '../../components/form/Field';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { getServiceIcon } from '../../utils/bookings';
import { formatMoney } from '../../utils/numbers';
import { formatDuration } from '../../utils/slotTimes';

/** Bound to the form value `serviceId`. Collapses to the chosen service, to leave room for slots. */
export default function ServiceField({ services }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'serviceId' });
  const [isExpanded, setIsExpanded] = useState(false);
  const chosenService = services.find((service) => service.id === field.value);
  const canChange = services.length > 1;

  function selectService(service) {
    if (service.id !== field.value) setValue('slotStart', null);
    field.onChange(service.id);
    setIsExpanded(false);
  }

  return (
    <Field label={t('bookings.service')} error={fieldState.error}>
      {chosenService && !isExpanded ? (
        <Card onPress={canChange ? () => setIsExpanded(true) : undefined}>
          <ServiceRow
            service={chosenService}
            trailing={
              canChange && (
                <Text variant="bodyStrong" tone="accent">
                  {t('bookings.change')}
                </Text>
              )
            }
          />
        </Card>
      ) : (
        services.map((service) => (
          <Card
            key={service.id}
            role="radio"
            aria-checked={service === chosenService}
            isSelected={service === chosenService}
            onPress={() => selectService(service)}
          >
            <ServiceRow service={service} />
          </Card>
        ))
      )}
    </Field>
  );
}

function ServiceRow({ service, trailing }) {
  return (
    <ListRow
      icon={getServiceIcon(service)}
      title={service.name}
      subtitle={joinDetails(formatMoney(service.priceBRL), formatDuration(service.durationMin))}
      trailing={trailing}
    />
  );
}

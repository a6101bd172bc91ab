import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import SwitchRow from '../../components/SwitchRow';
import { showToast } from '../../stores/overlays';
import { formatWeekday, maskTime } from '../../utils/openingHours';

const MONDAY = 0;
const TUESDAY_TO_FRIDAY = [1, 2, 3, 4];

/** Edits `days[weekday]` of the hours form. */
export default function DayHoursCard({ weekday }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const day = useWatch({ name: `days.${weekday}` });

  function updateDay(targetWeekday, changes) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(`days.${targetWeekday}.${name}`, value, { shouldDirty: true });
    }
  }

  function copyToWorkingDays() {
    TUESDAY_TO_FRIDAY.forEach((otherWeekday) => updateDay(otherWeekday, day));
    showToast(t('partnerSettings.hours.copied'));
  }

  return (
    <Card>
      <SwitchRow
        title={formatWeekday(weekday)}
        subtitle={day.isOpen ? undefined : t('partners.closed')}
        value={day.isOpen}
        onChange={(isOpen) => updateDay(weekday, { isOpen })}
      />
      {day.isOpen && (
        <>
          <TimeRange weekday={weekday} names={['opens', 'closes']} />
          {day.hasBreak && <TimeRange weekday={weekday} names={['breakStarts', 'breakEnds']} />}
          <Row wraps gap="none" justify="space-between">
            <Button
              isCompact
              variant="link"
              icon={day.hasBreak ? 'minus' : 'plus'}
              label={t(`partnerSettings.hours.${day.hasBreak ? 'removeBreak' : 'addBreak'}`)}
              onPress={() => updateDay(weekday, { hasBreak: !day.hasBreak })}
            />
            {weekday === MONDAY && (
              <Button
                isCompact
                variant="link"
                icon="content-copy"
                label={t('partnerSettings.hours.copy')}
                onPress={copyToWorkingDays}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

function TimeRange({ weekday, names }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      {names.map((name) => {
        const label = t(`partnerSettings.hours.${name}`);
        return (
          <Stack key={name} grows>
            <TextField
              selectTextOnFocus
              name={`days.${weekday}.${name}`}
              label={label}
              aria-label={`${formatWeekday(weekday)}: ${label}`}
              inputMode="numeric"
              maxLength={5}
              mask={maskTime}
            />
          </Stack>
        );
      })}
    </Row>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Field from '../../components/form/Field';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';
import { showToast } from '../../stores/overlays';
import { radii } from '../../theme';

const CITY_SPAN_KM = 12;
const STREET_SPAN_KM = 0.8;

/** The form value `position` is `{ lat, lng, cityCode }`; it counts only for that city. */
export default function PositionField({ city }) {
  const { t } = useTranslation();
  const { location, maps } = useAdapters();
  const permission = usePermission('location');
  const { field, fieldState } = useController({ name: 'position' });
  const position = field.value?.cityCode === city.code ? field.value : null;
  const [focus, setFocus] = useState(
    position ? { ...position, spanKm: STREET_SPAN_KM } : { ...city, spanKm: CITY_SPAN_KM },
  );

  function setPosition({ lat, lng }) {
    field.onChange({ lat, lng, cityCode: city.code });
  }

  const locateDevice = useAction(async () => {
    if (!(await permission.request())) return;
    try {
      const point = await location.getPosition();
      setPosition(point);
      setFocus({ ...point, spanKm: STREET_SPAN_KM });
    } catch {
      showToast(t('partnerSettings.position.noFix'), 'warning');
    }
  });

  const unsetHint = maps.isAvailable ? 'tapMap' : 'noMap';
  const title = t('partnerSettings.position.label');
  return (
    <Field
      label={title}
      hint={t(`partnerSettings.position.${position ? 'isSet' : unsetHint}`)}
      error={fieldState.error}
    >
      <maps.MapView
        focus={focus}
        markers={position ? [{ ...position, id: 'position', title, isSelected: true }] : []}
        style={styles.map}
        onPress={setPosition}
      />
      <Button
        isCompact
        variant="outline"
        icon="crosshairs-gps"
        label={t('partnerSettings.position.useDevice')}
        isLoading={locateDevice.isRunning}
        onPress={locateDevice.run}
      />
      {!maps.isAvailable && (
        <Button
          variant="link"
          label={t('partnerSettings.position.useCentre')}
          onPress={() => setPosition(city)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: radii.card } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import useAdapters from '../../hooks/useAdapters';

const NEARBY_SPAN_KM = 60;
const BRAZIL = { lat: -14.5, lng: -53, spanKm: 4400 };

/** A full-screen map that calls onSelect with `{ lat, lng }`; mount it to open it. */
export default function PinPicker({ title, mapCentre, onSelect, onClose }) {
  const { t } = useTranslation();
  const { maps } = useAdapters();
  const [pin, setPin] = useState(null);
  const hasCentre = Number.isFinite(mapCentre?.lat);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen
          title={title}
          subtitle={t('trips.place.pinHint')}
          isScrollable={false}
          footer={
            <Button
              label={t('trips.place.confirmPin')}
              isDisabled={!pin}
              onPress={() => onSelect(pin)}
            />
          }
          onBack={onClose}
        >
          <maps.MapView
            focus={hasCentre ? { ...mapCentre, spanKm: NEARBY_SPAN_KM } : BRAZIL}
            markers={pin ? [{ ...pin, id: 'pin', title, isSelected: true }] : []}
            style={styles.map}
            onPress={setPin}
          />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });

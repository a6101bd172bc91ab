import { StyleSheet } from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import { radii } from '../../theme';
import { formatStars } from '../../utils/partners';

const FRAMED_PARTNER_COUNT = 3;
const SPAN_PER_RADIUS = 2.4;
const MIN_SPAN_KM = 1.5;

/** Frames the nearest few partners: fitting all of them would pile up the pins. */
function computeFocus(partners, userPosition) {
  const { lat, lng } = userPosition ?? partners[0];
  const radiusKm = partners[Math.min(FRAMED_PARTNER_COUNT, partners.length) - 1].distanceKm;
  return { lat, lng, spanKm: Math.max(radiusKm * SPAN_PER_RADIUS, MIN_SPAN_KM) };
}

/** The pins of `partners`, which is not empty and is sorted nearest first. */
export default function PartnerMap({ partners, selectedId, userPosition, onMarkerPress }) {
  const { MapView } = useAdapters().maps;
  const markers = partners.map((partner) => ({
    id: partner.id,
    lat: partner.lat,
    lng: partner.lng,
    label: formatStars(partner),
    title: partner.name,
    isSelected: partner.id === selectedId,
  }));
  return (
    <MapView
      markers={markers}
      focus={computeFocus(partners, userPosition)}
      userPosition={userPosition}
      style={styles.map}
      onMarkerPress={onMarkerPress}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 200, borderRadius: radii.card } });

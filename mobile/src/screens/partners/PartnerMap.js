import { StyleSheet } from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import { radii } from '../../theme';
import { formatStars } from '../../utils/partners';

/** The pins of `partners`, labelled with their ratings. Other props go to MapView. */
export default function PartnerMap({ partners, selectedId, ...props }) {
  const { MapView } = useAdapters().maps;
  const markers = partners.map((partner) => ({
    id: partner.id,
    lat: partner.lat,
    lng: partner.lng,
    label: formatStars(partner),
    title: partner.name,
    isSelected: partner.id === selectedId,
  }));
  return <MapView markers={markers} style={styles.map} {...props} />;
}

const styles = StyleSheet.create({ map: { height: 200, borderRadius: radii.card } });

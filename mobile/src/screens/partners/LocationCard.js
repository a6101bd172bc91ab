import { StyleSheet } from 'react-native';

import usePartnerContact from './usePartnerContact';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import useAdapters from '../../hooks/useAdapters';
import { radii } from '../../theme';
import { CATEGORY_ICONS, formatBusinessPhone, formatPartnerCity } from '../../utils/partners';

export default function LocationCard({ partner }) {
  const { MapView } = useAdapters().maps;
  const { callPartner, openDirections } = usePartnerContact(partner);
  const { id, lat, lng, name, category } = partner;
  const marker = { id, lat, lng, title: name, icon: CATEGORY_ICONS[category], isSelected: true };
  return (
    <Card>
      <MapView isStatic markers={[marker]} style={styles.map} />
      <ListRow
        icon="map-marker-outline"
        title={partner.address}
        subtitle={formatPartnerCity(partner)}
        onPress={openDirections}
      />
      {Boolean(partner.phone) && (
        <>
          <Divider />
          <ListRow
            icon="phone-outline"
            title={formatBusinessPhone(partner.phone)}
            onPress={callPartner}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 130, borderRadius: radii.input } });

import { StyleSheet } from 'react-native';

import BikePicture from '../../components/BikePicture';
import Plate from '../../components/Plate';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { radii } from '../../theme';

export default function BikeSummary({ bike, trailing }) {
  return (
    <Row>
      <BikePicture bike={bike} height={52} style={styles.picture} />
      <Stack grows gap="xs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {bike.model}
        </Text>
        {Boolean(bike.plate) && <Plate plate={bike.plate} />}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ picture: { width: 84, borderRadius: radii.input } });

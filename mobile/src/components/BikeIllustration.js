import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import scooter from '../art/scooterBike';
import street from '../art/streetBike';
import trail from '../art/trailBike';
import { BIKE_PAINTS } from '../theme/colors';

const ARTWORK = { street, scooter, trail };

export default memo(function BikeIllustration({ bodyStyle = 'street', colour, width = '100%' }) {
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <SvgXml
        xml={ARTWORK[bodyStyle]}
        color={BIKE_PAINTS[colour ?? 'orange']}
        width="100%"
        height="100%"
      />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { aspectRatio: 400 / 240 } });

import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';

/** A large faint icon in the corner of a DarkCard. Render it before the card's content. */
export default function Watermark({ icon }) {
  return (
    <View style={styles.watermark}>
      <Icon name={icon} size={168} />
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', top: -22, right: -26, opacity: 0.1, pointerEvents: 'none' },
});

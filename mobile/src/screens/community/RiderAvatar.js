import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { radii, useTheme } from '../../theme';
import { getInitials } from '../../utils/names';

const TONES = ['accent', 'success', 'warning', 'danger'];

/** The initials of `rider`, in a colour that is constant for that name. */
export default function RiderAvatar({ rider, size = 42 }) {
  const { tones } = useTheme();
  const nameHash = [...rider.name].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  const tone = TONES[nameHash % TONES.length];
  const circle = { width: size, height: size, backgroundColor: tones[tone].surface };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        variant="heading"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {getInitials(rider.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

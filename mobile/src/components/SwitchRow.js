import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import ListRow from './ListRow';

/** A ListRow that toggles. The whole row is the target, which suits gloves. */
export default function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={props.title}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.white },
}));

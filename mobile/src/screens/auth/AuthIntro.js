import { StyleSheet } from 'react-native';

import DarkCard from '../../components/DarkCard';
import Text from '../../components/Text';
import { spacing } from '../../theme';

export default function AuthIntro({ title, message }) {
  return (
    <DarkCard hasGradient style={styles.card}>
      <Text variant="subtitle">{title}</Text>
      <Text tone="neutral">{message}</Text>
    </DarkCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.xl } });

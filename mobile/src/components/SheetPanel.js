import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../theme';
import Stack from './Stack';
import Text from './Text';

/** A panel at the bottom of its parent, over a backdrop that closes it. */
export default function SheetPanel({ title, message, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={FadeInDown.duration(160)}
        style={styles.panel}
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Stack gap="xs">
            <Text variant="subtitle" role="heading">
              {title}
            </Text>
            {message && <Text tone="neutral">{message}</Text>}
          </Stack>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.darkCard,
    borderTopRightRadius: radii.darkCard,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
}));

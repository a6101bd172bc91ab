import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '../stores/overlays';
import { spacing } from '../theme';
import DarkCard from './DarkCard';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

export default function Toast({ toast }) {
  const insets = useSafeAreaInsets();
  const isSuccess = toast.tone === 'success';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, isSuccess ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isSuccess]);

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(160)}
      style={[styles.toast, { top: insets.top + spacing.xs }]}
    >
      <DarkCard>
        <Row>
          <Icon name={isSuccess ? 'check-circle' : 'alert-circle'} tone={toast.tone} />
          <Stack grows>
            <Text variant="bodyStrong">{toast.message}</Text>
          </Stack>
        </Row>
      </DarkCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
});

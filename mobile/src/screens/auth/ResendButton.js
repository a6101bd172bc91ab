import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { MIN_TOUCH_SIZE } from '../../theme';

/** Reads the clock on each tick, because timers pause while the user is in the SMS app. */
function useSecondsUntil(deadline) {
  const [now, setNow] = useState(Date.now);
  const seconds = Math.max(0, Math.ceil((deadline - now) / 1000));

  useEffect(() => {
    if (seconds === 0) return undefined;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [now, seconds]);

  return seconds;
}

/** Counts down to `resendAt`, then offers `onResend`. Remount it when `resendAt` changes. */
export default function ResendButton({ resendAt, onResend }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(resendAt);
  const { run, isRunning } = useAction(onResend);

  if (seconds > 0) {
    return (
      <Row gap="sm" justify="center" style={styles.countdown}>
        <Icon name="timer-outline" tone="neutral" size={18} />
        <Text tone="neutral" style={styles.label}>
          {t('auth.resendIn', { seconds })}
        </Text>
      </Row>
    );
  }
  return (
    <Button
      variant="link"
      icon="refresh"
      label={t('auth.resend')}
      isLoading={isRunning}
      onPress={run}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

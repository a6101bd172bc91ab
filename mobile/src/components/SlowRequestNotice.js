import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import useIsSlow from '../hooks/useIsSlow';
import { useTheme } from '../theme';
import Row from './Row';
import Text from './Text';

/** Mount it while a request runs. It appears only when the request is slow. */
export default function SlowRequestNotice({ hasSpinner }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useIsSlow()) return null;
  return (
    <Row gap="sm" justify="center" aria-live="polite">
      {hasSpinner && <ActivityIndicator aria-hidden color={colors.accent} />}
      <Text variant="caption" tone="neutral" style={styles.message}>
        {t('offline.slowRequest')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 1 } });

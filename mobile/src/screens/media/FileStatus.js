import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import { useTheme } from '../../theme';

/** Covers the viewer while a file downloads, or after the download has failed. */
export default function FileStatus({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      {hasFailed ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('media.downloadFailed')}
          message={t('errors.network')}
          action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });

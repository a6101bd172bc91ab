import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '../theme';
import EmptyState from './EmptyState';

/** Renders outside the navigator, so it cannot use Screen. */
export default function CrashNotice({ onReset }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="wrench-outline"
          title={t('offline.crashTitle')}
          message={t('offline.crashMessage')}
          action={{ variant: 'primary', label: t('offline.backToStart'), onPress: onReset }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));

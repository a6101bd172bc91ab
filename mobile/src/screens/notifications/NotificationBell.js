import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '../../api/notifications';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { createStyles, radii, spacing } from '../../theme';

const MAX_DISPLAYED_COUNT = 9;

export default function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('notifications.bellUnread', { count }) : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="tab" maxFontSizeMultiplier={1.1} style={styles.count}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  count: { color: colors.onAccent },
}));

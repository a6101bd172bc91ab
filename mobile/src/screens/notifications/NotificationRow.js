import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import formatAge from './formatAge';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { translateNotification } from '../../i18n/translateNotification';
import { createStyles, radii } from '../../theme';
import { joinDetails } from '../../utils/bikes';

const ICONS_BY_KIND_PREFIX = {
  booking: 'wrench-outline',
  club: 'account-group-outline',
  partner: 'storefront-outline',
};

export default function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, isRead, createdAt } = notification;
  const { title, body } = translateNotification(notification);
  const icon = ICONS_BY_KIND_PREFIX[kind.split('_')[0]] ?? 'bell-outline';
  const age = formatAge(createdAt);

  return (
    <Card
      aria-label={joinDetails(title, body, age, !isRead && t('notifications.unread'))}
      onPress={onPress}
    >
      <Row align="flex-start">
        <IconTile icon={icon} tone={isRead ? 'neutral' : 'accent'} />
        <Stack grows gap="xs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone={isRead ? 'neutral' : undefined}>
            {body}
          </Text>
          <Text variant={isRead ? 'caption' : 'captionStrong'} tone={isRead ? 'neutral' : 'accent'}>
            {age}
          </Text>
        </Stack>
        {!isRead && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChooseBadge } from '../../api/passport';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useAction from '../../hooks/useAction';
import { chooseAction } from '../../stores/overlays';
import { createStyles, radii, spacing } from '../../theme';

/** The club on the passport. A rider with several `clubs` taps it to choose another. */
export default function ClubBadge({ club, clubs }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const chooseBadge = useChooseBadge();
  const changeBadge = useAction(async () => {
    const clubId = await chooseAction({
      title: t('passport.chooseBadge'),
      message: t('passport.chooseBadgeHint'),
      actions: clubs.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: id === club.id ? 'shield-check' : 'shield-outline',
      })),
    });
    if (clubId) await chooseBadge.mutateAsync(clubId);
  });
  const content = (
    <>
      <Icon name="shield-star-outline" size={16} />
      <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
        {club.name}
      </Text>
    </>
  );

  if (clubs.length === 1) return <View style={styles.badge}>{content}</View>;
  return (
    <Touchable
      aria-label={t('passport.changeBadge', { name: club.name })}
      hitSlop={spacing.md}
      style={styles.badge}
      onPress={changeBadge.run}
    >
      {content}
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  name: { flexShrink: 1 },
}));

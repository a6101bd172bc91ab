import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import ClubLogo from '../clubs/ClubLogo';

export default function OwnClubs({ clubs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('clubs.home.ownClubs')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {clubs.map((club) => (
          <Card
            key={club.id}
            style={styles.card}
            onPress={() => navigation.navigate('ClubSpace', { clubId: club.id })}
          >
            <ClubLogo club={club} />
            <Stack gap="none" style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {club.name}
              </Text>
              <ClubCaption club={club} />
            </Stack>
          </Card>
        ))}
      </ScrollView>
    </>
  );
}

function ClubCaption({ club }) {
  const { t } = useTranslation();
  if (club.membership === 'pending') {
    return (
      <Text variant="captionStrong" tone="warning">
        {t('clubs.space.awaitingApproval')}
      </Text>
    );
  }
  if (club.pendingCount > 0) {
    return (
      <Text variant="captionStrong" tone="accent">
        {t('clubs.members.applicantCount', { count: club.pendingCount })}
      </Text>
    );
  }
  return (
    <Text variant="caption" tone="neutral">
      {t('clubs.members.count', { count: club.memberCount })}
    </Text>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { maxWidth: 220, paddingRight: spacing.xs },
});

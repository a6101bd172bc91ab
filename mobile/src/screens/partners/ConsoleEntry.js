import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProfile } from '../../api/accounts';
import { useOwnPartner } from '../../api/partners';
import DarkCard from '../../components/DarkCard';
import ListRow from '../../components/ListRow';
import { radii, spacing } from '../../theme';

/** The links to the consoles that the user may open. It is empty for a rider. */
export default function ConsoleEntry() {
  const { t } = useTranslation();
  const role = useProfile().data?.role;
  if (role !== 'partner' && role !== 'operator') return null;
  return (
    <>
      <PartnerConsoleLink />
      {role === 'operator' && (
        <ConsoleLink
          routeName="OperatorConsole"
          icon="shield-check-outline"
          title={t('operator.title')}
          subtitle={t('operator.entryHint')}
        />
      )}
    </>
  );
}

function PartnerConsoleLink() {
  const { t } = useTranslation();
  const partner = useOwnPartner().data;
  if (partner?.status !== 'approved') return null;
  return (
    <ConsoleLink
      routeName="PartnerConsole"
      icon="storefront-outline"
      title={t('partners.console')}
      subtitle={partner.name}
    />
  );
}

function ConsoleLink({ routeName, ...props }) {
  const navigation = useNavigation();
  return (
    <DarkCard hasGradient style={styles.card}>
      <ListRow onPress={() => navigation.navigate(routeName)} {...props} />
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.card },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';

/** Invites a workshop owner to apply. */
export default function ApplicationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('PartnerApplication')}>
      <ListRow
        icon="store-plus-outline"
        title={t('partners.applyTitle')}
        subtitle={t('partners.applyMessage')}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

/** `benefitText` is null for a rider who is not a subscriber. */
export default function BenefitCard({ benefitText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isSelected>
      <ListRow
        icon="crown-outline"
        title={t('partners.benefit')}
        subtitle={t(benefitText ? 'partners.benefitHint' : 'partners.benefitLocked')}
      />
      {benefitText ? (
        <Text>{benefitText}</Text>
      ) : (
        <Button
          isCompact
          variant="strong"
          label={t('partners.subscribe')}
          onPress={() => navigation.navigate('Subscription')}
        />
      )}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { joinDetails } from '../../utils/bikes';
import { formatDate } from '../../utils/dates';
import { formatKm } from '../../utils/numbers';

export default function ReadingRow({ reading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ReadingForm', { bikeId: reading.bikeId, reading })}>
      <ListRow
        icon="speedometer"
        tone="neutral"
        title={t('maintenance.reading')}
        subtitle={joinDetails(formatDate(reading.date), formatKm(reading.km))}
      />
      {reading.queuedItem && <PendingBadge item={reading.queuedItem} />}
    </Card>
  );
}

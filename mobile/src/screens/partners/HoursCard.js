import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { describeWeeklyHours, formatClosureDates } from '../../utils/openingHours';

const VISIBLE_CLOSURE_COUNT = 3;

export default function HoursCard({ partner }) {
  const { t } = useTranslation();
  return (
    <Card>
      {describeWeeklyHours(partner.weeklyHours).map(({ days, periods }) => (
        <Row key={days} accessible align="flex-start">
          <Stack grows>
            <Text>{days}</Text>
          </Stack>
          <Text variant="bodyStrong" tone={periods.length === 0 ? 'neutral' : undefined}>
            {periods.join('\n') || t('partners.closed')}
          </Text>
        </Row>
      ))}
      {partner.closures.slice(0, VISIBLE_CLOSURE_COUNT).map((closure, index) => (
        <Banner
          key={index}
          icon="calendar-remove-outline"
          title={t('partners.closedOn', { dates: formatClosureDates(closure) })}
          message={closure.reason || undefined}
        />
      ))}
    </Card>
  );
}

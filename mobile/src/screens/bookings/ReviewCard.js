import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTheme } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { STAR_COUNTS } from '../../utils/bookings';
import { convertToCalendarDate, formatDate } from '../../utils/dates';

export default function ReviewCard({ review, title, trailing }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = formatDate(convertToCalendarDate(new Date(review.createdAt)));
  return (
    <Card>
      <Row align="flex-start">
        <Stack grows gap="xs">
          <Row wraps gap="sm">
            <Text variant="bodyStrong">{title}</Text>
            <Row
              accessible
              role="img"
              aria-label={t('bookings.starCount', { count: review.stars })}
              gap="none"
            >
              {STAR_COUNTS.map((count) => (
                <Icon
                  key={count}
                  name={count <= review.stars ? 'star' : 'star-outline'}
                  size={18}
                  color={count <= review.stars ? colors.accent : colors.inputBorder}
                />
              ))}
            </Row>
          </Row>
          <Text variant="caption" tone="neutral">
            {joinDetails(review.serviceName, date)}
          </Text>
        </Stack>
        {trailing}
      </Row>
      {Boolean(review.comment) && <Text>{review.comment}</Text>}
    </Card>
  );
}

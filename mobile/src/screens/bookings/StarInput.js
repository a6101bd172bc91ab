import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { STAR_COUNTS } from '../../utils/bookings';

export default function StarInput({ value = 0, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={t('bookings.ratePrompt')} gap="xs" justify="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('bookings.starCount', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
        >
          <Icon
            name={count <= value ? 'star' : 'star-outline'}
            size={MIN_TOUCH_SIZE}
            color={count <= value ? colors.accent : colors.inputBorder}
          />
        </Touchable>
      ))}
    </Row>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { chooseAction } from '../../stores/overlays';
import { MIN_TOUCH_SIZE } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { formatDate } from '../../utils/dates';
import { describeRemaining, HEALTH_TONES, MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm } from '../../utils/numbers';

function describeSchedule(t, item) {
  if (item.status === 'disabled') return t('health.disabledMessage');
  const last = { km: formatKm(item.lastKm), date: formatDate(item.lastDate) };
  const limits = [
    item.dueKm !== null && t('health.atKm', { km: formatKm(item.dueKm) }),
    item.dueDate && t('health.onDate', { date: formatDate(item.dueDate) }),
  ];
  return [
    t(item.hasRecord ? 'health.lastService' : 'health.countingSince', last),
    t('health.limit', { limits: limits.filter(Boolean).join(t('health.or')) }),
  ].join('\n');
}

export default function HealthItemRow({ bikeId, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = HEALTH_TONES[item.status];
  const name = t(`maintenance.types.${item.type}`);
  const isDisabled = item.status === 'disabled';
  const status = isDisabled
    ? t('health.disabled')
    : joinDetails(describeRemaining(item), item.penalty > 0 && `−${item.penalty}`);

  async function openMenu() {
    const screenName = await chooseAction({
      title: name,
      message: describeSchedule(t, item),
      actions: [
        { value: 'EntryForm', icon: 'plus', label: t('maintenance.log') },
        { value: 'ServiceSearch', icon: 'calendar-check-outline', label: t('maintenance.book') },
        { value: 'IntervalForm', icon: 'tune-variant', label: t('health.editInterval') },
      ],
    });
    if (screenName === 'ServiceSearch') {
      navigation.navigate(screenName, { bikeId, maintenanceType: item.type });
    } else if (screenName) {
      navigation.navigate(screenName, { bikeId, type: item.type });
    }
  }

  return (
    <Touchable onPress={openMenu}>
      <Row style={styles.row}>
        <IconTile icon={MAINTENANCE_ICONS[item.type]} tone={tone} />
        <Stack grows gap="xs">
          <Row wraps gap="none" justify="space-between">
            <Text variant="bodyStrong">
              {name}
              {!item.hasRecord && !isDisabled && (
                <Text variant="caption" tone="neutral">{` ${t('health.noRecord')} `}</Text>
              )}
            </Text>
            <Text variant="caption" tone={tone}>
              {status}
            </Text>
          </Row>
          <ProgressBar fraction={isDisabled ? 0 : item.usage} tone={tone} />
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });

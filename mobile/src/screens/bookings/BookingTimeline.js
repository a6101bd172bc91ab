import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { isBookingOpen, PROGRESS_STATUSES } from '../../utils/bookings';
import { formatDayAndTime } from '../../utils/slotTimes';

const MARKER_SIZE = 26;
const MARKER_ICONS = { done: 'check', failed: 'close', current: 'circle-medium' };

/** Each step is `{ status, at, state }`; `state` is "done", "current", "failed" or "pending". */
function listSteps(booking) {
  const steps = booking.statusHistory.map((change) => ({ ...change, state: 'done' }));
  const lastStep = steps.at(-1);
  if (!PROGRESS_STATUSES.includes(booking.status)) lastStep.state = 'failed';
  if (!isBookingOpen(booking)) return steps;
  lastStep.state = 'current';
  const pendingStatuses = PROGRESS_STATUSES.slice(steps.length);
  return [...steps, ...pendingStatuses.map((status) => ({ status, state: 'pending' }))];
}

export default function BookingTimeline({ booking }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const steps = listSteps(booking);

  return (
    <Card role="list" style={styles.card}>
      {steps.map(({ status, at, state }, index) => {
        const label = t(`bookings.statuses.${status}`);
        const time = at && formatDayAndTime(at, booking.utcOffsetMin);
        const isLast = index === steps.length - 1;
        return (
          <Row
            key={status}
            accessible
            role="listitem"
            aria-label={joinDetails(label, time ?? t('bookings.pendingStep'))}
            align="stretch"
          >
            <View style={styles.rail}>
              <Animated.View
                key={state}
                entering={state === 'current' ? ZoomIn.duration(240) : undefined}
                style={[styles.marker, styles[state]]}
              >
                {at && <Icon name={MARKER_ICONS[state]} size={18} color={colors.surface} />}
              </Animated.View>
              {!isLast && <View style={[styles.line, state === 'done' && styles.done]} />}
            </View>
            <Row grows gap="sm" align="baseline" style={[styles.text, !isLast && styles.spaced]}>
              <Stack grows>
                <Text variant={at ? 'bodyStrong' : 'body'} tone={at ? undefined : 'neutral'}>
                  {label}
                </Text>
              </Stack>
              <Text variant="caption" tone="neutral">
                {time}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0 },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  line: { width: 2, flexGrow: 1, minHeight: spacing.lg, backgroundColor: colors.border },
  text: { paddingTop: 2 },
  spaced: { paddingBottom: spacing.md },
  done: { backgroundColor: colors.success },
  current: { backgroundColor: colors.accent, boxShadow: `0 0 0 4px ${colors.accentSurface}` },
  failed: { backgroundColor: colors.danger },
  pending: { borderWidth: 2, borderColor: colors.inputBorder },
}));

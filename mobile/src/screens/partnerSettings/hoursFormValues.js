import { z } from 'zod';

import { allowBlank, createIntegerField } from '../../utils/fieldSchemas';
import {
  formatMinuteOfDay,
  listPeriodsOfWeekday,
  parseMinuteOfDay,
  WEEKDAYS,
} from '../../utils/openingHours';

const SATURDAY = 5;
const DEFAULT_DAY = {
  isOpen: false,
  hasBreak: false,
  opens: '08:00',
  breakStarts: '12:00',
  breakEnds: '13:00',
  closes: '18:00',
};

export const bikeCountField = createIntegerField(1, 50, 'partnerSettings.invalid.bikeCount');

/** Returns the periods of day, and reports the first time that is invalid or out of order. */
function parseDay(day, context) {
  if (!day.isOpen) return [];
  const names = day.hasBreak
    ? ['opens', 'breakStarts', 'breakEnds', 'closes']
    : ['opens', 'closes'];
  // As a closing time, 00:00 is the end of the day.
  const closes = parseMinuteOfDay(day.closes) === 0 ? '24:00' : day.closes;
  const times = names.map((name) => parseMinuteOfDay({ ...day, closes }[name]));
  const invalidIndex = times.findIndex(
    (time, index) => time === null || (index > 0 && time <= times[index - 1]),
  );
  if (invalidIndex >= 0) {
    const message = `partnerSettings.invalid.${times[invalidIndex] === null ? 'time' : 'timeOrder'}`;
    context.addIssue({ code: 'custom', path: [names[invalidIndex]], message });
    return z.NEVER;
  }
  const buildPeriod = (index) => ({ opensMin: times[index], closesMin: times[index + 1] });
  return day.hasBreak ? [buildPeriod(0), buildPeriod(2)] : [buildPeriod(0)];
}

export const hoursSchema = z
  .object({ days: z.array(z.any().transform(parseDay)), bayCount: allowBlank(bikeCountField) })
  .transform(({ days, bayCount }) => ({
    weeklyHours: days.flatMap((periods, weekday) =>
      periods.map((period) => ({ weekday, ...period })),
    ),
    bayCount,
  }));

function buildDayValues([first, second]) {
  if (!first) return DEFAULT_DAY;
  return {
    ...DEFAULT_DAY,
    isOpen: true,
    opens: formatMinuteOfDay(first.opensMin),
    closes: formatMinuteOfDay((second ?? first).closesMin),
    ...(second && {
      hasBreak: true,
      breakStarts: formatMinuteOfDay(first.closesMin),
      breakEnds: formatMinuteOfDay(second.opensMin),
    }),
  };
}

/** A partner without hours starts from Monday to Friday, 08:00 to 18:00. */
export function buildHoursValues({ weeklyHours, bayCount }) {
  const days = WEEKDAYS.map((weekday) =>
    weeklyHours.length === 0
      ? { ...DEFAULT_DAY, isOpen: weekday < SATURDAY }
      : { ...buildDayValues(listPeriodsOfWeekday(weeklyHours, weekday)) },
  );
  return { days, bayCount: String(bayCount ?? '') };
}

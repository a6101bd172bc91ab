import { formatNumber } from '../../utils/numbers';

export const SECTION_COUNT = 2;
const STEP_MULTIPLES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the smallest round `{ minimum, step }` whose SECTION_COUNT steps cover values. */
export function computeScale(values) {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  for (let magnitude = 100; ; magnitude *= 10) {
    for (const multiple of STEP_MULTIPLES) {
      const step = multiple * magnitude;
      // Axis labels have one decimal place, in thousands.
      if (step % 100 !== 0) continue;
      const minimum = Math.floor((lowest - 1) / magnitude) * magnitude;
      if (minimum + SECTION_COUNT * step >= highest) return { minimum, step };
    }
  }
}

/** Formats 22500 as "22,5k". */
export function formatAxisValue(value) {
  return `${formatNumber(value / 1000, value % 1000 === 0 ? 0 : 1)}k`;
}

export function countMonthsBetween(earlierMonth, laterMonth) {
  const [earlier, later] = [earlierMonth, laterMonth].map((month) => month.split('-').map(Number));
  return (later[0] - earlier[0]) * 12 + later[1] - earlier[1];
}

import { html } from './markup';
import i18n from '../../i18n';
import { countDaysBetween, formatDate } from '../../utils/dates';
import { formatKm } from '../../utils/numbers';

const CHART = { width: 680, height: 126 };
const PLOT = { left: 76, right: 676, top: 8, bottom: 104 };

function renderChart(points) {
  const first = points[0];
  const last = points.at(-1);
  const lowestKm = Math.min(...points.map(({ km }) => km));
  const highestKm = Math.max(...points.map(({ km }) => km));
  if (lowestKm === highestKm) return null;

  const dayCount = countDaysBetween(first.date, last.date);
  const computeX = (date) =>
    PLOT.left + ((PLOT.right - PLOT.left) * countDaysBetween(first.date, date)) / dayCount;
  const computeY = (km) =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * (km - lowestKm)) / (highestKm - lowestKm);
  const line = points.map(({ date, km }) => `${computeX(date)},${computeY(km)}`).join(' ');
  const renderGridLine = (km) => html`
    <line x1="${PLOT.left}" x2="${PLOT.right}" y1="${computeY(km)}" y2="${computeY(km)}" />
    <text x="0" y="${computeY(km) + 4}">${formatKm(km)}</text>
  `;

  return html`
    <svg class="chart" viewBox="0 0 ${CHART.width} ${CHART.height}">
      <polygon points="${PLOT.left},${PLOT.bottom} ${line} ${PLOT.right},${PLOT.bottom}" />
      ${[lowestKm, highestKm].map(renderGridLine)}
      <polyline points="${line}" />
      <text x="${PLOT.left}" y="${CHART.height - 6}">${formatDate(first.date)}</text>
      <text x="${PLOT.right}" y="${CHART.height - 6}" text-anchor="end">
        ${formatDate(last.date)}
      </text>
    </svg>
  `;
}

function renderPoint({ date, km }) {
  return html`<div><span class="secondary">${formatDate(date)}</span> <b>${formatKm(km)}</b></div>`;
}

/** `points` are at least one, oldest first, each on a different date. */
export default function renderOdometerHistory(points) {
  return html`
    <h2>${i18n.t('reports.pdf.odometerHistory')}</h2>
    ${renderChart(points)}
    <div class="readings">${points.map(renderPoint)}</div>
  `;
}

import { html, trustMarkup } from './markup';
import renderEntryTable from './renderEntryTable';
import renderOdometerHistory from './renderOdometerHistory';
import reportStyles from './reportStyles';
import logo from '../../art/logo';
import i18n from '../../i18n';
import { formatModelYear, formatPlate, joinDetails } from '../../utils/bikes';
import { formatDate, formatMonth, getToday } from '../../utils/dates';
import { getScoreTone } from '../../utils/maintenance';
import { formatKm, formatWholeMoney } from '../../utils/numbers';

export function countVerifiedEntries(entries) {
  return entries.filter((entry) => entry.isVerified).length;
}

function renderFigure(label, value, caption) {
  return html`
    <div>
      <p class="label secondary">${label}</p>
      <strong>${value}</strong>
      <p class="secondary">${caption}</p>
    </div>
  `;
}

function renderFigures({ currentKm, currentKmDate, health, fipeQuote }, entries) {
  const rating = i18n.t(`health.ratings.${getScoreTone(health.score)}`);
  const figures = [
    renderFigure(i18n.t('maintenance.km'), formatKm(currentKm), formatDate(currentKmDate)),
    renderFigure(
      i18n.t('health.title'),
      `${health.score}/100`,
      health.isProvisional ? i18n.t('health.provisional') : rating,
    ),
    renderFigure(
      i18n.t('reports.pdf.fipeValue'),
      fipeQuote ? formatWholeMoney(fipeQuote.valueBRL) : '—',
      fipeQuote
        ? joinDetails(formatMonth(fipeQuote.referenceMonth), fipeQuote.fipeCode)
        : i18n.t('reports.pdf.noFipeValue'),
    ),
    renderFigure(
      i18n.t('reports.entries'),
      entries.length,
      i18n.t('reports.pdf.verifiedCount', { verifiedCount: countVerifiedEntries(entries) }),
    ),
  ];
  return html`<section class="figures">${figures}</section>`;
}

function renderHero(bike, showsPlate) {
  const colour = bike.colour && i18n.t(`bike.colours.${bike.colour}`);
  return html`
    <section class="hero">
      <div>
        <p class="label">${joinDetails(bike.brand, formatModelYear(bike.year), colour)}</p>
        <h1>${bike.model}</h1>
      </div>
      ${showsPlate && bike.plate && html`<p class="plate">${formatPlate(bike.plate)}</p>`}
    </section>
  `;
}

/** Returns the HTML document to print. `options` is `{ showsCosts, showsPlate, showsNotes }`. */
export default function renderReport({ bike, report, options, pageMargin }) {
  const title = i18n.t('reports.title');
  const pageStyles = `@page {
    size: A4;
    margin: ${pageMargin};
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 10px sans-serif; }
  }`;
  return html`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(title, bike.model)}</title>
        ${trustMarkup(`<style>${pageStyles}${reportStyles}</style>`)}
      </head>
      <body>
        <header class="masthead">
          ${trustMarkup(logo)}
          <strong>Guidão</strong>
          <p class="secondary">${joinDetails(title, formatDate(getToday()))}</p>
        </header>
        ${renderHero(bike, options.showsPlate)} ${renderFigures(bike, report.entries)}
        ${renderOdometerHistory(report.odometer)} ${renderEntryTable(report, options)}
        <footer class="secondary">${i18n.t('reports.pdf.disclaimer')}</footer>
      </body>
    </html>`.source;
}

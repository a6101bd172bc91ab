import { html } from './markup';
import paginateEntries from './paginateEntries';
import i18n from '../../i18n';
import { formatDate } from '../../utils/dates';
import { formatEntryTypes } from '../../utils/maintenance';
import { formatKm, formatMoney } from '../../utils/numbers';

function renderRow(entry, { showsCosts, showsNotes }) {
  const cost = entry.costBRL ? formatMoney(entry.costBRL) : '—';
  return html`
    <tr>
      <td>${formatDate(entry.date)}</td>
      <td class="km">${formatKm(entry.km)}</td>
      <td>
        <strong>${formatEntryTypes(entry)}</strong>
        ${showsNotes && html`<p class="notes secondary">${entry.notes}</p>`}
      </td>
      <td>
        ${entry.workshopName ?? i18n.t('reports.pdf.owner')}
        ${entry.isVerified && html`<p class="verified">✓ ${i18n.t('maintenance.verified')}</p>`}
      </td>
      ${showsCosts && html`<td class="cost">${cost}</td>`}
    </tr>
  `;
}

function renderTotal(costBRL) {
  const label = i18n.t('reports.pdf.totalCost');
  return html`<p class="total">${label} <strong>${formatMoney(costBRL)}</strong></p>`;
}

function renderTable(entries, options) {
  return html`
    <table>
      <thead>
        <tr>
          <th class="date">${i18n.t('maintenance.date')}</th>
          <th class="km">${i18n.t('reports.pdf.km')}</th>
          <th>${i18n.t('reports.pdf.service')}</th>
          <th class="workshop">${i18n.t('reports.pdf.doneBy')}</th>
          ${options.showsCosts && html`<th class="cost">${i18n.t('maintenance.cost')}</th>`}
        </tr>
      </thead>
      <tbody>
        ${entries.map((entry) => renderRow(entry, options))}
      </tbody>
    </table>
  `;
}

export default function renderEntryTable({ entries, maintenanceCostBRL }, options) {
  const heading = html`<h2>${i18n.t('reports.pdf.maintenanceHistory')}</h2>`;
  if (entries.length === 0) {
    return html`${heading}
      <p class="empty secondary">${i18n.t('reports.noEntries')}</p>`;
  }
  const pages = paginateEntries(entries, options).map(
    (pageEntries, index) => html`
      <section class="entries">
        ${index === 0 && heading}${renderTable(pageEntries, options)}
      </section>
    `,
  );
  return html`${pages}${options.showsCosts && renderTotal(maintenanceCostBRL)}`;
}

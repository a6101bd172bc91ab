import { z } from 'zod';

import { formatDate, getToday } from '../../utils/dates';
import { allowBlank, kmField, moneyField, pastDateField } from '../../utils/fieldSchemas';
import { formatNumber } from '../../utils/numbers';

/** The output is the fields of MaintenanceCreate, with `attachments` in place of `attachmentIds`. */
export const entrySchema = z
  .object({
    types: z.array(z.string()).min(1, 'maintenance.typeRequired'),
    date: pastDateField,
    km: kmField,
    costBRL: allowBlank(moneyField),
    isAtWorkshop: z.boolean(),
    workshopName: z.string().trim(),
    notes: z.string(),
    attachments: z.array(z.any()),
  })
  .refine(({ isAtWorkshop, workshopName }) => !isAtWorkshop || workshopName, {
    path: ['workshopName'],
    message: 'validation.required',
  })
  .transform(({ types: [type, ...additionalTypes], isAtWorkshop, workshopName, ...fields }) => ({
    ...fields,
    type,
    additionalTypes,
    workshopName: isAtWorkshop ? workshopName : null,
  }));

export function buildNewEntry(bike, type) {
  return { type, additionalTypes: [], date: getToday(), km: bike.currentKm, attachments: [] };
}

export function buildEntryValues(entry) {
  return {
    types: entry.type ? [entry.type, ...entry.additionalTypes] : [],
    date: formatDate(entry.date),
    km: formatNumber(entry.km),
    costBRL: entry.costBRL ? formatNumber(entry.costBRL, 2) : '',
    isAtWorkshop: Boolean(entry.workshopName),
    workshopName: entry.workshopName ?? '',
    notes: entry.notes ?? '',
    attachments: entry.attachments,
  };
}

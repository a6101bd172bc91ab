import { buildPage } from './mockApi';

export function buildHealthItem(fields) {
  const interval = { km: 3000, months: 6, isEnabled: true };
  return {
    type: 'oil',
    status: 'ok',
    interval,
    defaultInterval: interval,
    hasRecord: true,
    lastKm: 11_000,
    lastDate: '2026-05-01',
    usage: 0.33,
    limitedBy: 'km',
    dueKm: 14_000,
    dueDate: '2026-11-01',
    kmRemaining: 2000,
    daysRemaining: 139,
    penalty: 0,
    ...fields,
  };
}

export const OVERDUE_OIL = buildHealthItem({
  status: 'overdue',
  usage: 1.14,
  kmRemaining: -420,
  penalty: 15,
});

export function buildQuote(referenceMonth, valueBRL) {
  return { fipeCode: '811147-2', year: 2021, referenceMonth, valueBRL };
}

export function buildBike({ healthItem = buildHealthItem(), ...fields } = {}) {
  const score = 100 - healthItem.penalty;
  return {
    id: 'bike-1',
    brand: 'Honda',
    model: 'CG 160',
    year: 2021,
    plate: 'ABC1D23',
    colour: 'red',
    bodyStyle: 'street',
    currentKm: 12_000,
    currentKmDate: '2026-06-10',
    fipeCode: '811147-2',
    fipeQuote: buildQuote('2026-06', '19602.00'),
    purchasePrice: null,
    purchaseDate: null,
    createdAt: '2026-01-01T12:00:00Z',
    photos: [],
    healthScore: score,
    health: { score, isProvisional: !healthItem.hasRecord, items: [healthItem] },
    ...fields,
  };
}

/** Returns the handlers of a garage with one bike, which has these fields. */
export function buildGarageApi(fields) {
  return { 'GET /bikes': buildPage([buildBike(fields)]) };
}

export function buildEntry(fields) {
  return {
    id: 'entry-1',
    bikeId: 'bike-1',
    type: 'oil',
    additionalTypes: [],
    date: '2026-03-01',
    km: 11_000,
    costBRL: '89.90',
    workshopName: null,
    notes: '',
    createdAt: '2026-03-01T12:00:00Z',
    updatedAt: '2026-03-01T12:00:00Z',
    attachments: [],
    ...fields,
  };
}

export const READING = {
  id: 'reading-1',
  bikeId: 'bike-1',
  date: '2026-06-10',
  km: 12_000,
  createdAt: '2026-06-10T12:00:00Z',
};
export const PDF_FILE = {
  id: 'media-1',
  kind: 'pdf',
  name: 'nota.pdf',
  sizeBytes: 2048,
  path: '/media/media-1',
  thumbnailPath: null,
};

export function buildFill(fields) {
  return {
    id: 'fill-1',
    bikeId: 'bike-1',
    date: '2026-06-10',
    km: 12_000,
    litres: '7.000',
    totalBRL: '42.00',
    fuelType: 'gasoline',
    isFullTank: true,
    followsMissedFill: false,
    kmPerLitre: 35,
    createdAt: '2026-06-10T12:00:00Z',
    ...fields,
  };
}

export function buildCosts(fields) {
  return {
    kmPerLitre: 35,
    distanceKm: 2000,
    spendingBRL: '244.00',
    months: [
      { month: '2026-05', fuelBRL: '95.00', maintenanceBRL: '0.00', totalBRL: '95.00' },
      { month: '2026-06', fuelBRL: '49.00', maintenanceBRL: '100.00', totalBRL: '149.00' },
    ],
    fuel: { perKmBRL: '0.20', missing: null },
    maintenance: { perKmBRL: '0.05', missing: null },
    depreciation: { perKmBRL: '0.14', missing: null },
    perKmBRL: '0.39',
    ...fields,
  };
}

export function buildResaleReport(entries) {
  return {
    entries,
    maintenanceCostBRL: '89.90',
    odometer: [
      { date: '2026-03-01', km: 11_000 },
      { date: '2026-06-10', km: 12_000 },
    ],
  };
}

export function buildPartnerService(fields) {
  return {
    id: 'service-1',
    name: 'Oil change',
    priceBRL: '120.00',
    durationMin: 45,
    capacity: 1,
    maintenanceTypes: ['oil'],
    ...fields,
  };
}

/** Has the fields of every partner response, so it serves any partner route. */
export function buildPartner(fields) {
  return {
    id: 'partner-1',
    name: 'Ponto Morto',
    category: 'workshop',
    description: '',
    status: 'approved',
    statusReason: '',
    statusChangedAt: '2026-06-14T15:00:00Z',
    cnpj: '11222333000181',
    phone: '+551130000000',
    address: 'Rua Um, 1',
    cityCode: 3550308,
    city: 'São Paulo',
    state: 'SP',
    lat: -23.56,
    lng: -46.66,
    utcOffsetMin: -180,
    distanceKm: 1.24,
    ratingAvg: 4.86,
    ratingCount: 212,
    hasBenefit: false,
    benefitText: '',
    bayCount: null,
    isOpen: true,
    isOwner: true,
    nextSlot: '2026-06-15T17:30:00Z',
    weeklyHours: [{ weekday: 0, opensMin: 480, closesMin: 1080 }],
    closures: [],
    services: [buildPartnerService()],
    photos: [],
    owner: { id: 'owner-1', name: 'Otávio', contact: 'owner@example.com', isOwner: true },
    sameCnpjCount: 0,
    ...fields,
  };
}

export const RECIFE = { code: 2611606, name: 'Recife', state: 'PE', lat: -8.05, lng: -34.88 };

export function buildProfile(role = 'rider') {
  return { id: 'user-1', name: 'Ana', cityCode: 3550308, city: 'São Paulo', state: 'SP', role };
}

import vectors from '../../server/tests/identity_code_vectors.json';

export const IDENTITY_CODE = vectors[0].payload;
export const RIDER = { name: 'Ana Souza', level: 3, isSubscriber: true };

/** The response of POST /me/qr-seed when the server's clock reads serverTimeMs. */
export function buildQrSeed({ seed = 'seed-1', serverTimeMs = Date.now() } = {}) {
  return {
    seed,
    serverTime: new Date(serverTimeMs).toISOString(),
    validUntil: new Date(serverTimeMs + 24 * 60 * 60 * 1000).toISOString(),
    rider: RIDER,
  };
}

export function buildScan(fields) {
  return {
    rider: RIDER,
    bike: { brand: 'Honda', model: 'CG 160', plate: 'ABC1D23', colour: 'red', bodyStyle: 'street' },
    bookings: [],
    benefitStatus: 'available',
    benefitText: '10% off labour',
    scanToken: 'scan-token',
    ...fields,
  };
}

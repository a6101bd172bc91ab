import { sendRequest } from './client';

/** @returns {Promise<import('./schema').ScanResult>} */
export function scanIdentityCode(payload) {
  return sendRequest('POST /scans/identity-code', { body: { payload } });
}

/** @returns {Promise<import('./schema').ScanResult>} */
export function scanBookingCode(code) {
  return sendRequest('POST /scans/booking-code', { body: { code } });
}

/**
 * @param {import('./schema').BenefitApplication} body
 * @returns {Promise<import('./schema').AppliedBenefit>}
 */
export function applyBenefit(body) {
  return sendRequest('POST /scans/benefit', { body });
}

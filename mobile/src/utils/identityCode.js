import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const CODE_PERIOD_SECONDS = 60;

const PREFIX = 'guidao:1:';
const MAX_LENGTH = 200;

/** Returns the start of the period that holds serverTimeMs, in Unix seconds. */
export function computeCodeTimestamp(serverTimeMs) {
  return Math.floor(serverTimeMs / 1000 / CODE_PERIOD_SECONDS) * CODE_PERIOD_SECONDS;
}

export function signIdentityCode({ seed, userId, bikeId, timestamp }) {
  const message = `${PREFIX}${userId}:${bikeId}:${timestamp}`;
  return `${message}:${bytesToHex(hmac(sha256, utf8ToBytes(seed), utf8ToBytes(message)))}`;
}

/** Keeps the content of other QR codes, such as payment details, from reaching the server. */
export function hasIdentityCodeFormat(text) {
  return text.startsWith(PREFIX) && text.length <= MAX_LENGTH;
}

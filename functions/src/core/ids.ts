import { createHash, createHmac } from 'node:crypto';

const digest = (parts: string[]): Buffer =>
  createHash('sha256').update(JSON.stringify(parts)).digest();

/** The same parts give the same id, which is what makes a retry create nothing. */
export const stableId = (...parts: string[]): string =>
  digest(parts).toString('hex', 0, 16);

export const keyedHash = (secret: string, ...parts: string[]): string =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');

/** No 0, O, 1 or I: references are read out over the phone. */
const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const readableCode = (length: number, ...parts: string[]): string =>
  Array.from(digest(parts).subarray(0, length), byte =>
    READABLE.charAt(byte % READABLE.length),
  ).join('');

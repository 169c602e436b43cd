import { randomInt } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { stableId } from '../core/ids';
import { refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

export type NumberRef = DocumentReference<{ customerId: string }>;

/** What no two subscribers share. A shared serial would open another's WiFi. */
export const UNIQUE_FIELDS = ['phone', 'customerNo', 'routerSerial'] as const;

type UniqueField = (typeof UNIQUE_FIELDS)[number];

// Hashed, because numbers run in sequence and Firestore slows on ids that do.
export const phoneRef = ({ db }: Server, phone: string): NumberRef =>
  db.phoneNumbers.doc(stableId(phone));

export const customerNoRef = ({ db }: Server, customerNo: string): NumberRef =>
  db.customerNumbers.doc(stableId(customerNo.toUpperCase()));

export const routerSerialRef = ({ db }: Server, serial: string): NumberRef =>
  db.routerSerials.doc(stableId(serial.toUpperCase()));

const REFS = {
  phone: phoneRef,
  customerNo: customerNoRef,
  routerSerial: routerSerialRef,
};

/** The documents that reserve whichever numbers are given. */
export const numberRefsOf = (
  server: Server,
  numbers: Partial<Record<UniqueField, string>>,
): { field: UniqueField; value: string; ref: NumberRef }[] =>
  UNIQUE_FIELDS.flatMap(field => {
    const value = numbers[field];
    return value ? { field, value, ref: REFS[field](server, value) } : [];
  });

export const holderOfPhone = async (
  server: Server,
  tx: Transaction,
  phone: string,
): Promise<string | undefined> =>
  (await tx.get(phoneRef(server, phone)))?.customerId;

export const requireFree = async (
  tx: Transaction,
  number: NumberRef,
  field: UniqueField,
): Promise<void> => {
  if (await tx.get(number)) {
    throw refusal('already-subscriber', {
      field,
      message: `${field}: another subscriber holds it`,
    });
  }
};

export const freeCustomerNo = async (
  server: Server,
  tx: Transaction,
): Promise<string> => {
  const candidate = String(randomInt(10_000_000, 100_000_000));
  return (await tx.get(customerNoRef(server, candidate)))
    ? freeCustomerNo(server, tx)
    : candidate;
};

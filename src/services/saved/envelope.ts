import hash from '@emotion/hash';

export interface Envelope {
  version: number;
  /** Set on what belongs to one subscriber. */
  customerId?: string;
  data: unknown;
}

// A checksum finds damage as a schema would, without loading one before Home.
const checksumOf = (data: unknown): string => hash(JSON.stringify(data));

export const seal = (envelope: Envelope): string =>
  JSON.stringify({ ...envelope, checksum: checksumOf(envelope.data) });

/** Throws unless the text is whole and of this version. */
export const unseal = (text: string, version: number): Envelope => {
  const { checksum, ...envelope } = JSON.parse(text);
  if (envelope.version !== version || checksum !== checksumOf(envelope.data)) {
    throw new Error('Saved data is damaged, or of an unknown version');
  }
  return envelope;
};

import { number, object, string } from 'yup';
import { SECRET_METHODS, type SecretHash, type SecretMethod } from './secret';

const FORMAT_VERSION = 1;

/** One record, so that a change cut off halfway leaves the old secret or the new one. */
export interface SecretRecord extends SecretHash {
  method: SecretMethod;
  pinLength: number | null;
}

const recordSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  method: string().oneOf(SECRET_METHODS).required(),
  pinLength: number().integer().positive().nullable().defined(),
  rounds: number().integer().positive().required(),
  salt: string().required(),
  hash: string().required(),
});

export function writeSecretRecord(record: SecretRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...record });
}

/** Throws when the text is not a whole record. */
export function readSecretRecord(text: string): SecretRecord {
  return recordSchema.validateSync(JSON.parse(text), { strict: true });
}

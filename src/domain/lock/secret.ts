export const SECRET_METHODS = ['pin', 'password', 'pattern'] as const;
export type SecretMethod = (typeof SECRET_METHODS)[number];
export type UnlockMethod = SecretMethod | 'none';

export interface SecretHash {
  rounds: number;
  salt: string;
  hash: string;
}

export const SHORTEST_SECRET = 4;

const limits = {
  pin: { noun: 'PIN', unit: 'digits', longest: 8 },
  password: { noun: 'password', unit: 'characters', longest: 32 },
  pattern: { noun: 'pattern', unit: 'dots', longest: 9 },
};

export function secretNoun(method: SecretMethod): string {
  return limits[method].noun;
}

export function secretHint(method: SecretMethod): string {
  const { unit, longest } = limits[method];
  return `Use ${SHORTEST_SECRET} to ${longest} ${unit}.`;
}

/** Keyboards spell "é" as one character or as two; both must unlock. */
export function canonicalSecret(entry: string): string {
  return entry.normalize('NFC');
}

export function secretLength(entry: string): number {
  return Array.from(canonicalSecret(entry)).length;
}

export function secretProblem(
  method: SecretMethod,
  entry: string,
): string | null {
  const { noun, unit, longest } = limits[method];
  const length = secretLength(entry);
  if (length < SHORTEST_SECRET) {
    return `Too short. A ${noun} needs at least ${SHORTEST_SECRET} ${unit}.`;
  }
  if (length > longest) {
    return `Too long. A ${noun} has at most ${longest} ${unit}.`;
  }
  return null;
}

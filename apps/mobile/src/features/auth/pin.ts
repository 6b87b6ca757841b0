import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Pin } from '@/services/accounts';
import { randomHex } from '@/services/ids';

export const SHORTEST_PIN = 4;
export const LONGEST_PIN = 6;
export const PIN_TRIES = 5;
/** No work factor can protect a million PINs; the keychain and the five tries do. This keeps unlocking instant. */
const ROUNDS = 1000;

const hashOf = (digits: string, salt: string, rounds: number) =>
  bytesToHex(pbkdf2(sha256, digits, salt, { c: rounds }));

export function newPin(digits: string): Pin {
  const salt = randomHex(16);
  return { salt, rounds: ROUNDS, hash: hashOf(digits, salt, ROUNDS), length: digits.length };
}

export const pinMatches = ({ salt, rounds, hash }: Pin, digits: string) => hashOf(digits, salt, rounds) === hash;

import { hash, verify } from '@node-rs/argon2';
import { randomBytes, randomUUID } from 'node:crypto';

export const hashPassword = (password: string): Promise<string> => hash(password);

let decoy: Promise<string> | undefined;

/** An unknown login takes as long as a known one, so timing does not tell them apart. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  return verify(passwordHash ?? (await (decoy ??= hash(randomUUID()))), password);
}

/** Hexadecimal, so that it can be read aloud and typed on a phone. */
export const randomPassword = (): string => randomBytes(8).toString('hex');

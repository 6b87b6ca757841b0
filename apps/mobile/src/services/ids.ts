import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

export const randomHex = (bytes: number): string => bytesToHex(getRandomValues(new Uint8Array(bytes)));

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, and a shop's own network may have none. */
export const newId = (): string => randomHex(15).replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-a$4-');

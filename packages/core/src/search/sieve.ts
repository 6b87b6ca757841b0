import { queryTerms } from './fold.ts';
import { MATCH } from './match.ts';

/** 128 bits, one set for each pair of neighbouring characters in a text. */
export type PairBits = [number, number, number, number];

/** Stands before a key's first letter. No key holds it. */
const LEAD = '^';

function pairBits(...texts: string[]): PairBits {
  const bits: PairBits = [0, 0, 0, 0];
  for (const text of texts) {
    for (let at = 1; at < text.length; at++) {
      const bit = Math.imul(text.charCodeAt(at - 1) * 131 + text.charCodeAt(at), 0x9e3779b1) >>> 25;
      bits[(bit >> 5) as 0 | 1 | 2 | 3] |= 1 << bit;
    }
  }
  return bits;
}

export const pairBitsOfKey = (key: string): PairBits => pairBits(key, LEAD + key.charAt(1));

/**
 * A text can contain another only if it has all of its pairs, which four integer tests settle without
 * reading the text. The result finds the next key, in a flat list of their bits, that may match as well
 * as `worst` or better, or gives -1. It passes some keys that do not match, and never skips one that does.
 */
export function sieveFor(query: string, worst: number): (bits: readonly number[], from: number) => number {
  const terms = queryTerms(query);
  const mustLead = worst === MATCH.leading && terms.length === 1;
  const needs = terms.map((forms) =>
    forms.map((form) => pairBits(worst === MATCH.inside ? form : ` ${form}`, mustLead ? LEAD + form.charAt(0) : '')),
  );

  function hasOneOf(forms: PairBits[], bits: readonly number[], at: number): boolean {
    for (const need of forms) {
      const lacking =
        (need[0] & ~(bits[at] ?? 0)) |
        (need[1] & ~(bits[at + 1] ?? 0)) |
        (need[2] & ~(bits[at + 2] ?? 0)) |
        (need[3] & ~(bits[at + 3] ?? 0));
      if (lacking === 0) return true;
    }
    return false;
  }

  return (bits, from) => {
    keys: for (let at = from * 4; at < bits.length; at += 4) {
      for (const forms of needs) if (!hasOneOf(forms, bits, at)) continue keys;
      return at / 4;
    }
    return -1;
  };
}

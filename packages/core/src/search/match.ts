import { queryTerms } from './fold.ts';

/** Lower is better. */
export const MATCH = { leading: 0, wordStarts: 1, inside: 2, none: 3 } as const;
export type Match = (typeof MATCH)[keyof typeof MATCH];

/** Prepares a query once, to be run over many search keys. Word order does not matter. */
export function matcherFor(query: string): (key: string) => Match {
  const terms = queryTerms(query).map((forms) => forms.map((form) => ({ form, start: ` ${form}` })));

  return (key) => {
    let leads = false;
    let allStart = true;
    for (const forms of terms) {
      let isInside = false;
      let startsAt = -1;
      for (const { form, start } of forms) {
        if (!key.includes(form)) continue;
        isInside = true;
        startsAt = key.indexOf(start);
        if (startsAt >= 0) break;
      }
      if (!isInside) return MATCH.none;
      if (startsAt === 0) leads = true;
      if (startsAt < 0) allStart = false;
    }
    if (!allStart) return MATCH.inside;
    return leads ? MATCH.leading : MATCH.wordStarts;
  };
}

import { z } from 'zod';

/** What people type or paste, such as "shop.example.com/", as the address that requests start with. */
export const serverAddress = z
  .string()
  .trim()
  .min(1)
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/(\/api)?\/*$/, ''))
  .pipe(z.string().regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i));

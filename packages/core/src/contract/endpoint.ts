import type { z } from 'zod';

/** One route of the API: the server's validation, its OpenAPI entry and the app's types. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: 'public' | 'staff' | 'admin';
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with one `file` of at most this size. */
  upload?: { maxBytes: number };
  /** The handler gets the body as bytes, whatever type it claims to be. */
  rawBody?: true;
  /** Left out when the reply is a file. */
  reply?: z.ZodType;
  /** A phone may queue it and send it through `POST /sync`. */
  queueable?: true;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives. */
export type ParsedOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : unknown;

export function fillPath(path: string, params: unknown): string {
  const values = (params ?? {}) as Record<string, string | number | undefined>;
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name] ?? ''));
}

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

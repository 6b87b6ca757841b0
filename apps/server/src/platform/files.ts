import { commonErrors } from '@crm/core/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

export interface Upload {
  bytes: Buffer;
  name: string;
  /** The form's other fields. */
  fields: Record<string, string>;
}

/** The multipart `file` of a route whose endpoint declares `upload`. */
export async function readUpload(request: FastifyRequest, { maxBytes }: { maxBytes: number }): Promise<Upload> {
  const fields: Upload['fields'] = {};
  let file: Omit<Upload, 'fields'> | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes, files: 1, fields: 20 } })) {
      if (part.type === 'file') file = { bytes: await part.toBuffer(), name: part.filename };
      else fields[part.fieldname] = typeof part.value === 'string' ? part.value : JSON.stringify(part.value);
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    if (isTooLarge) throw commonErrors.too_large({ limit: `${Math.round(maxBytes / 2 ** 20)} MB` });
    file = undefined;
  }
  if (!file) throw commonErrors.invalid_input({ detail: 'Send one file as the multipart field "file".' });
  return { ...file, fields };
}

/** Sends a download. The name is percent-encoded, so users' text cannot alter the header. */
export function sendDownload(
  reply: FastifyReply,
  { bytes, name, type }: { bytes: Uint8Array; name: string; type: string },
) {
  const encoded = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return reply.type(type).header('content-disposition', `attachment; filename*=UTF-8''${encoded}`).send(bytes);
}

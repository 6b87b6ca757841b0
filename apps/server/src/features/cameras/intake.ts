import { cameraErrors, recognitionInput } from '@crm/core/cameras';
import { commonErrors } from '@crm/core/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
import { parseInput } from '../../platform/route.ts';
import { isAlert, readAlert } from '../../providers/hikvision/index.ts';
import { addRecognition, type Sighting } from './recognitions.ts';
import { hashOf } from './store.ts';

const MAX_PART_MB = 3;
const MAX_PARTS = 10;

const isJpeg = (bytes: Buffer) => bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;

async function partsOf(request: FastifyRequest): Promise<Buffer[]> {
  if (!request.isMultipart()) return [Buffer.from(request.body as Buffer | string)];
  const parts: Buffer[] = [];
  // Cameras often give a picture no file name, and as a field it would be read as text.
  const options = { isPartAFile: () => true, limits: { fileSize: MAX_PART_MB * 2 ** 20, parts: MAX_PARTS } };
  try {
    for await (const part of request.files(options)) parts.push(await part.toBuffer());
  } catch (error) {
    throw (error as { statusCode?: number }).statusCode === 413
      ? commonErrors.too_large({ limit: `${MAX_PARTS} parts of ${MAX_PART_MB} MB` })
      : commonErrors.invalid_input({ detail: 'The multipart body cannot be read.' });
  }
  return parts;
}

async function fromHikvision(request: FastifyRequest): Promise<Sighting | undefined> {
  const parts = await partsOf(request);
  const xml = parts
    .filter((part) => !isJpeg(part))
    .map(String)
    .find(isAlert);
  if (!xml)
    throw commonErrors.invalid_input({ detail: 'Send an EventNotificationAlert in XML, or JSON with a label.' });
  const alert = readAlert(xml);
  // A plate camera sends a crop beside the whole scene.
  const [picture] = parts.filter(isJpeg).sort((a, b) => b.length - a.length);
  return alert && { ...alert, picture };
}

function fromJson(body: unknown): Sighting {
  const { label, time, snapshot } = parseInput(recognitionInput, body);
  const picture = snapshot ? Buffer.from(snapshot, 'base64') : undefined;
  if (picture && !isJpeg(picture)) throw commonErrors.invalid_input({ detail: 'snapshot: send a JPEG' });
  return { label, time, picture };
}

export async function takeIntake(context: Context, token: string, request: FastifyRequest): Promise<void> {
  const camera = await context.db
    .selectFrom('cameras')
    .select('id')
    .where('intakeHash', '=', hashOf(token))
    .executeTakeFirst();
  if (!camera) throw cameraErrors.address_expired();
  const { body } = request;
  const isPush = request.isMultipart() || Buffer.isBuffer(body) || typeof body === 'string';
  const sighting = isPush ? await fromHikvision(request) : fromJson(body);
  if (sighting) await addRecognition(context, camera.id, sighting);
}

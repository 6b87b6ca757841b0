import { recorderAddress } from '@crm/core/cameras';
import { z } from 'zod';
import { readSettings } from '../../platform/config.ts';
import type { Context } from '../../platform/context.ts';
import { ffmpegAt } from '../../providers/ffmpeg/index.ts';

const days = z.coerce.number().int().min(1).max(3650);

export const cameraSettings = z.object({
  RECORDER_URL: recorderAddress.optional().describe('The video recorder, as http://login:password@host:port'),
  RECORDING_DAYS: days.default(7).describe('How long the recorder keeps video'),
  RECOGNITION_DAYS: days.default(30).describe('How long recognitions and their snapshots are kept'),
  MEDIAMTX: z.string().default('mediamtx').describe('The program that the recorder command runs'),
  FFMPEG: z.string().default('ffmpeg').describe('The program for pictures, recordings and Talk'),
});

export const settingsOf = ({ env }: Pick<Context, 'env'>) =>
  readSettings(cameraSettings, Object.fromEntries(Object.keys(cameraSettings.shape).map((name) => [name, env[name]])));
export const ffmpegOf = (context: Context) => ffmpegAt(settingsOf(context).FFMPEG);

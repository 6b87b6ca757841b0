import { findOrInstall, onPath } from './shell.js';

export const ffmpegProgram = () =>
  findOrInstall(() => onPath('ffmpeg'), 'ffmpeg', 'Install ffmpeg, with H.264 and AAC encoders.');

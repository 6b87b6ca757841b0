import { defineJob } from '../../../platform/jobs.ts';
import { readFile } from './read-file.ts';

export const readFileJob = defineJob(readFile);

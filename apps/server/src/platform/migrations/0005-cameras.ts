import { upWith } from './statements.ts';

export const up = upWith('');

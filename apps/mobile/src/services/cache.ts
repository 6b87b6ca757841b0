import { disk } from './disk';
import { forgiving } from './storage';

export const cache = forgiving(disk);

import type { AbcClass, XyzClass } from '@crm/core/analytics';
import type { Tone } from '@/theme';

export const CLASS_TONES: Record<AbcClass | XyzClass, Tone> = {
  A: 'green',
  B: 'blue',
  C: 'orange',
  X: 'green',
  Y: 'blue',
  Z: 'orange',
};

export const CELL_TONES: Record<`${AbcClass}${XyzClass}`, Tone> = {
  AX: 'green',
  AY: 'green',
  AZ: 'blue',
  BX: 'green',
  BY: 'blue',
  BZ: 'orange',
  CX: 'blue',
  CY: 'orange',
  CZ: 'orange',
};

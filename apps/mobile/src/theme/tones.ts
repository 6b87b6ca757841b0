import type { Colors } from './palette';

/** Ink on tint. The class names are spelled out so that Tailwind finds them. */
export const tones = {
  blue: { color: 'ink-blue', ink: 'text-ink-blue', tint: 'bg-tint-blue' },
  green: { color: 'ink-green', ink: 'text-ink-green', tint: 'bg-tint-green' },
  orange: { color: 'ink-orange', ink: 'text-ink-orange', tint: 'bg-tint-orange' },
  red: { color: 'ink-red', ink: 'text-ink-red', tint: 'bg-tint-red' },
  purple: { color: 'ink-purple', ink: 'text-ink-purple', tint: 'bg-tint-purple' },
  grey: { color: 'muted', ink: 'text-muted', tint: 'bg-tint-grey' },
} satisfies Record<string, { color: keyof Colors; ink: string; tint: string }>;

export type Tone = keyof typeof tones;

/** The colour of a text or icon: a tone's ink, the plain ink, or white on a solid fill. */
export type Ink = Tone | 'plain' | 'white';

const RATE = 8000;

/** G.711 decoded from its definition, so that the check shares nothing with the encoder. */
function decode(byte: number, format: string): number {
  const isALaw = format === 'G.711alaw';
  const bits = isALaw ? byte ^ 0x55 : ~byte;
  const [step, segment] = [bits & 0x0f, (bits >> 4) & 7];
  const sign = bits & 0x80 ? -1 : 1;
  if (!isALaw) return sign * ((((step << 3) + 0x84) << segment) - 0x84);
  return -sign * (segment ? ((step << 4) + 0x108) << (segment - 1) : (step << 4) + 8);
}

/** The strongest pitch in G.711 sound, to 10 Hz, and the share of the sound's energy that lies there. */
export function pitchOf(sound: Buffer, format = 'G.711ulaw'): { hertz: number; purity: number } {
  const samples = [...sound].map((byte) => decode(byte, format));
  const WINDOW = RATE / 10;
  const windows = Array.from({ length: samples.length / WINDOW }, (_, n) =>
    samples.slice(n * WINDOW, (n + 1) * WINDOW),
  );
  const total = windows.flat().reduce((sum, sample) => sum + sample ** 2, 0);

  let best = { hertz: 0, purity: 0 };
  for (let hertz = 100; hertz < RATE / 2; hertz += 10) {
    const along = (window: number[], wave: (angle: number) => number) =>
      window.reduce((sum, sample, n) => sum + sample * wave((2 * Math.PI * hertz * n) / RATE), 0);
    const energy = windows.reduce(
      (sum, window) => sum + along(window, Math.sin) ** 2 + along(window, Math.cos) ** 2,
      0,
    );
    const purity = (2 * energy) / WINDOW / total;
    if (purity > best.purity) best = { hertz, purity };
  }
  return best;
}

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatCameraAddress,
  momentAt,
  parseCameraAddress,
  piecesOf,
  reconnectDelayMs,
  recorderAddress,
  shareOf,
  stretchFrom,
  suggestsEconomy,
  watchProgress,
} from './index.ts';

describe('addresses', () => {
  test('any printable password survives, and never changes the host', () => {
    const passwords = fc.string({ minLength: 1 });
    fc.assert(
      fc.property(passwords, (password) => {
        const address = { scheme: 'rtsp', login: 'admin', password, host: 'door', port: 554, path: '/a?b=1' };
        const text = formatCameraAddress(address);
        expect(parseCameraAddress(text)).toEqual(address);
        expect(new URL(text).host).toBe('door:554');
      }),
      { seed: 1 },
    );
  });

  test.each([
    'http://door/a',
    'rtsp:///a',
    'rtsp://door:70000/',
    'rtsp://-y/a',
    'rtsp://door/$MTX_QUERY',
    'rtsp://a@door',
  ])('%s is no camera', (text) => expect(parseCameraAddress(text)).toBeUndefined());

  test('every host that is accepted is one that a URL can hold', () => {
    const pieces = fc.array(fc.constantFrom('1', '999', '0x', 'a', 'xn--', '.', '-', '[', ']', '::'), { maxLength: 7 });
    const examples: [string[]][] = [[['1.2.3.999']], [['[1]']], [['xn--a']]];
    fc.assert(
      fc.property(pieces, (parts) => {
        const address = `http://crm:abcdefghijkl@${parts.join('')}:9996`;
        return !recorderAddress.safeParse(address).success || URL.canParse(address);
      }),
      { seed: 1, numRuns: 3000, examples },
    );
    expect(parseCameraAddress('rtsp://[fd00::1]:554/a')?.host).toBe('[fd00::1]');
  });

  test('a recorder needs a real password and room for its three ports', () => {
    const isValid = (text: string) => recorderAddress.safeParse(text).success;
    expect(isValid('http://crm:abcdefghijkl@shop:9996')).toBe(true);
    for (const text of ['http://shop:9996', 'http://crm:short@shop:9996', 'http://crm:abcdefghijkl@shop:65534']) {
      expect(isValid(text)).toBe(false);
    }
  });
});

describe('reconnecting', () => {
  test('waits 1, 2, 4 up to 30 s', () => {
    expect([1, 2, 3, 4, 5, 6, 5000].map((n) => reconnectDelayMs(n) / 1000)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  test('suggests economy from the third failure on full quality', () => {
    expect([suggestsEconomy('full', 2), suggestsEconomy('full', 3), suggestsEconomy('economy', 9)]).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('a picture that stops is frozen, and one that never starts is given longer', () => {
    const healthAt = watchProgress(0);
    const steps = [
      [0, 15],
      [1, 16],
      [9, 24],
      [12, 27],
      [12, 34],
      [12, 35],
    ];
    expect(steps.map(([position, second]) => healthAt(position, second * 1000))).toEqual([
      'starting',
      'playing',
      'playing',
      'steady',
      'steady',
      'frozen',
    ]);
    expect(watchProgress(0)(0, 20_000)).toBe('frozen');
  });
});

describe('recordings', () => {
  const spans = [
    { start: 10_000, end: 30_000 },
    { start: 50_000, end: 9_000_000 },
  ];

  test('play to the next gap, from a gap what follows it, and an hour at most', () => {
    expect(stretchFrom(spans, 15_000)).toEqual({ start: 15_000, end: 30_000 });
    expect(stretchFrom(spans, 29_500)).toEqual({ start: 50_000, end: 3_650_000 });
    expect(stretchFrom(spans, 9_000_000)).toBeUndefined();
  });

  test('are cut into pieces that meet, without a scrap at the end', () => {
    expect(piecesOf({ start: 0, end: 8000 })).toEqual([
      { start: 0, end: 6000 },
      { start: 6000, end: 8000 },
    ]);
    expect(piecesOf({ start: 0, end: 6500 })).toHaveLength(1);
  });

  test('the scrubber stays within its day', () => {
    const day = { start: 1000, end: 5000 };
    expect([-1, 0.25, 2].map((share) => momentAt(day, share))).toEqual([1000, 2000, 5000]);
    expect([0, 2000, 9000].map((moment) => shareOf(day, moment))).toEqual([0, 0.25, 1]);
  });
});

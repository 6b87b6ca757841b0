import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

test('the phone builds ask only for what the app uses', () => {
  const cli = fileURLToPath(new URL('../../../../node_modules/expo/bin/cli', import.meta.url));
  const options = {
    cwd: new URL('../..', import.meta.url),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  };
  const { ios, android } = JSON.parse(
    execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], options).toString(),
  )._internal.modResults;

  const reasons = Object.keys(ios.infoPlist).flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? []);
  expect(reasons.sort()).toEqual(['Camera', 'FaceID', 'LocalNetwork', 'Microphone', 'PhotoLibrary']);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);

  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { videoPrograms } from '../../../../scripts/lib/mediamtx.js';
import { freePorts, untilListening } from '../../../../tools/simulators/camera/ports.ts';
import { recorderAt } from '../providers/mediamtx/index.ts';
import { scratchFolder } from '../testing/installation.ts';
import { launch } from '../testing/process.ts';

const PASSWORD = 'password-of-the-recorder';

test('the recorder command says what it lacks, then runs MediaMTX until it is stopped', async () => {
  const cwd = scratchFolder();
  const port = await freePorts(3);
  const RECORDER_URL = `http://crm:${PASSWORD}@127.0.0.1:${port}`;
  const run = (env: Record<string, string>) => launch({ cwd, args: ['recorder'], env });
  expect(await run({}).ended).toEqual({ code: 1, output: expect.stringMatching(/^Set RECORDER_URL/) });
  expect(await run({ RECORDER_URL, MEDIAMTX: join(cwd, 'absent') }).ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^Install MediaMTX/),
  });

  const { child, ended } = run({ RECORDER_URL, MEDIAMTX: videoPrograms().mediamtx });
  onTestFinished(() => void child.kill());
  await untilListening(port);
  expect((await recorderAt(RECORDER_URL).paths()).size).toBe(1);
  child.kill();
  const { code, output } = await ended;
  expect(code).toBe(0);
  expect(output.match(/listener opened on \S+/g)?.sort()).toEqual(
    [0, 1, 2].map((step) => `listener opened on 127.0.0.1:${port + step}`),
  );
  expect(output + readFileSync(join(cwd, 'data/recorder/mediamtx.yml'), 'utf8')).not.toContain(PASSWORD);
  await expect(recorderAt(RECORDER_URL).paths()).rejects.toThrow(/does not answer/);
});

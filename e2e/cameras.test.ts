import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumOptions } from '../scripts/lib/chromium.js';
import { videoPrograms } from '../scripts/lib/mediamtx.js';
import {
  FULL_WIDTH,
  LOW_WIDTH,
  MARKER_CYCLE_S,
  pitchOf,
  pushAlert,
  startCamera,
  startRecorder,
  startSpeaker,
  type StandInCamera,
} from '../tools/simulators/camera/index.ts';
import { button, field, openFromMenu, sheet, signIn, text } from './support/app.ts';
import { test as base, expect } from './support/fixtures.ts';

const programs = videoPrograms();
const TONE_HZ = 600;
const PATIENTLY = { timeout: 45_000, intervals: [250] };

const test = base.extend<{ device: StandInCamera }>({
  launchOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'retail-crm-tone-'));
      const tone = join(folder, 'tone.wav');
      execFileSync(programs.ffmpeg, ['-v', 'quiet', '-f', 'lavfi', '-i', `sine=${TONE_HZ}:duration=10`, tone]);
      const { args, ...options } = chromiumOptions();
      const microphone = ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${tone}`];
      await provide({ ...options, args: [...args, ...microphone] });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  async device({ server, shop }, provide) {
    const [device, recorder] = await Promise.all([startCamera(programs), startRecorder(programs)]);
    await server.admin.put(`/branches/${shop.branch.id}/recorder`, { url: recorder.url });
    await provide(device);
    await Promise.all([device.close(), recorder.close()]);
  },
});

const video = (page: Page) => page.locator('video').filter({ visible: true });

async function expectToPlay(page: Page, width: number) {
  const playingWidth = () =>
    page.evaluate(async () => {
      const videos = [...document.querySelectorAll('video')];
      const before = videos[0]?.currentTime;
      await new Promise((resolve) => setTimeout(resolve, 400));
      return videos.length === 1 && before > 0 && videos[0].currentTime > before && videos[0].videoWidth;
    });
  await expect.poll(playingWidth, PATIENTLY).toBe(width);
}

/** The second of the minute at which the picture on screen was filmed, by the stand-in's marker. */
async function secondOnScreen(page: Page) {
  const share = await video(page).evaluate((element: HTMLVideoElement) => {
    const { videoWidth: width, videoHeight: height } = element;
    const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
    canvas.drawImage(element, 0, 0);
    const greens = [...canvas.getImageData(0, height - 8, width, 1).data].filter((_, index) => index % 4 === 1);
    return greens.indexOf(Math.max(...greens)) / width;
  });
  return share * MARKER_CYCLE_S;
}

test('live video plays in both qualities, follows a swipe, carries a voice and outlives an outage', async ({
  page,
  server,
  shop,
  device,
}) => {
  test.slow();
  const add = (name: string, fields = {}) =>
    server.admin.post('/cameras', { branchId: shop.branch.id, name, ...device.settings, ...fields });
  await add('Door');
  await add('Yard', { sourceUrl: device.settings.lowSourceUrl, lowSourceUrl: null, hasSpeaker: false });
  await page.context().grantPermissions(['microphone']);
  await signIn(page, server.admin);
  await openFromMenu(page, 'Surveillance');
  await button(page, 'Door').click();
  await expectToPlay(page, FULL_WIDTH);

  await button(page, 'Talk').hover();
  await page.mouse.down();
  await expect.poll(() => device.speaker.lastSound().length).toBeGreaterThan(12_000);
  await page.mouse.up();
  await expect.poll(() => device.speaker.isOpen).toBe(false);
  expect(pitchOf(device.speaker.lastSound()).hertz).toBe(TONE_HZ);

  await video(page).hover();
  await page.mouse.wheel(390, 0);
  await expect(page.getByRole('heading', { name: 'Yard' })).toBeVisible();
  await expectToPlay(page, LOW_WIDTH);
  await expect(button(page, 'Talk')).toBeDisabled();
  await expect(text(page, 'This camera has no speaker.')).toBeVisible();
  await button(page, 'Previous camera').click();
  await expectToPlay(page, FULL_WIDTH);

  await device.powerOff();
  await expect(button(page, 'Switch to economy')).toBeVisible(PATIENTLY);
  await expect(text(page, 'No video. Trying again in 4 s.')).toBeVisible();
  await device.powerOn();
  await expectToPlay(page, FULL_WIDTH);

  await page.getByRole('radio', { name: 'Economy' }).click();
  await expectToPlay(page, LOW_WIDTH);
  await page.context().setOffline(true);
  await expect(text(page, 'No connection')).toBeVisible();
});

test('scrubbing and a recognition each play the right recorded moment', async ({ page, server, shop, device }) => {
  // At noon in the branch, the recording lies in the middle of the timeline and no midnight cuts it.
  const hoursBehind = new Date().getUTCHours() - 12;
  const timezone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
  await server.admin.patch(`/branches/${shop.branch.id}`, { timezone });
  const camera = await server.admin.post('/cameras', { branchId: shop.branch.id, name: 'Door', ...device.settings });
  const date = new Date().toLocaleDateString('sv', { timeZone: timezone });
  const spans = async () => (await server.admin.get(`/cameras/${camera.id}/recordings?date=${date}`)).spans;
  await signIn(page, server.admin);
  const recordedMs = async () =>
    (await spans()).map(({ start, end }: any) => Date.parse(end) - Date.parse(start))[0] ?? 0;
  await expect.poll(recordedMs, PATIENTLY).toBeGreaterThan(14_000);
  const start = Date.parse((await spans())[0].start);

  async function expectToPlayFrom(moment: number) {
    await expectToPlay(page, FULL_WIDTH);
    await button(page, 'Pause').click();
    const played = await video(page).evaluate((element: HTMLVideoElement) => element.currentTime);
    const shown = await secondOnScreen(page);
    const clock = Number((await page.getByRole('timer').innerText()).slice(-2));
    for (const second of [moment / 1000 + played, clock]) {
      const apart = Math.abs(shown - (second % MARKER_CYCLE_S));
      expect(Math.min(apart, MARKER_CYCLE_S - apart)).toBeLessThan(3);
    }
  }

  await openFromMenu(page, 'Surveillance');
  await expect(button(page, 'Door').locator('img')).toHaveJSProperty('naturalWidth', FULL_WIDTH);
  await button(page, 'Door').click();
  await button(page, 'Recordings').click();
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  const scrubTo = (x: number) =>
    timeline.dragTo(timeline, { sourcePosition: { x: 20, y: 30 }, targetPosition: { x, y: 30 } });
  await scrubTo(290);
  await expect(text(page, 'Nothing was recorded after this moment.')).toBeVisible();
  await scrubTo(100);
  await expectToPlayFrom(start);
  await field(page, 'Date').fill('2026-03-01');
  await expect(text(page, /^Nothing was recorded on this day/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Recognitions').click();
  await button(page, 'Connect recognitions').first().click();
  await button(page, 'Make a new address').click();
  const intake = await text(sheet(page), /^http.*recognitions/).innerText();
  await pushAlert(intake, { target: 'human', time: new Date(start + 8000).toISOString() });
  await button(page, 'Done').click();
  await expect(page.getByRole('img', { name: 'Snapshot' })).toHaveJSProperty('naturalWidth', FULL_WIDTH, PATIENTLY);
  await button(page, /Person/).click();
  await expectToPlayFrom(start + 5000);
});

test('without a recorder the section says so, cameras can be set up, and Talk gives its reasons', async ({
  page,
  server,
  shop,
}) => {
  await signIn(page, server.admin);
  await openFromMenu(page, 'Surveillance');
  await expect(text(page, 'No video recorder is set up for this branch.')).toBeVisible();

  await button(page, 'Add camera').click();
  await field(page, 'Name').fill('Door');
  await field(page, 'Main stream address').fill('192.168.1.64');
  await page.getByRole('switch', { name: 'Has an economy stream' }).click();
  await button(page, 'Save').click();
  await expect(text(page, /^Give an address such as/)).toBeVisible();
  const speaker = await startSpeaker({ login: 'admin', password: 'another' });
  await field(page, 'Main stream address').fill('rtsp://admin:secret@127.0.0.1/door');
  await button(page, 'Save').click();

  await button(page, 'Edit Door').click();
  await expect(field(page, 'Main stream address')).toHaveValue('');
  await page.getByRole('switch', { name: 'Has a speaker' }).click();
  await field(page, "Camera's web port").fill(String(speaker.port));
  await button(page, 'Save').click();
  // The tile is being redrawn after the save, and a browser drops a click whose target is replaced mid-press.
  await expect(async () => {
    if (await button(page, 'Door').isVisible()) await button(page, 'Door').click({ timeout: 2000 });
    await expect(button(page, 'Talk')).toBeVisible({ timeout: 3000 });
  }).toPass();

  async function holdTalkUntil(reason: string) {
    await button(page, 'Talk').hover();
    await page.mouse.down();
    await expect(text(page, reason)).toBeVisible();
    await page.mouse.up();
    await expect(button(page, 'Talk')).toBeDisabled();
    await button(page, 'Retry').click();
  }
  await page.context().grantPermissions([]);
  await holdTalkUntil('The microphone is not allowed.');
  await page.context().grantPermissions(['microphone']);
  await holdTalkUntil('The camera did not take the sound: HTTP 401.');
  await speaker.close();

  await button(page, 'Back').click();
  await button(page, 'Edit Door').click();
  await button(page, 'Remove camera').click();
  await button(sheet(page), 'Remove camera').click();
  await expect(text(page, 'This branch has no cameras yet.')).toBeVisible();
  expect((await server.admin.get(`/cameras?branchId=${shop.branch.id}`)).items).toEqual([]);
});

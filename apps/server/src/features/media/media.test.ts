import { MAX_IMAGE_BYTES } from '@crm/core/media';
import { expect, test } from 'vitest';
import { imageForm, PIXEL } from '../../testing/images.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire } from '../../testing/shop.ts';
import { deleteImages, storeImage } from './index.ts';

const server = serverForTests();

test('an upload comes back unchanged, to its uploader alone until it is sent', async () => {
  const uploader = await hire(server.admin, []);
  const { key } = await uploader.post('/media', imageForm());
  expect(await uploader.get(`/media/${key}`)).toEqual(PIXEL);
  expect((await server.admin.send('GET', `/media/${key}`)).status).toBe(403);
  expect((await server.nobody.send('GET', `/media/${key}`)).status).toBe(401);
});

test.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg"/>', '%PDF-1.7\n'])(
  'a file holding %j is refused, whatever its name and type claim',
  async (content) => {
    expect(await server.admin.refusal('/media', imageForm(content))).toBe('400 not_an_image');
  },
);

test('10 MB is accepted and a byte more is refused', async () => {
  const ofSize = (size: number) => imageForm(Buffer.concat([PIXEL], size));
  expect(await server.admin.post('/media', ofSize(MAX_IMAGE_BYTES))).toHaveProperty('key');
  expect(await server.admin.send('POST', '/media', ofSize(MAX_IMAGE_BYTES + 1))).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('10 MB') },
  });
});

test('an image that the server stored is for admins, until it is deleted', async () => {
  const { db, now } = server.context;
  const key = await storeImage(db, { bytes: PIXEL, at: now() });
  expect(await server.admin.get(`/media/${key}`)).toEqual(PIXEL);
  expect((await (await hire(server.admin, [])).send('GET', `/media/${key}`)).status).toBe(403);
  await deleteImages(db, [key]);
  expect((await server.admin.send('GET', `/media/${key}`)).status).toBe(404);
});

import { z } from 'zod';
import { defineErrors, endpoint, id } from '../contract/index.ts';

export const MAX_IMAGE_MB = 10;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MB * 2 ** 20;

export const mediaErrors = defineErrors({
  not_an_image: [400, 'This file is not a JPEG, PNG, WebP or GIF image.'],
});

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    access: 'staff',
    summary: `Upload an image of up to ${MAX_IMAGE_MB} MB`,
    upload: { maxBytes: MAX_IMAGE_BYTES },
    reply: z.object({ key: z.string() }),
  }),
  read: endpoint({
    method: 'GET',
    path: '/media/:key',
    access: 'staff',
    summary: 'An image: a photo for those who may see its message, a camera snapshot for admins',
    params: z.object({ key: id }),
  }),
};

import { commonErrors, found } from '@crm/core/contract';
import { mediaApi } from '@crm/core/media';
import type { Feature } from '../../platform/context.ts';
import { readUpload } from '../../platform/files.ts';
import { route, type Actor } from '../../platform/route.ts';
import { findImage, storeImage } from './store.ts';

/** `isSharedWith` says whether someone else's upload has been sent where this user can see it. */
export const mediaFeature = (isSharedWith: (actor: Actor, key: string) => Promise<boolean>): Feature => ({
  routes: [
    route(mediaApi.upload, async ({ db, now, user, request }) => {
      const { bytes } = await readUpload(request, mediaApi.upload.upload);
      return { key: await storeImage(db, { bytes, at: now(), userId: user.id }) };
    }),

    route(mediaApi.read, async (call) => {
      const { db, user, params, reply } = call;
      const { userId, type } = found(await findImage(db, params.key));
      const isOwn = userId === null ? user.role === 'admin' : userId === user.id;
      if (!isOwn && !(await isSharedWith(call, params.key))) throw commonErrors.forbidden();

      const { bytes } = found(
        await db.selectFrom('media').select('bytes').where('key', '=', params.key).executeTakeFirst(),
      );
      // Phones are shared, so a cached copy must not outlive the session that fetched it.
      reply.header('cache-control', 'private, max-age=86400, immutable').header('vary', 'authorization').type(type);
      return bytes;
    }),
  ],
});

import { chatApi } from '@crm/core/chat';
import { commonErrors } from '@crm/core/contract';
import { MAX_IMAGE_BYTES, MAX_IMAGE_MB, mediaApi } from '@crm/core/media';
import type { ImagePickerAsset } from 'expo-image-picker';
import { create } from 'zustand';
import { apiOf } from '@/services/api';
import { newId } from '@/services/ids';
import { queryClient } from '@/services/queries';
import { useUser } from '@/services/session';
import { threadKey } from './useMessages';

/** A message on its way. Its id stays the same on every try, so a retry after a lost reply sends nothing twice. */
export interface Unsent {
  id: string;
  roomId: string;
  senderId: string;
  text?: string;
  photo?: ImagePickerAsset;
  photoKey?: string;
  error?: unknown;
}

// Outside the screen, so that leaving a room neither stops an upload nor loses a message that failed.
const useStore = create<{ all: Unsent[] }>(() => ({ all: [] }));

function amend(id: string, change: Partial<Unsent>): void {
  useStore.setState(({ all }) => ({ all: all.map((one) => (one.id === id ? { ...one, ...change } : one)) }));
}

export function discard(id: string): void {
  useStore.setState(({ all }) => ({ all: all.filter((one) => one.id !== id) }));
}

async function upload({ id, senderId }: Unsent, { file, uri, fileName, fileSize = 0, mimeType }: ImagePickerAsset) {
  if (fileSize > MAX_IMAGE_BYTES) throw commonErrors.too_large({ limit: `${MAX_IMAGE_MB} MB` });
  const form = new FormData();
  // The picker gives a File in a browser. React Native's FormData reads a file from its address.
  form.append('file', file ?? ({ uri, name: fileName ?? 'photo', type: mimeType ?? 'image/jpeg' } as unknown as Blob));
  const { key } = await apiOf(senderId)(mediaApi.upload, undefined, { form });
  amend(id, { photoKey: key });
  return key;
}

let lastPost: Promise<unknown> = Promise.resolve();

export async function deliver(message: Unsent): Promise<void> {
  const { id, roomId, senderId, text, photo } = message;
  amend(id, { error: undefined });
  try {
    const photoKey = message.photoKey ?? (photo && (await upload(message, photo)));
    const post = () => apiOf(senderId)(chatApi.send, { params: { id: roomId }, body: { id, text, photoKey } });
    // One at a time, so that lines typed quickly arrive in order.
    await (lastPost = lastPost.then(post, post));
    await queryClient.invalidateQueries({ queryKey: threadKey(roomId) });
    discard(id);
  } catch (error) {
    amend(id, { error });
  }
}

export function useUnsent(roomId: string) {
  const senderId = useUser().id;
  const unsent = useStore(({ all }) => all).filter((one) => one.roomId === roomId && one.senderId === senderId);
  function send(content: Pick<Unsent, 'text' | 'photo'>) {
    const message = { id: newId(), roomId, senderId, ...content };
    useStore.setState(({ all }) => ({ all: [...all, message] }));
    void deliver(message);
  }
  return { unsent, send };
}

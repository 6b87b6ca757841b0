// The web build puts BUILD, this build's name, and FILES, its addresses, above this line.
/* global BUILD, FILES */
const PAGE = '/index.html';
const PAGE_TIMEOUT_MS = 3000;

const kept = (request) => caches.match(request, { cacheName: BUILD, ignoreVary: true });

/** The server's page if it comes quickly, so that an update shows at the next reload. */
async function page(request) {
  const fresh = await fetch(request.url, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS), redirect: 'error' })
    // Read here, or the time-out would cut off a page that is still arriving.
    .then(async (response) => response.ok && new Response(await response.blob(), response))
    .catch(() => undefined);
  return fresh || (await kept(PAGE)) || fetch(request);
}

async function dropOtherBuilds() {
  for (const name of await caches.keys()) if (name !== BUILD) await caches.delete(name);
  await self.clients.claim();
}

self.addEventListener('install', (event) => {
  const stored = caches.open(BUILD).then((cache) => cache.addAll(FILES));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (FILES.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});

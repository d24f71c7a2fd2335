// Lets the app reload with no signal. The page fills the cache: see offline-copy.web.ts.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { scope } = self.registration;
  if (request.method !== 'GET' || !request.url.startsWith(scope)) return;
  event.respondWith(request.mode === 'navigate' ? newestPage(scope) : hashedFile(request));
});

const PAGE_WAIT_MS = 2000;

async function newestPage(url) {
  const kept = await caches.match(url, { ignoreVary: true });
  if (!kept) return fetch(url);
  const fresh = await fetch(url, { signal: AbortSignal.timeout(PAGE_WAIT_MS) }).catch(() => null);
  return fresh?.ok ? fresh : kept;
}

async function hashedFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

/* global self, caches, BUILD */
// Keeps the app's own files, never the API's replies. The build adds BUILD: { id, files }.

self.addEventListener('install', (event) => {
  const saving = caches.open(BUILD.id).then((cache) => cache.addAll(BUILD.files));
  event.waitUntil(saving.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
  const dropOlder = (ids) => ids.filter((id) => id !== BUILD.id).map((id) => caches.delete(id));
  const cleaning = caches.keys().then((ids) => Promise.all(dropOlder(ids)));
  event.waitUntil(cleaning.then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const isScreen = request.mode === 'navigate' && !/^\/(api|console|healthz)\b/.test(pathname);
  if (!isScreen && !BUILD.files.includes(pathname)) return;
  const saved = () => caches.match(isScreen ? '/index.html' : pathname, { ignoreVary: true });
  event.respondWith(fetch(request).catch(saved));
});

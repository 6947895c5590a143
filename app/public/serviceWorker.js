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
  const saved = (path) => caches.match(path, { ignoreVary: true });
  if (BUILD.files.includes(pathname)) {
    event.respondWith(saved(pathname).then((response) => response ?? fetch(request)));
  } else if (request.mode === 'navigate' && !/^\/(api|console|healthz)\b/.test(pathname)) {
    event.respondWith(fetch(request).catch(() => saved('/index.html')));
  }
});

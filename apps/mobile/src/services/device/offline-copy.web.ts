/** Caches each file of the app that this page loads, for the service worker to serve offline. */
export async function keepOfflineCopy(): Promise<void> {
  // Browsers offer service workers only on HTTPS and localhost.
  if (!window.isSecureContext) return;
  const { scope } = await navigator.serviceWorker.register('/app/service-worker.js');

  // The scripts' names hold their hashes, so they name the release.
  const release = Array.from(document.querySelectorAll('script[defer]'), (script) =>
    script.getAttribute('src'),
  ).join();
  const cache = await caches.open(release);
  const keep = async (url: string): Promise<void> => {
    if (url.startsWith(scope) && !(await cache.match(url))) await cache.add(url).catch(() => {});
  };
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries()) void keep(name);
  }).observe({ type: 'resource', buffered: true });

  await keep(scope);
  for (const name of await caches.keys()) if (name !== release) await caches.delete(name);
}

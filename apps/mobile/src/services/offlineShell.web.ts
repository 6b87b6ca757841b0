/** Has the browser keep the app's files, so that a reload works with no server. Browsers allow it only over HTTPS. */
export function keepAppOffline(): void {
  // If the server is away just now, the worker that is already installed carries on.
  if (!__DEV__ && isSecureContext) navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

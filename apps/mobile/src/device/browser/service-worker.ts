/**
 * Keeps the app's own files for a start with no connection. A new release takes over only before
 * the user has touched the page, so that it interrupts no payment and loses no typing.
 */
export async function registerServiceWorker(): Promise<void> {
  let isTouched = false;
  for (const event of ['pointerdown', 'keydown', 'click'])
    addEventListener(event, () => (isTouched = true), { capture: true, once: true });

  // Absent on a page that is not served over HTTPS.
  const registration = await navigator.serviceWorker?.register('/service-worker.js');
  if (!registration) return;

  const takeOver = () => {
    if (!registration.waiting || !registration.active || isTouched) return;
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' }, []);
  };
  const follow = () => registration.installing?.addEventListener('statechange', takeOver);
  registration.addEventListener('updatefound', follow);
  follow();
  takeOver();
  // It fails with no connection, and the next opening asks again.
  await registration.update().catch(() => {});
}

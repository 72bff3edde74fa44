// Sign-in and pay pages end here. A channel reaches the app even when they cut `window.opener`.
new BroadcastChannel('external-page-return').postMessage(location.href);
window.close();
// Only a window that the app opened can close itself. Any other goes on to the app.
setTimeout(() => location.replace('/'), 500);

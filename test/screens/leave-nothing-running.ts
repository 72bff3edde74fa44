import { globalAgent } from 'node:http';

// A phone ends an app's timers and sockets with its process. Here the process goes on to other files.
let hasEnded = false;

for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (callback, ...timing) =>
    startTimer((...args) => hasEnded || callback(...args), ...timing).unref();
}

afterAll(() => {
  hasEnded = true;
  globalAgent.destroy();
});

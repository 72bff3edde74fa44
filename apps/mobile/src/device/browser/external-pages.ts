import type { ExternalPages } from '../external-pages.ts';

const CLOSED_CHECK_MS = 300;

const pause = () => new Promise((resolve) => setTimeout(resolve, CLOSED_CHECK_MS));

export const externalPages: ExternalPages = {
  returnUrl: `${location.origin}/return.html`,
  keepsCookies: true,

  reserve() {
    const popup = window.open('', '_blank', 'popup,width=480,height=760');
    return {
      async show(url) {
        if (!popup) throw new Error('The browser blocked the window');
        if (!popup.closed) popup.location.replace(url);
        while (!popup.closed) await pause();
        // The return page's message may still be on its way.
        await pause();
      },
      discard: () => popup?.close(),
    };
  },

  onReturn(listener) {
    const channel = new BroadcastChannel('external-page-return');
    channel.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data));
    return () => channel.close();
  },
};

import helmet from 'helmet';
import type { Settings } from '../settings.ts';

const MAP_TILES = 'https://tiles.openfreemap.org';

/** The security headers of both web apps. */
export const pageHeaders = ({ PUBLIC_URL }: Settings) =>
  helmet({
    // It would cut the app off from its sign-in and pay windows.
    crossOriginOpenerPolicy: false,
    // With no referrer at all, browsers also blank the Origin that the console's writes are checked by.
    referrerPolicy: { policy: 'same-origin' },
    contentSecurityPolicy: {
      directives: {
        // pdf.js decodes some images in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', PUBLIC_URL, MAP_TILES],
        workerSrc: ["'self'", 'blob:'],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: null,
      },
    },
  });

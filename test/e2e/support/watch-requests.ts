import type { BrowserContext } from '@playwright/test';

/** All that the app and the console may keep asking for, and how many seconds apart. */
const POLLING: [RegExp, number][] = [
  // Each request that fails prompts one as well.
  [/^GET \/health/, 0.2],
  [/^GET \/v1\/(dashboard|accounts|loads\/|purchases\/)/, 2],
  [/^POST \/v1\/purchases\/outcome|^GET \/v1\/(licence|registration)\/renewals\//, 3],
  [/^POST \/v1\/parking\/sessions\/.*\/stop|^GET \/v1\/.*deliveredId/, 3],
  [/^POST \/v1\/auth\/sign-out/, 5],
  [/^GET \/v1\/privacy\/deletion/, 10],
  [
    /^PUT \/v1\/(reports|files)\/|^GET \/v1\/staff\/(queues|desk\/queues|permits\/renewals|reports\/map)/,
    15,
  ],
  [/^GET \/v1\/(forecasts|help\/requests\/)/, 30],
  [
    /^POST \/v1\/quotes|^GET \/v1\/staff\/(overview|payments|refunds|desk\/refunds|captures|loads|test-centres)/,
    60,
  ],
];

/** One action can outdate a read several times, as a payment begins, is confirmed and is delivered. */
const REREADS = 10;

/** Gives a list that fills with each request which a screen, left alone, repeats beyond its polling. */
export async function watchRequests(context: BrowserContext) {
  const runaways = new Set<string>();
  const counts = new Map<string, number>();
  let aloneSinceMs = Date.now();

  await context.exposeFunction('noteUserAction', () => {
    counts.clear();
    aloneSinceMs = Date.now();
  });
  await context.addInitScript(() => {
    for (const event of ['click', 'keydown', 'input', 'pageshow'])
      addEventListener(event, () => void window.noteUserAction().catch(() => {}), true);
  });

  context.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    // A card's exchange is many requests to one address.
    if (!/^\/(v1|health)/.test(pathname) || pathname.startsWith('/v1/taps/')) return;
    const name = `${request.method()} ${pathname}${search}`;
    const seconds = POLLING.find(([pattern]) => pattern.test(name))?.[1] ?? Infinity;
    counts.set(name, (counts.get(name) ?? 0) + 1);
    if (counts.get(name) > REREADS + (Date.now() - aloneSinceMs) / (seconds * 1000))
      runaways.add(name);
  });
  return runaways;
}

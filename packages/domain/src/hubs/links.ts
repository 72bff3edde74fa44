import type { DECLARED } from '../services/index.ts';

interface HubScreens {
  '/': [];
  '/assistant': [];
  '/documents': [];
  '/documents/:kind/:id': [];
  '/history': [];
  '/notifications': [];
  '/notifications/channels': [];
  '/payments/:id': [];
  '/privacy': [];
  '/privacy/delete': [];
  '/profile': [];
  '/saved-cards': [];
  '/services': [];
}

type Screens = HubScreens & typeof DECLARED.screens;

type InPath<Path> = Path extends `${infer First}/${infer Rest}`
  ? InPath<First> | InPath<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;

type Values<Path extends keyof Screens> = Record<InPath<Path>, string> &
  Partial<Record<Screens[Path][number], string | number>>;

/** The link to one of the app's screens: `linkTo('/parking/sessions/:id/extend', { id, minutes })`. */
export function linkTo<Path extends keyof Screens>(
  path: Path,
  ...[values]: [InPath<Path>] extends [never] ? [Values<Path>?] : [Values<Path>]
): string {
  let link: string = path;
  const query: string[] = [];
  for (const [name, value] of Object.entries<string | number | undefined>(values ?? {})) {
    if (value === undefined) continue;
    if (path.includes(`:${name}`)) link = link.replace(`:${name}`, encodeURIComponent(value));
    else query.push(`${name}=${encodeURIComponent(value)}`);
  }
  return query.length > 0 ? `${link}?${query.join('&')}` : link;
}

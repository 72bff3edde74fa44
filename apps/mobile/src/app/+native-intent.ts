/** A return from a sign-in or pay page is an event for the screen that is open, not a screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!/^\w+:\/\/return\b/.test(path)) return path;
  return initial ? '/' : null;
}

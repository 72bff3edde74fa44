import { randomUUID } from 'node:crypto';
import type { City } from './start-city.ts';
import type { signIn } from './users.ts';

/** Registers a phone for the user's sign-in, and gives a function that lists what was pushed to it. */
export async function registerPhone(
  city: City,
  user: Awaited<ReturnType<typeof signIn>>,
  name = `phone-${randomUUID()}`,
) {
  const token = `ExponentPushToken[${name}]`;
  await user.call('PUT /v1/notifications/push-token', { body: { token } });
  return () => city.standIns.push.messages().filter(({ to }) => to === token);
}

import { randomUUID } from 'expo-crypto';
import type { Device } from '../../apps/mobile/src/device/index.ts';

const TOKEN_KEY = 'development/push-token';

/** Lets a browser play a phone that grants permission, so that its pushes show on the stand-ins' page. */
export function simulatePush({ notifications, localDatabase }: Device): Device['notifications'] {
  const pushToken = async () => (await localDatabase.get(TOKEN_KEY)) ?? undefined;
  return {
    ...notifications,
    pushToken,
    permission: async () => ((await pushToken()) ? 'granted' : 'undetermined'),
    requestPermission: () =>
      localDatabase.set(TOKEN_KEY, `ExponentPushToken[browser-${randomUUID()}]`),
  };
}

import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, type Thunk } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { defineRecord } from '../../storage/index.ts';
import { useRequestPermissionMutation } from './queries.ts';

const hasAsked = defineRecord<boolean>('device', 'asked-to-notify');

const claimTheOneAsking =
  (): Thunk<boolean> =>
  async (_dispatch, _getState, { device, storage }) => {
    if (
      (await storage.read(hasAsked)) ||
      (await device.notifications.permission()) !== 'undetermined'
    )
      return false;
    await storage.write(hasAsked, true);
    return true;
  };

/** For the screen where the reason is plain. After a refusal, only the user's own tap asks again. */
export function useAskForPermissionOnce(): void {
  const dispatch = useAppDispatch();
  const [request] = useRequestPermissionMutation();
  useEffect(() => {
    void dispatch(claimTheOneAsking()).then((mayAsk) => (mayAsk ? request() : undefined));
  }, [dispatch, request]);
}

export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  useEffect(
    () =>
      notifications.onOpen((link) => {
        // Anyone who learns a push token can send to it, so only the app's own screens are opened.
        if (/^\/\w/.test(link)) router.navigate(link);
      }),
    [notifications],
  );
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { asFailure, useAppDispatch, type Failure, type Thunk } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { accountsChanged } from './queries.ts';
import { relay } from './relay.ts';
import { texts } from './texts.ts';

/** Undefined until the phone has answered. */
export function useHasNfc(): boolean | undefined {
  const { nfc } = useDevice();
  const [isOn, setIsOn] = useState<boolean>();
  useEffect(() => nfc.watch(setIsOn), [nfc]);
  return isOn;
}

const INTERRUPTED: Failure = { code: 'tapInterrupted', params: undefined };
const asInterruption = () => Promise.reject(INTERRUPTED);

const tapCard =
  (prompt: string, onConnect: () => void): Thunk<string | undefined> =>
  async (dispatch, _getState, { client, device: { nfc } }) => {
    try {
      const transceive = await nfc.connect(prompt).catch(asInterruption);
      if (!transceive) return undefined;
      onConnect();
      return await relay(client, (command) => transceive(command).catch(asInterruption));
    } finally {
      void nfc.close();
      dispatch(accountsChanged());
    }
  };

/** One scan at a time, which ends when the screen or the app is left. */
export function useTap(onDone?: (tagId: string) => unknown) {
  const t = useTexts(texts);
  const { nfc } = useDevice();
  const dispatch = useAppDispatch();
  const [phase, setPhase] = useState<'idle' | 'scanning' | 'exchanging'>('idle');
  const [failure, setFailure] = useState<Failure>();

  useFocusEffect(
    useCallback(() => {
      // iOS reports "inactive" for as long as its own scanning sheet is up.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') void nfc.close();
      });
      return () => {
        subscription.remove();
        void nfc.close();
      };
    }, [nfc]),
  );

  const begin = async () => {
    setFailure(undefined);
    setPhase('scanning');
    try {
      const tagId = await dispatch(tapCard(t.phases.scanning, () => setPhase('exchanging')));
      if (tagId) onDone?.(tagId);
    } catch (error) {
      setFailure(asFailure(error));
    }
    setPhase('idle');
  };

  return { phase, failure, begin, stop: nfc.close };
}

export type Tap = ReturnType<typeof useTap>;

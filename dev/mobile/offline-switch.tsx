import { useState } from 'react';
import type { Device } from '../../apps/mobile/src/device/index.ts';
import { Control } from './dev-panel.tsx';

/** A network that can be cut. The app sends nothing while it finds the server out of reach. */
export function createSwitchedNetwork(network: Device['network']) {
  let isCut = false;
  const listeners = new Set<() => void>();
  return {
    reaches: async (url: string) => !isCut && network.reaches(url),
    onChange(listener: () => void) {
      const subscription = network.onChange(listener);
      listeners.add(listener);
      return {
        remove() {
          subscription.remove();
          listeners.delete(listener);
        },
      };
    },
    setCut(value: boolean) {
      isCut = value;
      for (const listener of listeners) listener();
    },
  };
}

export function OfflineSwitch({ network }: { network: ReturnType<typeof createSwitchedNetwork> }) {
  const [isCut, setIsCut] = useState(false);
  const toggle = () => {
    network.setCut(!isCut);
    setIsCut(!isCut);
  };
  return <Control label={isCut ? 'Go online' : 'Go offline'} onPress={toggle} />;
}

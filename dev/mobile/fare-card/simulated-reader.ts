import type { LocalDatabase, Nfc } from '../../../apps/mobile/src/device/index.ts';
import {
  createSimulatedCard,
  pulledAway,
  type ChipMemory,
  type PullAway,
} from './simulated-card.ts';

export const TAG_IDS = { usual: '0123456789', other: '9876543210' };

interface Presentation {
  tagId: string;
  pullAway?: PullAway;
}

/** An NFC reader to which cards are presented by a call. Their chips are kept in `store`. */
export function createSimulatedReader(store: Pick<LocalDatabase, 'get' | 'set'>) {
  const watchers = new Set<(isOn: boolean) => void>();
  let isOn = true;
  let endScan: ((presented?: Presentation) => void) | undefined;
  let heldReady: Presentation | undefined;

  const nfc: Nfc = {
    watch(watcher) {
      watchers.add(watcher);
      watcher(isOn);
      return () => void watchers.delete(watcher);
    },
    async connect() {
      const presented =
        heldReady ??
        (await new Promise<Presentation | undefined>((resolve) => (endScan = resolve)));
      [heldReady, endScan] = [undefined, undefined];
      if (!presented) return undefined;

      const key = `simulated-card.${presented.tagId}`;
      const saved = await store.get(key);
      const card = createSimulatedCard(
        presented.tagId,
        saved ? (JSON.parse(saved) as ChipMemory) : undefined,
      );
      const transceive = presented.pullAway
        ? pulledAway(card, presented.pullAway)
        : card.transceive;
      return async (command) => {
        try {
          return await transceive(command);
        } finally {
          await store.set(key, JSON.stringify(card.memory()));
        }
      };
    },
    close: async () => endScan?.(),
  };

  return {
    ...nfc,
    /** With no scan open, the card is held ready for the next. */
    present(presentation: Presentation) {
      if (endScan) endScan(presentation);
      else heldReady = presentation;
    },
    switchTo(isNowOn: boolean) {
      isOn = isNowOn;
      for (const watcher of watchers) watcher(isOn);
    },
  };
}

export type SimulatedReader = ReturnType<typeof createSimulatedReader>;

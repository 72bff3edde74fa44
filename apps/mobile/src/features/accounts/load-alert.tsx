import type { Load } from '@city/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Nfc from 'lucide-react-native/icons/nfc';
import Undo from 'lucide-react-native/icons/undo-2';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import { loadLink } from './kinds.ts';
import { loadStage } from './load-stage.ts';
import { texts } from './texts.ts';

const LOOKS = {
  toWrite: { icon: Nfc, tone: 'warning' },
  toCheck: { icon: Nfc, tone: 'warning' },
  waiting: { icon: Hourglass, tone: 'warning' },
  loaded: { icon: CircleCheck, tone: 'good' },
  withdrawn: { icon: Undo, tone: 'warning' },
} as const;

export function useLoadMessage(load: Load) {
  const t = useTexts(texts);
  const amount = useFormat().money(load.amountFils);
  const stage = loadStage(load);
  function hint() {
    if (stage === 'waiting') return t.kinds[load.kind].waiting;
    if (stage === 'withdrawn' && load.isReward) return t.loadHints.pointsBack;
    const needsGate = stage === 'loaded' && load.kind === 'fareCard' && load.method === 'number';
    return t.loadHints[needsGate ? 'toCollect' : stage];
  }
  return { ...LOOKS[stage], title: t.loadTitles[stage](amount), hint: hint() };
}

/** A load that is paid for and has not arrived, for Accounts and Home. */
export function LoadAlert({ load }: { load: Load }) {
  return <MessageCard {...useLoadMessage(load)} link={loadLink(load.id)} />;
}

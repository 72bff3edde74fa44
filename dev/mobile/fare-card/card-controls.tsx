import { isTagId, normaliseCode } from '@city/domain';
import { useEffect, useState } from 'react';
import { Control, ControlField } from '../dev-panel.tsx';
import type { PullAway } from './simulated-card.ts';
import { TAG_IDS, type SimulatedReader } from './simulated-reader.ts';

export function CardControls({ reader }: { reader: SimulatedReader }) {
  const [typed, setTyped] = useState(TAG_IDS.usual);
  const [isOn, setIsOn] = useState(true);
  useEffect(() => reader.watch(setIsOn), [reader]);
  if (!isOn) return <Control label="Turn NFC on" onPress={() => reader.switchTo(true)} />;

  const presenting = (pullAway?: PullAway) => ({
    isDisabled: !isTagId(typed),
    onPress: () => reader.present({ tagId: normaliseCode(typed), pullAway }),
  });
  return (
    <>
      <ControlField label="Simulated card’s number" value={typed} onChange={setTyped} />
      <Control label="Present card" {...presenting()} />
      <Control label="Present another" onPress={() => reader.present({ tagId: TAG_IDS.other })} />
      <Control label="Pull away before commit" {...presenting('beforeCommit')} />
      <Control label="Pull away after commit" {...presenting('afterCommit')} />
      <Control label="Turn NFC off" onPress={() => reader.switchTo(false)} />
    </>
  );
}

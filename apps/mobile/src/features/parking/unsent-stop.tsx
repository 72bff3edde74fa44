import type { ParkingSession } from '@city/contract';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import { meterTexts } from './metered/texts.ts';
import { StaySummary } from './stay-summary.tsx';
import { texts } from './texts.ts';

/** Takes a running session's place from the tap that ends it until the server has confirmed that. */
export function UnsentStop({ session, stoppedAt }: { session: ParkingSession; stoppedAt: string }) {
  const t = useTexts(texts);
  const meterWords = useTexts(meterTexts);
  const { time } = useFormat();
  const words = session.meter
    ? { title: meterWords.stoppedAt(time(stoppedAt)), hint: meterWords.stopUnsent }
    : { title: t.ending, hint: t.endUnsent };
  return (
    <MessageCard icon={TimerOff} tone="warning" {...words}>
      <StaySummary item={session} />
    </MessageCard>
  );
}

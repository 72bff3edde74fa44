import { addMinutes, dubaiDate, durationsUpTo, type Instant } from '@city/domain';
import { useState } from 'react';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Chips, ChipStrip, Sheet } from '../../../ui/index.ts';
import { texts } from '../texts.ts';

interface Props {
  from: Instant;
  minutes: number;
  maxMinutes: number;
  onChoose: (minutes: number) => void;
  onClose: () => void;
}

/** Each duration on sale, by the time at which it would end. */
export function UntilSheet({ from, minutes, maxMinutes, onChoose, onClose }: Props) {
  const t = useTexts(texts);
  const { date, time } = useFormat();
  const dayAfter = (duration: number) => dubaiDate(addMinutes(from, duration));
  const durations = durationsUpTo(maxMinutes);
  const days = [...new Set(durations.map(dayAfter))];
  const [chosenDay, setDay] = useState<string>();
  const day = chosenDay ?? dayAfter(Math.min(minutes, maxMinutes));
  const choose = (duration: number) => {
    onClose();
    onChoose(duration);
  };

  return (
    <Sheet title={t.parkUntil} onClose={onClose}>
      {days.length > 1 && (
        <ChipStrip label={t.day} options={days} nameOf={date} value={day} onChange={setDay} />
      )}
      <Chips
        grid
        label={t.parkUntil}
        options={durations.filter((duration) => dayAfter(duration) === day)}
        nameOf={(duration) => time(addMinutes(from, duration))}
        value={minutes}
        onChange={choose}
      />
    </Sheet>
  );
}

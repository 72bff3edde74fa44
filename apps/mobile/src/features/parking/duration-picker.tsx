import { addMinutes, MINUTE_MS, PARKING_STEP_MINUTES } from '@city/domain';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Card, Chips, Stepper, Text } from '../../ui/index.ts';
import { texts } from './texts.ts';

const PRESET_MINUTES = [30, 60, 120, 240];

interface Props {
  minutes: number;
  maxMinutes: number;
  /** When the time would begin, if not now. */
  from?: string;
  onChange: (minutes: number) => void;
}

export function DurationPicker({ minutes, maxMinutes, from, onChange }: Props) {
  const t = useTexts(texts);
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  return (
    <Card>
      <Stepper
        value={minutes}
        spokenValue={format.duration(minutes)}
        range={{ min: PARKING_STEP_MINUTES, max: maxMinutes, step: PARKING_STEP_MINUTES }}
        labels={t.steps}
        onChange={onChange}
      >
        <Text variant="title" centred>
          {format.duration(minutes)}
        </Text>
        <Text variant="caption" centred>
          {t.until(format.moment(addMinutes(from ?? now, minutes), now))}
        </Text>
      </Stepper>
      <Chips
        grid
        label={t.duration}
        options={PRESET_MINUTES.filter((preset) => preset <= maxMinutes)}
        nameOf={format.duration}
        value={minutes}
        onChange={onChange}
      />
    </Card>
  );
}

import { useNow } from '@city/client';
import type { ParkingSession } from '@city/contract';
import { addMinutes, DAY_MINUTES, minutesLeftToBuy, PARKING_STEP_MINUTES } from '@city/domain';
import { useState, type PropsWithChildren } from 'react';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Card, Chips, LinkButton, Row, Stepper, Text } from '../../../ui/index.ts';
import { meterTexts } from '../metered/texts.ts';
import { texts } from '../texts.ts';
import { UntilSheet } from './until-sheet.tsx';

const PRESET_MINUTES = [30, 60, 120, 240];

interface Props {
  minutes: number;
  maxMinutes: number;
  /** The one that the time would be added to. */
  session?: ParkingSession;
  /** For "Until I leave". */
  isLimit?: boolean;
  onChange: (minutes: number) => void;
}

export function DurationPicker({
  minutes,
  maxMinutes,
  session,
  isLimit,
  onChange,
  children,
}: PropsWithChildren<Props>) {
  const t = useTexts(texts);
  const { upTo, endsBy } = useTexts(meterTexts);
  const format = useFormat();
  const now = useNow();
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const [from, boughtMinutes] = [session?.endsAt ?? now, session?.durationMinutes ?? 0];
  const leftMinutes = minutesLeftToBuy(maxMinutes, boughtMinutes);
  const allDayMinutes = DAY_MINUTES - (boughtMinutes % DAY_MINUTES);
  return (
    <Card>
      {children}
      <Stepper
        value={minutes}
        spokenValue={format.duration(minutes)}
        range={{ min: PARKING_STEP_MINUTES, max: maxMinutes, step: PARKING_STEP_MINUTES }}
        labels={t.steps}
        onChange={onChange}
      >
        <Text variant="title" centred>
          {isLimit ? upTo(format.duration(minutes)) : format.duration(minutes)}
        </Text>
        <Text variant="caption" centred>
          {(isLimit ? endsBy : t.until)(format.moment(addMinutes(from, minutes), now))}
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
      {leftMinutes > 0 && (
        <Row wrap style={{ justifyContent: 'space-evenly', rowGap: 0, marginVertical: -8 }}>
          {allDayMinutes <= leftMinutes && (
            <LinkButton label={t.choices.allDay} onPress={() => onChange(allDayMinutes)} />
          )}
          <LinkButton label={t.choices.until} onPress={() => setIsChoosingEnd(true)} />
        </Row>
      )}
      {isChoosingEnd && (
        <UntilSheet
          from={from}
          minutes={minutes}
          maxMinutes={leftMinutes}
          onChoose={onChange}
          onClose={() => setIsChoosingEnd(false)}
        />
      )}
    </Card>
  );
}

import {
  DAY_MS,
  dubaiDate,
  dubaiTime,
  HOUR_MS,
  MAX_VIOLATION_AGE_DAYS,
  MINUTE_MS,
} from '@city/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { commonTexts, useFormat, useTexts } from '../../i18n/index.ts';
import { Button, Card, LinkButton, ListRow, Sheet, Stepper, Text } from '../../ui/index.ts';
import { formTexts } from './form-texts.ts';
import { texts } from './texts.ts';
import type { Answers } from './unsent-report.ts';

/** An hour short of the limit, which leaves time to finish the form. */
const RANGE_MS = MAX_VIOLATION_AGE_DAYS * DAY_MS - HOUR_MS;

export function TimeSeenRow({ latest }: { latest: Date }) {
  const t = useTexts(formTexts);
  const { seen } = useTexts(texts);
  const { change } = useTexts(commonTexts);
  const { date, dateTime } = useFormat();
  const { value, onChange } = useController<Answers, 'seenAt'>({ name: 'seenAt' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = dubaiTime(value).split(':');
  const steppers = [
    { labels: t.steps.day, step: DAY_MS, shown: date(dubaiDate(value)) },
    { labels: t.steps.hour, step: HOUR_MS, shown: hour },
    { labels: t.steps.minute, step: 5 * MINUTE_MS, shown: minute },
  ];

  return (
    <>
      <ListRow
        title={seen}
        detail={dateTime(value)}
        trailing={
          <LinkButton label={change} spokenLabel={t.changeTime} onPress={() => setIsOpen(true)} />
        }
      />
      {isOpen && (
        <Sheet title={seen} onClose={() => setIsOpen(false)}>
          <Card>
            {steppers.map(({ labels, step, shown }) => (
              <Stepper
                key={step}
                value={Date.parse(value)}
                spokenValue={dateTime(value)}
                range={{ min: latest.getTime() - RANGE_MS, max: latest.getTime(), step }}
                labels={labels}
                onChange={(epochMs) => onChange(new Date(epochMs).toISOString())}
              >
                <Text variant="caption" centred>
                  {labels.name}
                </Text>
                <Text variant="heading" centred>
                  {shown}
                </Text>
              </Stepper>
            ))}
          </Card>
          <Button kind="secondary" label={t.now} onPress={() => onChange(latest.toISOString())} />
          <Button label={t.done} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

import { serverNow, useFormat, useLocale, useTexts } from '@city/client';
import type { Sighting } from '@city/contract';
import { dubaiDate, formats, plateKey, plateName, plateOfKey, type Plate } from '@city/domain';
import { Button, NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useEffect, useRef } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { Notice, Panel } from '../../ui/index.ts';
import { enforcementTexts } from '../enforcement/index.ts';
import { useAskAboutCoverMutation } from './queries.ts';
import { texts } from './texts.ts';

interface Props {
  plates: Plate[];
  /** Asked at once, to the second. */
  sighting: Sighting | undefined;
}

/** "Was this car covered there at that time?" */
export function CoverQuestion({ plates, sighting }: Props) {
  const t = useTexts(texts);
  const words = useTexts(enforcementTexts);
  const locale = useLocale();
  const { code, dateTime } = useFormat();
  const [ask, { data, error, isLoading, reset }] = useAskAboutCoverMutation();
  const options = [...new Set([...(sighting ? [sighting.plate] : []), ...plates].map(plateKey))];
  const at = sighting?.at ?? serverNow();
  const form = useForm({
    initialValues: {
      plate: options[0] ?? '',
      zoneId: sighting?.zoneId ?? '',
      moment: `${dubaiDate(at)}T${formats.en.time(at)}`,
    },
    onValuesChange: reset,
  });

  const element = useRef<HTMLFormElement>(null);
  useEffect(() => {
    if (!sighting) return;
    void ask({ body: sighting });
    element.current?.scrollIntoView({ block: 'center' });
  }, [ask, sighting]);

  const submit = ({ plate, zoneId, moment }: typeof form.values) =>
    void ask({ body: { plate: plateOfKey(plate), zoneId, at: `${moment}:59+04:00` } });
  const { cover, paidElsewhere } = data ?? {};
  return (
    <Panel title={t.wasCovered}>
      <form ref={element} onSubmit={form.onSubmit(submit)}>
        <Stack gap="xs">
          {data && (
            <Notice tone={cover ? 'good' : 'bad'}>
              <Text fw={600}>{cover ? words.covered : words.notCovered}</Text>
              {cover &&
                [words.kinds[cover.kind], cover.until && `${words.until} ${dateTime(cover.until)}`]
                  .filter(Boolean)
                  .join(' · ')}
              {!cover &&
                paidElsewhere &&
                words.paidElsewhere(code(paidElsewhere.zoneId), dateTime(paidElsewhere.until))}
            </Notice>
          )}
          <FailureNotice error={error} />
          {options.length > 1 && (
            <NativeSelect
              label={t.vehicle}
              data={options.map((value) => ({
                value,
                label: plateName(plateOfKey(value), locale),
              }))}
              {...form.getInputProps('plate')}
            />
          )}
          <TextInput
            required
            withAsterisk={false}
            dir="ltr"
            maxLength={20}
            label={words.zone}
            {...form.getInputProps('zoneId')}
          />
          <TextInput
            required
            withAsterisk={false}
            type="datetime-local"
            max="2999-12-31T23:59"
            label={t.moment}
            {...form.getInputProps('moment')}
          />
          <Button type="submit" variant="light" loading={isLoading}>
            {t.ask}
          </Button>
        </Stack>
      </form>
    </Panel>
  );
}

import { useFormat, useTexts } from '@city/client';
import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useRef, type SubmitEvent } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { Notice, Panel, PlateView } from '../../ui/index.ts';
import { useCheckInMutation } from './queries.ts';
import { texts } from './texts.ts';

export function CheckInPanel({ centreId }: { centreId: string }) {
  const t = useTexts(texts);
  const { time } = useFormat();
  const field = useRef<HTMLInputElement>(null);
  const [checkIn, { data, error, isLoading, isSuccess, reset }] = useCheckInMutation();

  const submit = (event: SubmitEvent) => {
    event.preventDefault();
    void checkIn({ params: { id: centreId }, body: { code: field.current?.value ?? '' } });
    // The next scan then replaces the code, and a mistyped one can still be corrected.
    field.current?.select();
  };

  return (
    <Panel>
      <Stack>
        <form onSubmit={submit}>
          <Group align="end">
            <TextInput
              ref={field}
              required
              withAsterisk={false}
              autoFocus
              dir="ltr"
              autoComplete="off"
              maxLength={100}
              flex={1}
              label={t.code}
              description={t.codeHint}
              // Until the next code is entered, a second press must not turn the success into a refusal.
              onChange={() => isSuccess && reset()}
            />
            <Button type="submit" loading={isLoading} disabled={isSuccess}>
              {t.checkIn}
            </Button>
          </Group>
        </form>
        <FailureNotice error={error} />
        {data && (
          <Notice tone="good">
            <Group>
              <PlateView plate={data.plate} />
              {t.checkedIn(time(data.slot))}
            </Group>
          </Notice>
        )}
      </Stack>
    </Panel>
  );
}

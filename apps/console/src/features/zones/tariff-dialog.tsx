import { useFormat, useTexts } from '@city/client';
import type { Zone } from '@city/contract';
import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES } from '@city/domain';
import { Checkbox, Group, Text, TextInput } from '@mantine/core';
import { FailureNotice } from '../../api/index.ts';
import { announce, commonTexts, FormDialog, moneyField, wholeNumberField } from '../../ui/index.ts';
import { useDraftForm } from '../staff/index.ts';
import { HoursEditor, useRateError, USUAL_HOURS } from './hours-editor.tsx';
import { isComplete, isRate, rowsToSchedule, scheduleToRows } from './hours-rows.ts';
import { useChangeTariffMutation } from './queries.ts';
import { texts } from './texts.ts';

const isStay = (minutes: number) =>
  minutes >= PARKING_STEP_MINUTES && minutes <= LONGEST_STAY_MINUTES;

export function TariffDialog({ zone, onClose }: { zone: Zone; onClose: () => void }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const { code } = useFormat();
  const rateError = useRateError();
  const stayError = common.between(String(PARKING_STEP_MINUTES), String(LONGEST_STAY_MINUTES));
  const [change, { error, isLoading }] = useChangeTariffMutation();
  const { form, discard } = useDraftForm(
    zone.id,
    {
      rate: moneyField.write(zone.rateFilsPerHour),
      stay: String(zone.maxMinutes),
      isAlwaysPaid: !zone.schedule,
      rows: zone.schedule ? scheduleToRows(zone.schedule) : [USUAL_HOURS],
    },
    {
      rate: (typed) => (isRate(typed) ? null : rateError),
      stay: (typed) => (isStay(wholeNumberField.read(typed)) ? null : stayError),
    },
  );
  const { rate, stay, isAlwaysPaid, rows } = form.values;
  const close = () => {
    discard();
    onClose();
  };

  const save = async () => {
    const body = {
      rateFilsPerHour: moneyField.read(rate),
      maxMinutes: wholeNumberField.read(stay),
      schedule: isAlwaysPaid ? null : rowsToSchedule(rows),
    };
    if ((await change({ params: { id: zone.id }, body })).error) return;
    announce(common.saved);
    close();
  };

  return (
    <FormDialog
      size="xl"
      title={`${t.editTariff}: ${code(zone.id)}`}
      submitLabel={common.save}
      isBusy={isLoading}
      isDisabled={!isAlwaysPaid && !rows.every(isComplete)}
      onSubmit={form.onSubmit(save)}
      onClose={close}
    >
      <Text c="dimmed">{t.tariffHint}</Text>
      <Group grow align="start">
        <TextInput data-autofocus label={t.rateInDirhams} {...form.getInputProps('rate')} />
        <TextInput label={t.longestStayInMinutes} {...form.getInputProps('stay')} />
      </Group>
      <Checkbox label={t.always} {...form.getInputProps('isAlwaysPaid', { type: 'checkbox' })} />
      {!isAlwaysPaid && (
        <HoursEditor isWeekly rows={rows} onChange={(next) => form.setFieldValue('rows', next)} />
      )}
      <FailureNotice error={error} />
    </FormDialog>
  );
}

import { useFormat, useTexts } from '@city/client';
import type { Zone } from '@city/contract';
import { withoutOutline } from '@city/domain';
import { Group, Text, TextInput } from '@mantine/core';
import { EditDialog, useEdit } from '../../api/index.ts';
import { commonTexts, moneyField, wholeNumberField } from '../../ui/index.ts';
import { useDraftForm } from '../staff/index.ts';
import { useRateError } from './hours-editor.tsx';
import { isRate } from './hours-rows.ts';
import { texts } from './texts.ts';
import { isWeek, toSchedule, toWeek, useLongestStayRule, WeekFields } from './week-fields.tsx';

export function OwnRateDialog({ zone, onClose }: { zone: Zone; onClose: () => void }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const { code } = useFormat();
  const rateError = useRateError();
  const { form, discard, ...reading } = useDraftForm(
    zone.id,
    [withoutOutline(zone)],
    {
      rate: moneyField.write(zone.rateFilsPerHour),
      stay: String(zone.maxMinutes),
      week: toWeek(zone.schedule),
    },
    { rate: (typed) => (isRate(typed) ? null : rateError), stay: useLongestStayRule() },
  );
  const { rate, stay, week } = form.values;
  const body = {
    rateFilsPerHour: moneyField.read(rate),
    maxMinutes: wholeNumberField.read(stay),
    schedule: toSchedule(week),
  };
  const edit = useEdit(
    'PUT /v1/staff/zones/:id/tariff',
    form.isValid() && isWeek(week) ? { params: { id: zone.id }, body } : undefined,
    reading,
  );
  const close = () => {
    discard();
    onClose();
  };

  return (
    <EditDialog
      size="xl"
      title={`${zone.tariffId ? t.giveOwnRate : t.editRate}: ${code(zone.id)}`}
      submitLabel={common.save}
      edit={edit}
      validate={form.validate}
      onClose={close}
    >
      <Text c="dimmed">{t.tariffHint}</Text>
      <Group grow align="start">
        <TextInput data-autofocus label={t.rateInDirhams} {...form.getInputProps('rate')} />
        <TextInput label={t.longestStayInMinutes} {...form.getInputProps('stay')} />
      </Group>
      <WeekFields week={week} onChange={(next) => form.setFieldValue('week', next)} />
    </EditDialog>
  );
}

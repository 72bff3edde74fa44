import { useTexts } from '@city/client';
import type { TariffException } from '@city/contract';
import { SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { FailureNotice } from '../../api/index.ts';
import { commonTexts, DAY_FIELD, FormDialog } from '../../ui/index.ts';
import { useDraftForm } from '../staff/index.ts';
import { HoursEditor } from './hours-editor.tsx';
import { isComplete, toPeriod, toRow } from './hours-rows.ts';
import { useSaveHolidayMutation } from './queries.ts';
import { holidayTexts, texts } from './texts.ts';

export function HolidayDialog({
  holiday,
  onClose,
}: {
  holiday: TariffException;
  onClose: () => void;
}) {
  const t = useTexts(holidayTexts);
  const general = useTexts(texts);
  const common = useTexts(commonTexts);
  const title = useTexts(holiday.name) || t.add;
  const [send, { error, isLoading }] = useSaveHolidayMutation();
  const { id, periods, zoneIds, ...fields } = holiday;
  const required = isNotEmpty(t.required);
  const { form, discard } = useDraftForm(
    id,
    { ...fields, rows: periods.map(toRow), zones: zoneIds?.join(', ') ?? '' },
    { name: { en: required, ar: required }, firstDay: required, lastDay: required },
  );
  const close = () => {
    discard();
    onClose();
  };

  const save = async ({ rows, zones, ...typed }: typeof form.values) => {
    const codes = zones.split(/[,;،]/).filter((code) => code.trim());
    const body = {
      ...typed,
      periods: rows.map(toPeriod),
      zoneIds: codes.length > 0 ? codes : null,
    };
    if (!(await send({ params: { id }, body })).error) close();
  };

  return (
    <FormDialog
      size="lg"
      title={title}
      submitLabel={common.save}
      isBusy={isLoading}
      isDisabled={!form.values.rows.every(isComplete)}
      onSubmit={form.onSubmit(save)}
      onClose={close}
    >
      <SimpleGrid cols={2}>
        <TextInput
          data-autofocus
          dir="ltr"
          maxLength={100}
          label={t.nameEn}
          {...form.getInputProps('name.en')}
        />
        <TextInput dir="rtl" maxLength={100} label={t.nameAr} {...form.getInputProps('name.ar')} />
        <TextInput {...DAY_FIELD} label={t.firstDay} {...form.getInputProps('firstDay')} />
        <TextInput {...DAY_FIELD} label={t.lastDay} {...form.getInputProps('lastDay')} />
      </SimpleGrid>
      <TextInput label={general.zones} description={t.zonesHint} {...form.getInputProps('zones')} />
      <HoursEditor rows={form.values.rows} onChange={(rows) => form.setFieldValue('rows', rows)} />
      <FailureNotice error={error} />
    </FormDialog>
  );
}

import { useFormat, useTexts } from '@city/client';
import type { TariffVersion } from '@city/contract';
import { addDays, isZoneCode, localise, normaliseCode, versionOn, type Terms } from '@city/domain';
import { Button, Flex, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { useState, type ChangeEvent } from 'react';
import { EditReview, useEdit } from '../../../api/index.ts';
import {
  announce,
  commonTexts,
  DAY_FIELD,
  Form,
  moneyField,
  Notice,
  Page,
  Panel,
  Pill,
  useIsStillHere,
  useToday,
  wholeNumberField,
} from '../../../ui/index.ts';
import { useDraftForm } from '../../staff/index.ts';
import { NameFields } from '../name-fields.tsx';
import { texts as zoneTexts } from '../texts.ts';
import { isWeek, toSchedule, toWeek, useLongestStayRule, WeekFields } from '../week-fields.tsx';
import { isStep, StepsEditor, toStep, toStepRow, usePriceRule } from './steps-editor.tsx';
import { TermsView } from './terms-view.tsx';
import { texts } from './texts.ts';

const BLANK = {
  tariffId: '',
  name: { en: '', ar: '' },
  prices: [{ minutes: 60, totalFils: 400 }],
  schedule: null,
  maxMinutes: 240,
  capFils: null,
};

const toValues = (version: Omit<TariffVersion, 'versionId' | 'firstDay'>) => ({
  code: version.tariffId,
  name: version.name,
  steps: version.prices.map(toStepRow),
  cap: version.capFils ? moneyField.write(version.capFils) : '',
  stay: String(version.maxMinutes),
  week: toWeek(version.schedule),
});

const toCharges = ({ steps, cap, stay, week }: ReturnType<typeof toValues>) => ({
  prices: steps.map(toStep).sort((a, b) => a.minutes - b.minutes),
  capFils: cap.trim() ? moneyField.read(cap) : null,
  maxMinutes: wholeNumberField.read(stay),
  schedule: toSchedule(week),
});

interface Props {
  /** Every tariff's. */
  versions: TariffVersion[];
  /** The version in force, or the coming one that is being edited. A new tariff has none. */
  base: TariffVersion | undefined;
  /** The day of the coming version that is being edited. It holds even if a colleague calls that off. */
  comingDay?: string;
  onClose: (next?: { tariff: string; version?: string }) => void;
}

export function DraftPage({ versions, base, comingDay, onClose }: Props) {
  const t = useTexts(texts);
  const today = useToday();
  const isStillHere = useIsStillHere();
  const general = useTexts(zoneTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const [priceRule, stayRule] = [usePriceRule(), useLongestStayRule()];
  const capRule = (typed: string) => (typed.trim() ? priceRule(typed) : null);
  const required = isNotEmpty(general.required);
  const isTaken = (code: string) => !base && versions.some((one) => one.tariffId === code);
  const codeRule = (code: string) => {
    if (isTaken(code)) return t.codeTaken;
    return isZoneCode(code) ? null : t.badCode;
  };

  const own = versions.filter(({ tariffId }) => tariffId === base?.tariffId);
  const isComing = base !== undefined && base.firstDay > today;
  /** Fields that are left alone keep what would be in force on the draft's day. */
  const valuesOn = (day: string, among: TariffVersion[]) =>
    toValues(versionOn(among, day > today ? day : today) ?? base ?? BLANK);
  const usualDay = isComing ? base.firstDay : (comingDay ?? addDays(today, base ? 1 : 0));
  const saved = { ...valuesOn(usualDay, own), firstDay: usualDay };
  const { form, discard, read, mergeInto, editAndRebase } = useDraftForm(
    `tariff ${saved.code}`,
    own,
    saved,
    {
      code: (typed) => codeRule(normaliseCode(typed)),
      name: { en: required, ar: required },
      firstDay: (day) => (day >= today ? null : t.badDay),
      cap: capRule,
      stay: stayRule,
    },
  );

  // The picture holds still while a field is half typed.
  const { code, name, firstDay, steps, cap, stay, week } = form.values;
  const [drawn, setDrawn] = useState(saved);
  const hasDistinctSteps = new Set(steps.map((row) => toStep(row).minutes)).size === steps.length;
  const isTyped = steps.every(isStep) && isWeek(week) && !capRule(cap) && !stayRule(stay);
  if (isTyped && hasDistinctSteps && drawn !== form.values) setDrawn(form.values);
  const terms: Terms = { versionId: base?.versionId ?? null, firstDay, ...toCharges(drawn) };

  const params = { id: normaliseCode(code), firstDay };
  const edit = useEdit(
    'PUT /v1/staff/tariffs/:id/versions/:firstDay',
    isTyped && form.isValid() ? { params, body: { name, ...toCharges(form.values) } } : undefined,
    { read, readAgain: () => mergeInto(valuesOn(firstDay, own)) },
  );
  const chooseDay = ({ target: { value: day } }: ChangeEvent<HTMLInputElement>) => {
    form.clearFieldError('firstDay');
    editAndRebase({ firstDay: day }, day >= today ? valuesOn(day, read) : {});
  };
  const replacesAnother =
    !comingDay && firstDay > today && read.some((version) => version.firstDay === firstDay);
  const effects =
    edit.effects && replacesAnother
      ? [...edit.effects, localise((locale) => texts[locale].replacesScheduled)]
      : edit.effects;

  const close: Props['onClose'] = (address) => {
    discard();
    onClose(address);
  };
  const save = async () => {
    if (!(await edit.save())) return;
    announce(common.saved);
    close(isStillHere() ? { tariff: params.id, version: firstDay } : undefined);
  };

  const baseName = useTexts((base ?? BLANK).name);
  const actions = (
    <Group gap="xs">
      {firstDay && <Pill tone="primary">{t.draft(format.date(firstDay))}</Pill>}
      <Button variant="subtle" color="bad" disabled={edit.isSaving} onClick={() => close()}>
        {t.discard}
      </Button>
    </Group>
  );
  return (
    <Page
      title={base ? t.title(format.code(code), baseName) : t.add}
      hint={t.versionHint}
      actions={actions}
    >
      <TermsView tariffId={params.id} terms={terms} before={versionOn(own, firstDay)} />
      <Form isSaving={edit.isSaving} onSubmit={form.onSubmit(save)}>
        <Stack>
          <Panel title={t.newVersion}>
            <SimpleGrid cols={{ base: 1, sm: 3 }} mb="lg">
              {!base && (
                <TextInput
                  dir="ltr"
                  maxLength={20}
                  label={t.code}
                  {...form.getInputProps('code')}
                />
              )}
              <NameFields form={form} />
              <TextInput
                {...DAY_FIELD}
                min={today}
                disabled={isComing}
                label={t.firstDay}
                {...form.getInputProps('firstDay')}
                onChange={chooseDay}
              />
              <TextInput
                inputMode="decimal"
                label={t.capInDirhams}
                placeholder={t.noCap}
                {...form.getInputProps('cap')}
              />
              <TextInput
                inputMode="numeric"
                label={general.longestStayInMinutes}
                {...form.getInputProps('stay')}
              />
            </SimpleGrid>
            <Flex gap="xl" wrap="wrap">
              <Stack flex="1 1 18rem" gap="sm">
                <StepsEditor rows={steps} onChange={(next) => form.setFieldValue('steps', next)} />
              </Stack>
              <Stack flex="2 1 30rem" gap="sm">
                <WeekFields week={week} onChange={(next) => form.setFieldValue('week', next)} />
              </Stack>
            </Flex>
          </Panel>
          {isTaken(params.id) && (
            <Notice tone="warning">
              <Group justify="space-between">
                {t.exists(format.code(params.id))}
                <Button variant="light" onClick={() => close({ tariff: params.id })}>
                  {t.openExisting}
                </Button>
              </Group>
            </Notice>
          )}
          <EditReview edit={{ ...edit, effects }}>
            <Button type="submit" loading={edit.isBusy}>
              {firstDay === today ? t.applyToday : t.schedule}
            </Button>
          </EditReview>
        </Stack>
      </Form>
    </Page>
  );
}

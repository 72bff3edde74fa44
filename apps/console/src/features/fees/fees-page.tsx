import { useLocale, useTexts } from '@city/client';
import {
  FEE_KEYS,
  FEE_SETTINGS,
  feeLimits,
  isOptionalFee,
  localise,
  NOT_OFFERED,
  type FeeKey,
  type Fees,
} from '@city/domain';
import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { Coins } from 'lucide-react';
import { useEffect, useEffectEvent } from 'react';
import { EditReview, Loaded, readAhead, useEdit } from '../../api/index.ts';
import {
  announce,
  commonTexts,
  Form,
  moneyField,
  Page,
  Panel,
  wholeNumberField,
  type Section,
} from '../../ui/index.ts';
import { useDraftForm } from '../staff/index.ts';
import { feesApi, useFeesQuery } from './queries.ts';
import { texts } from './texts.ts';

export const feesSection: Section = {
  path: '/fees',
  roles: ['administrator'],
  group: 'money',
  name: localise((locale) => texts[locale].fees),
  icon: Coins,
  Page: FeesPage,
  readAhead: () => readAhead(feesApi.endpoints.fees, undefined),
};

const fieldOf = (key: FeeKey) =>
  FEE_SETTINGS[key].unit === 'fils' ? moneyField : wholeNumberField;

/** An optional fee that is left empty is unset. */
const readFee = (key: FeeKey, typed: string) =>
  isOptionalFee(key) && !typed.trim() ? null : fieldOf(key).read(typed);

const writeFee = (key: FeeKey, value: number | null) =>
  value === null ? '' : fieldOf(key).write(value);

const byKey = <T,>(valueOf: (key: FeeKey) => T) =>
  Object.fromEntries(FEE_KEYS.map((key) => [key, valueOf(key)])) as Record<FeeKey, T>;

function FeesPage() {
  const t = useTexts(texts);
  const query = useFeesQuery();
  return (
    <Page title={t.fees} hint={t.hint}>
      <Panel maw={820} p="lg">
        <Loaded query={query}>{(fees) => <FeesForm fees={fees} />}</Loaded>
      </Panel>
    </Page>
  );
}

function FeesForm({ fees }: { fees: Fees }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const saved = byKey((key) => writeFee(key, fees[key]));
  const { form, edits, discard, follow, ...reading } = useDraftForm(
    'fees',
    fees,
    saved,
    byKey((key) => (typed: string) => {
      const [value, { min, max }] = [readFee(key, typed), feeLimits(key)];
      return value === null || (value >= min && value <= max)
        ? null
        : common.between(writeFee(key, min), writeFee(key, max));
    }),
  );
  const onRead = useEffectEvent(follow);
  useEffect(() => onRead(fees), [fees]);

  // Only what was edited is sent, so that a colleague's change to another field stands.
  const edited = FEE_KEYS.filter((key) => key in edits);
  const ofEdited = (valueOf: (key: FeeKey) => number | null) =>
    Object.fromEntries(edited.map((key) => [key, valueOf(key)]));
  const body = ofEdited((key) => readFee(key, form.values[key]));
  const edit = useEdit(
    'PATCH /v1/staff/fees',
    edited.length > 0 && form.isValid() ? { body } : undefined,
    { ...reading, read: ofEdited((key) => reading.read[key]) },
  );
  const save = async () => {
    if (!(await edit.save())) return;
    discard();
    announce(common.saved);
  };

  return (
    <Form isSaving={edit.isSaving} onSubmit={form.onSubmit(save)}>
      <Stack>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          {FEE_KEYS.map((key) => (
            <TextInput
              key={key}
              inputMode="decimal"
              label={`${FEE_SETTINGS[key].name[locale]} (${t.units[FEE_SETTINGS[key].unit]})`}
              description={
                key in edits
                  ? t.unsaved(saved[key] || NOT_OFFERED[locale])
                  : isOptionalFee(key) && t.optional
              }
              inputWrapperOrder={['label', 'input', 'error', 'description']}
              {...form.getInputProps(key)}
            />
          ))}
        </SimpleGrid>
        <EditReview edit={edit}>
          <Button type="submit" loading={edit.isBusy} disabled={edited.length === 0}>
            {common.save}
          </Button>
        </EditReview>
      </Stack>
    </Form>
  );
}

import { useFormat, useLocale, useTexts } from '@city/client';
import {
  ISSUER_NAMES,
  localise,
  MOTORCYCLE,
  normaliseCode,
  PLATE_ISSUERS,
  plateShape,
  type Plate,
} from '@city/domain';
import { Button, Checkbox, Group, NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ScanLine } from 'lucide-react';
import { FailureNotice } from '../../api/index.ts';
import { Notice, Page, Panel, type Section } from '../../ui/index.ts';
import { useCheckPlateMutation } from './queries.ts';
import { texts } from './texts.ts';
import { usePatrolZone } from './use-patrol-zone.ts';
import { CheckFacts, Verdict } from './verdict.tsx';

export const plateCheckSection: Section = {
  path: '/plate-check',
  roles: ['inspector'],
  group: 'checks',
  isHomeOfRole: true,
  name: localise((locale) => texts[locale].plateCheck),
  icon: ScanLine,
  Page: PlateCheckPage,
};

const CODE_FIELD = {
  dir: 'ltr',
  maxLength: 20,
  autoComplete: 'off',
  autoCorrect: 'off',
  autoCapitalize: 'characters',
  spellCheck: false,
};

const NEXT_VEHICLE: Required<Plate> & { isInAccessibleBay: boolean } = {
  emirate: 'dubai',
  code: '',
  number: '',
  isMotorcycle: false,
  isInAccessibleBay: false,
};

function PlateCheckPage() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code } = useFormat();
  const [check, { data, error, isLoading }] = useCheckPlateMutation();
  const { zoneId, hereId, setZoneId, keep } = usePatrolZone();
  const form = useForm({ initialValues: NEXT_VEHICLE });
  const shape = plateShape(form.values);

  const submit = async ({ isInAccessibleBay, ...typed }: typeof form.values) => {
    const sent = form.getValues();
    keep();
    const plate = shape.code === 'none' ? { ...typed, code: '' } : typed;
    if ((await check({ body: { zoneId, plate, isInAccessibleBay } })).error) return;
    // On a slow connection, the inspector may be typing the next plate already.
    if (form.getValues() !== sent) return;
    form.reset();
    form.getInputNode('code')?.focus({ preventScroll: true });
  };
  const issuers = PLATE_ISSUERS.map((value) => ({ value, label: ISSUER_NAMES[value][locale] }));

  return (
    <Page title={t.plateCheck} hint={t.hint}>
      <Stack maw={820}>
        <FailureNotice error={error} />
        {data && <Verdict check={data} />}
        <Panel>
          <form onSubmit={form.onSubmit(submit)}>
            <Stack>
              <SimpleGrid cols={{ base: 2, xs: 4 }} style={{ alignItems: 'end' }}>
                <TextInput
                  {...CODE_FIELD}
                  required
                  withAsterisk={false}
                  autoFocus={!zoneId}
                  label={t.zone}
                  value={zoneId}
                  onChange={({ target }) => setZoneId(target.value)}
                />
                <NativeSelect label={t.emirate} data={issuers} {...form.getInputProps('emirate')} />
                <TextInput
                  {...CODE_FIELD}
                  label={t.code}
                  readOnly={shape.code === 'none'}
                  {...form.getInputProps('code')}
                  {...(shape.code === 'none' && { value: '' })}
                />
                <TextInput
                  {...CODE_FIELD}
                  required
                  withAsterisk={false}
                  inputMode={shape.number === 'any' ? 'text' : 'numeric'}
                  label={t.number}
                  {...form.getInputProps('number')}
                />
              </SimpleGrid>
              <Group>
                <Checkbox
                  size="md"
                  label={MOTORCYCLE[locale]}
                  {...form.getInputProps('isMotorcycle', { type: 'checkbox' })}
                />
                <Checkbox
                  size="md"
                  label={t.inAccessibleBay}
                  {...form.getInputProps('isInAccessibleBay', { type: 'checkbox' })}
                />
                <Button type="submit" loading={isLoading} ms="auto" w={{ base: '100%', xs: 160 }}>
                  {t.check}
                </Button>
              </Group>
              {hereId && hereId !== normaliseCode(zoneId) && (
                <Notice tone="warning">{t.standingIn(code(hereId))}</Notice>
              )}
            </Stack>
          </form>
        </Panel>
        {data && <CheckFacts check={data} />}
      </Stack>
    </Page>
  );
}

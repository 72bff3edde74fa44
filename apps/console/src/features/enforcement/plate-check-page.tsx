import { useFormat, useLocale, useTexts } from '@city/client';
import type { PlateCheck } from '@city/contract';
import { ISSUER_NAMES, PLATE_ISSUERS, localise, type Plate } from '@city/domain';
import { Button, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ScanLine } from 'lucide-react';
import { FailureNotice } from '../../api/index.ts';
import {
  Fact,
  Facts,
  Notice,
  Page,
  Panel,
  PlateView,
  useAddressState,
  ZoneSign,
  type Section,
} from '../../ui/index.ts';
import { useCheckPlateMutation } from './queries.ts';
import { texts } from './texts.ts';

export const plateCheckSection: Section = {
  path: '/plate-check',
  role: 'inspector',
  group: 'checks',
  name: localise((locale) => texts[locale].plateCheck),
  icon: ScanLine,
  Page: PlateCheckPage,
};

const CODE_FIELD = { dir: 'ltr', maxLength: 20, autoComplete: 'off' };

function PlateCheckPage() {
  const t = useTexts(texts);
  const locale = useLocale();
  const [check, { data, error, isLoading }] = useCheckPlateMutation();
  // An inspector walks a zone, and a phone may reload the page on the way.
  const [{ zone = '' }, setAddress] = useAddressState<'zone'>();
  const form = useForm<Plate & { zoneId: string }>({
    initialValues: { zoneId: zone, emirate: 'dubai', code: '', number: '' },
  });
  const submit = ({ zoneId, ...plate }: typeof form.values) => {
    setAddress({ zone: zoneId });
    void check({ body: { zoneId, plate } });
  };
  const emirates = PLATE_ISSUERS.map((value) => ({ value, label: ISSUER_NAMES[value][locale] }));

  return (
    <Page title={t.plateCheck} hint={t.hint}>
      <Stack maw={820}>
        <Panel>
          <form onSubmit={form.onSubmit(submit)}>
            <SimpleGrid cols={{ base: 2, xs: 5 }} style={{ alignItems: 'end' }}>
              <TextInput
                {...CODE_FIELD}
                required
                withAsterisk={false}
                autoFocus
                label={t.zone}
                {...form.getInputProps('zoneId')}
              />
              <NativeSelect label={t.emirate} data={emirates} {...form.getInputProps('emirate')} />
              <TextInput {...CODE_FIELD} label={t.code} {...form.getInputProps('code')} />
              <TextInput
                {...CODE_FIELD}
                required
                withAsterisk={false}
                inputMode="numeric"
                label={t.number}
                {...form.getInputProps('number')}
              />
              <Button type="submit" loading={isLoading}>
                {t.check}
              </Button>
            </SimpleGrid>
          </form>
        </Panel>
        <FailureNotice error={error} />
        {data && <Verdict check={data} />}
      </Stack>
    </Page>
  );
}

function Verdict({
  check: { plate, zoneId, cover, recentlyEnded, checkedAt },
}: {
  check: PlateCheck;
}) {
  const t = useTexts(texts);
  const { moment, time, dateTime } = useFormat();
  return (
    <Panel>
      <Stack>
        <Notice tone={cover ? 'good' : 'bad'}>
          <Text fz="h1" fw={600}>
            {cover ? t.covered : t.notCovered}
          </Text>
        </Notice>
        <Facts>
          <Fact label={t.vehicle}>
            <PlateView plate={plate} />
          </Fact>
          <Fact label={t.zone}>
            <ZoneSign code={zoneId} />
          </Fact>
          {cover && <Fact label={t.coveredBy}>{t.kinds[cover.kind]}</Fact>}
          {cover?.until && <Fact label={t.until}>{moment(cover.until, checkedAt)}</Fact>}
          {recentlyEnded?.until && (
            <Fact label={t.justEnded}>
              {t.kinds[recentlyEnded.kind]} · {time(recentlyEnded.until)}
            </Fact>
          )}
          <Fact label={t.checkedAt}>{dateTime(checkedAt)}</Fact>
        </Facts>
      </Stack>
    </Panel>
  );
}

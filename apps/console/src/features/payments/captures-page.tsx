import { useFormat, useTexts } from '@city/client';
import { defineTexts, localise, MINUTE_MS } from '@city/domain';
import { Button, Group } from '@mantine/core';
import { HandCoins } from 'lucide-react';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { DataTable, MenuCount, Notice, Page, Panel, type Section } from '../../ui/index.ts';
import { useFailedCapturesQuery, useResolveCaptureMutation } from './queries.ts';
import { ReasonDialog } from './reason-dialog.tsx';

const captureTexts = defineTexts({
  en: {
    title: 'Uncharged holds',
    hint: 'Amounts that are due from a held card, which the bank has refused or has not answered for an hour.',
    none: 'Every amount that is due has been charged',
    head: ['Due since', 'Due', 'Held', 'Tries', 'Bank’s reference', 'Action'],
    retry: {
      name: 'Try again',
      consequence: 'We read the bank’s record first, so nothing is charged twice.',
    },
    writeOff: {
      name: 'Write off',
      consequence: 'Nothing is charged, and the hold is released. This cannot be undone.',
    },
  },
  ar: {
    title: 'حجوزات لم تُخصم',
    hint: 'مبالغ مستحقة من بطاقات محجوزة، رفضها البنك أو لم يردّ عليها منذ ساعة.',
    none: 'تم خصم كل المبالغ المستحقة',
    head: ['مستحق منذ', 'المستحق', 'المحجوز', 'المحاولات', 'مرجع البنك', 'الإجراء'],
    retry: { name: 'إعادة المحاولة', consequence: 'نقرأ سجل البنك أولًا، فلا يُخصم المبلغ مرتين.' },
    writeOff: { name: 'شطب', consequence: 'لن يُخصم أي مبلغ وسيُلغى الحجز. لا يمكن التراجع عن ذلك.' },
  },
});

const ACTIONS = ['retry', 'writeOff'] as const;

export const capturesSection: Section = {
  path: '/holds',
  role: 'finance',
  group: 'money',
  name: localise((locale) => captureTexts[locale].title),
  icon: HandCoins,
  Page: CapturesPage,
  Count: FailedCount,
};

function FailedCount() {
  const { data } = useFailedCapturesQuery(undefined, { pollingInterval: MINUTE_MS });
  return <MenuCount count={String(data?.length || '')} />;
}

function CapturesPage() {
  const t = useTexts(captureTexts);
  const { code, dateTime, money } = useFormat();
  const query = useFailedCapturesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [resolve] = useResolveCaptureMutation();
  const [chosen, setChosen] = useState<{ id: string; action: (typeof ACTIONS)[number] }>();

  const actionsOn = (id: string) => (
    <Group gap="xs">
      {ACTIONS.map((action) => (
        <Button key={action} variant="light" size="xs" onClick={() => setChosen({ id, action })}>
          {t[action].name}
        </Button>
      ))}
    </Group>
  );
  return (
    <Page title={t.title} hint={t.hint}>
      <Panel>
        <Loaded query={query}>
          {(captures) => (
            <DataTable
              head={t.head}
              empty={<Notice tone="good">{t.none}</Notice>}
              body={captures.map(({ id, orderedAt, amountFils, heldFils, tries, gatewayRef }) => [
                dateTime(orderedAt),
                money(amountFils),
                money(heldFils),
                tries,
                code(gatewayRef),
                actionsOn(id),
              ])}
            />
          )}
        </Loaded>
      </Panel>
      {chosen && (
        <ReasonDialog
          paymentId={chosen.id}
          title={t[chosen.action].name}
          consequence={t[chosen.action].consequence}
          submitLabel={t[chosen.action].name}
          send={(reason) =>
            resolve({ params: { id: chosen.id }, body: { action: chosen.action, reason } })
          }
          onClose={() => setChosen(undefined)}
        />
      )}
    </Page>
  );
}

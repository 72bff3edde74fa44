import { useFormat, useTexts } from '@city/client';
import { defineTexts, localise, MINUTE_MS } from '@city/domain';
import { HandCoins } from 'lucide-react';
import { Loaded } from '../../api/index.ts';
import { MenuCount, Page, Panel, type Section } from '../../ui/index.ts';
import { DecisionTable } from './decision-table.tsx';
import { useFailedCapturesQuery, useResolveCaptureMutation } from './queries.ts';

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

export const capturesSection: Section = {
  path: '/holds',
  roles: ['finance'],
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
  return (
    <Page title={t.title} hint={t.hint}>
      <Panel>
        <Loaded query={query}>
          {(captures) => (
            <DecisionTable
              rows={captures}
              head={t.head}
              none={t.none}
              actions={{ retry: t.retry, writeOff: t.writeOff }}
              cellsOf={({ orderedAt, amountFils, heldFils, tries, gatewayRef }) => [
                dateTime(orderedAt),
                money(amountFils),
                money(heldFils),
                tries,
                code(gatewayRef),
              ]}
              titleOf={({ amountFils, orderedAt }) =>
                `${money(amountFils)} · ${dateTime(orderedAt)}`
              }
              send={({ id }, action, reason) =>
                resolve({ params: { id }, body: { action, reason } })
              }
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
}

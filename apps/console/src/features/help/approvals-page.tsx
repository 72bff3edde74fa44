import { useFormat, useLocale, useTexts } from '@city/client';
import { localise, MINUTE_MS, TRANSACTION_KIND_NAMES } from '@city/domain';
import { Undo2 } from 'lucide-react';
import { Loaded } from '../../api/index.ts';
import { MenuCount, Page, Panel, type Section } from '../../ui/index.ts';
import { DecisionTable } from '../payments/index.ts';
import { useDecideRefundMutation, useWaitingRefundsQuery } from './queries.ts';
import { texts } from './texts.ts';

export const approvalsSection: Section = {
  path: '/refunds',
  roles: ['finance'],
  group: 'money',
  name: localise((locale) => texts[locale].approvals),
  icon: Undo2,
  Page: ApprovalsPage,
  Count: WaitingCount,
};

function WaitingCount() {
  const { data } = useWaitingRefundsQuery(undefined, { pollingInterval: MINUTE_MS });
  return <MenuCount count={String(data?.length || '')} />;
}

function ApprovalsPage() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, dateTime, money } = useFormat();
  const query = useWaitingRefundsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [decide] = useDecideRefundMutation();
  return (
    <Page title={t.approvals} hint={t.approvalsHint}>
      <Panel>
        <Loaded query={query}>
          {(refunds) => (
            <DecisionTable
              rows={refunds}
              head={t.approvalsHead}
              none={t.noApprovals}
              actions={{ approve: t.approve, decline: t.decline }}
              objectionTo={({ isOwn }, action) => isOwn && action === 'approve' && t.forColleague}
              cellsOf={(refund) => [
                dateTime(refund.askedAt),
                refund.agentName,
                `${TRANSACTION_KIND_NAMES[refund.kind][locale]} · ${code(refund.receiptRef)}`,
                money(refund.paidFils),
                money(refund.paidFils - refund.leftFils),
                money(refund.amountFils),
                refund.reason,
              ]}
              titleOf={({ amountFils, receiptRef }) => `${money(amountFils)} · ${code(receiptRef)}`}
              send={({ id, leftFils }, action, reason) =>
                decide({
                  params: { id },
                  body: { isApproved: action === 'approve', reason, leftFils },
                })
              }
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
}

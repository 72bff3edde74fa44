import { serverNow, useByServerClock, useFormat, useTexts } from '@city/client';
import { dubaiMonth, localise, monthsBetween } from '@city/domain';
import { Button, Group, NativeSelect } from '@mantine/core';
import { Download, Landmark } from 'lucide-react';
import { FailureNotice, Loaded, readAhead } from '../../api/index.ts';
import { Empty, Page, useAddressState, type Section } from '../../ui/index.ts';
import {
  booksApi,
  useExportCreditNotesMutation,
  useExportInvoicesMutation,
  useStatementQuery,
} from './queries.ts';
import { StatementView } from './statement-view.tsx';
import { texts } from './texts.ts';

/** VAT records are kept for five years. */
const YEARS_OFFERED = 5;

export const statementSection: Section = {
  path: '/statement',
  roles: ['finance'],
  group: 'money',
  name: localise((locale) => texts[locale].statement),
  icon: Landmark,
  Page: StatementPage,
  readAhead: () =>
    readAhead(booksApi.endpoints.statement, { params: { month: dubaiMonth(serverNow()) } }),
};

function StatementPage() {
  const t = useTexts(texts);
  const format = useFormat();
  const thisMonth = useByServerClock(dubaiMonth);
  const [address, setAddress] = useAddressState<'month'>();
  const months = monthsBetween(`${parseInt(thisMonth) - YEARS_OFFERED}-01`, thisMonth);
  const month = months.find((each) => each === address.month) ?? thisMonth;
  const query = useStatementQuery({ params: { month } });
  const exports = [
    [t.invoices, ...useExportInvoicesMutation()],
    [t.creditNotes, ...useExportCreditNotesMutation()],
  ] as const;

  return (
    <Page title={t.statement} hint={t.hint}>
      <Group align="end">
        <NativeSelect
          label={t.month}
          me="auto"
          data={months.map((value) => ({ value, label: format.month(value) }))}
          value={month}
          onChange={({ target }) => setAddress({ month: target.value })}
        />
        {exports.map(([label, save, { isLoading }]) => (
          <Button
            key={label}
            variant="light"
            leftSection={<Download size="1.125rem" />}
            loading={isLoading}
            onClick={() => void save({ params: { month } })}
          >
            {label}
          </Button>
        ))}
      </Group>
      {exports.map(([label, , { error }]) => (
        <FailureNotice key={label} error={error} />
      ))}
      <Loaded query={query}>
        {(statement) =>
          statement.byDay.length > 0 || statement.costs.rewards.count > 0 ? (
            <StatementView statement={statement} />
          ) : (
            <Empty icon={Landmark} title={t.none} />
          )
        }
      </Loaded>
    </Page>
  );
}

import {
  dubaiMonth,
  MONTH_PATTERN,
  monthsBetween,
  TRANSACTION_KIND_NAMES,
  TRANSACTION_KINDS,
} from '@city/domain';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { FailureNotice, Loaded, useByServerClock } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Column,
  EmptyState,
  List,
  Notice,
  Row,
  Screen,
  Text,
  useLinkParam,
} from '../../ui/index.ts';
import { EntryRow } from './entry-row.tsx';
import { FilterChoice } from './filter-choice.tsx';
import { useShareMonthMutation, type Filter } from './queries.ts';
import { texts } from './texts.ts';
import { useHistory, type Statement } from './use-history.ts';

const isBlank = ({ entries, totalFils }: Statement) => entries.length === 0 && totalFils === 0;

export function HistoryScreen() {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  const thisMonth = useByServerClock(dubaiMonth);
  const [linkedKind, chooseKind] = useLinkParam('kind');
  const [linkedMonth, chooseMonth] = useLinkParam('month');
  const filter: Filter = {
    kind: TRANSACTION_KINDS.find((kind) => kind === linkedKind),
    month: linkedMonth?.match(MONTH_PATTERN)?.[0],
  };
  const query = useHistory(filter);
  const hint = filter.kind || filter.month ? t.noneFilteredHint : t.noneHint;

  return (
    <Screen title={t.title} fixed onRefresh={() => query.refetch()}>
      <Row gap={8} style={{ alignItems: 'stretch' }}>
        <FilterChoice
          title={t.type}
          allLabel={t.allTypes}
          options={TRANSACTION_KINDS}
          nameOf={(kind) => TRANSACTION_KIND_NAMES[kind][locale]}
          value={filter.kind}
          onChange={chooseKind}
        />
        <FilterChoice
          title={t.month}
          allLabel={t.allMonths}
          options={monthsBetween(query.firstMonth ?? thisMonth, thisMonth)}
          nameOf={format.month}
          value={filter.month}
          onChange={chooseMonth}
        />
      </Row>
      <Loaded query={query}>
        {(statement) => (
          <List
            header={
              isBlank(statement) ? undefined : <MonthTotal statement={statement} filter={filter} />
            }
            items={statement.entries}
            renderRow={(entry) => <EntryRow entry={entry} />}
            empty={
              query.hasNextPage ? undefined : (
                <EmptyState icon={ReceiptText} title={t.none} hint={hint} />
              )
            }
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function MonthTotal({ statement, filter }: { statement: Statement; filter: Filter }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  const [share, { error, isLoading }] = useShareMonthMutation();
  const { month, totalFils } = statement;

  if (totalFils === undefined) return <Notice tone="primary" text={t.partlySaved} />;
  return (
    <Card fill="hero">
      <Row spread wrap>
        <Column gap={0} style={{ flexShrink: 1 }}>
          <Text variant="caption" color="onHeroMuted">
            {t.paidIn(format.month(month))}
          </Text>
          <Text variant="title" color="onHero">
            {format.money(totalFils)}
          </Text>
        </Column>
        <Button
          kind="onHero"
          icon={Download}
          label={t.export}
          isBusy={isLoading}
          onPress={() => share({ query: { month, kind: filter.kind, locale } })}
        />
      </Row>
      <FailureNotice error={error} />
    </Card>
  );
}

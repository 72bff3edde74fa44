import {
  dubaiMonth,
  MONTH_PATTERN,
  monthsBetween,
  PLATE_KEY_PATTERN,
  plateKey,
  plateName,
  plateOfKey,
  TRANSACTION_KIND_NAMES,
  TRANSACTION_KINDS,
  type HistoryFilter,
} from '@city/domain';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { Loaded, useByServerClock } from '../../api/index.ts';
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
  useAllServicesAction,
  useLinkParam,
} from '../../ui/index.ts';
import { AttemptCard, useShownAttempt } from '../payments/index.ts';
import { EntryRow } from './entry-row.tsx';
import { ExportSheet } from './export-sheet.tsx';
import { FilterChoice } from './filter-choice.tsx';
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
  const [linkedPlate, choosePlate] = useLinkParam('plate');
  const [isExporting, setIsExporting] = useState(false);
  const filter: HistoryFilter = {
    kind: TRANSACTION_KINDS.find((kind) => kind === linkedKind),
    month: linkedMonth?.match(MONTH_PATTERN)?.[0],
    plate: linkedPlate?.match(PLATE_KEY_PATTERN)?.[0],
  };
  const query = useHistory(filter);
  const seeServices = useAllServicesAction();
  // Until a payment is answered, only the phone may know of it.
  const attempt = useShownAttempt(({ purchase }) => !purchase);
  const showAll = () =>
    [chooseKind, chooseMonth, choosePlate].forEach((choose) => choose(undefined));
  const whenEmpty = Object.values(filter).some(Boolean)
    ? { hint: t.noneFilteredHint, action: { label: t.showAll, onPress: showAll } }
    : { hint: t.noneHint, action: seeServices };

  return (
    <Screen title={t.title} fixed onRefresh={() => query.refetch()}>
      <Row gap={8} wrap style={{ alignItems: 'stretch' }}>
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
        {(query.plates.length > 1 || filter.plate !== undefined) && (
          <FilterChoice
            title={t.vehicle}
            allLabel={t.allVehicles}
            options={query.plates.map(plateKey)}
            nameOf={(key) => plateName(plateOfKey(key), locale)}
            value={filter.plate}
            onChange={choosePlate}
          />
        )}
      </Row>
      <Loaded query={query}>
        {(statement) => (
          <List
            header={
              !attempt && isBlank(statement) ? undefined : (
                <Column>
                  {attempt && <AttemptCard attempt={attempt} />}
                  {!isBlank(statement) && (
                    <MonthTotal statement={statement} onExport={() => setIsExporting(true)} />
                  )}
                </Column>
              )
            }
            items={statement.entries}
            renderRow={(entry) => <EntryRow entry={entry} />}
            empty={
              query.hasNextPage || attempt ? undefined : (
                <EmptyState icon={ReceiptText} title={t.none} {...whenEmpty} />
              )
            }
            paged={query}
          />
        )}
      </Loaded>
      {isExporting && <ExportSheet filter={filter} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}

function MonthTotal({ statement, onExport }: { statement: Statement; onExport: () => void }) {
  const t = useTexts(texts);
  const format = useFormat();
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
        <Button kind="onHero" icon={Download} label={t.export} onPress={onExport} />
      </Row>
    </Card>
  );
}

import { useFormat, useLocale, useTexts } from '@city/client';
import type { Figures, Statement } from '@city/contract';
import { keysOf, TRANSACTION_KIND_NAMES } from '@city/domain';
import { Group } from '@mantine/core';
import { DataTable, Figure, Notice, Panel, PanelRow, Pill } from '../../ui/index.ts';
import { texts } from './texts.ts';

const FIGURES = keysOf(texts.en.figures);

export function StatementView({ statement }: { statement: Statement }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, date, money } = useFormat();
  const { isClosed, total, byService, byDay, byZone, reconciled, vatReturn } = statement;
  const { rewards } = statement.costs;
  const headings = FIGURES.map((name) => t.figures[name]);
  const cellsOf = (figures: Figures) => FIGURES.map((name) => money(figures[name]));
  const isAgreed = reconciled.bankFils === reconciled.netFils;

  return (
    <>
      <Notice tone={isClosed ? 'good' : 'primary'}>{isClosed ? t.closed : t.open}</Notice>
      <Group align="stretch">
        {FIGURES.map((name) => (
          <Figure key={name} label={t.figures[name]} value={money(total[name])} />
        ))}
      </Group>
      <Group align="stretch">
        <Panel title={t.bank} flex="1 1 20rem">
          <PanelRow name={t.daysReconciled}>{t.of(reconciled.days, byDay.length)}</PanelRow>
          <PanelRow name={t.ourNet}>{money(reconciled.netFils)}</PanelRow>
          <PanelRow name={t.bankNet}>
            {reconciled.days > 0 && (
              <Pill tone={isAgreed ? 'good' : 'bad'}>{isAgreed ? t.agrees : t.differs}</Pill>
            )}
            {money(reconciled.bankFils)}
          </PanelRow>
        </Panel>
        <Panel title={t.vatReturn} flex="1 1 20rem">
          <PanelRow name={t.beforeVat}>{money(vatReturn.amountFils)}</PanelRow>
          <PanelRow name={t.vat}>{money(vatReturn.vatFils)}</PanelRow>
        </Panel>
        <Panel title={t.rewards} flex="1 1 20rem">
          <PanelRow name={t.rewardsGiven}>{rewards.count}</PanelRow>
          <PanelRow name={t.pointsSpent}>{rewards.points}</PanelRow>
          <PanelRow name={t.rewardsCost}>{money(rewards.costFils)}</PanelRow>
        </Panel>
      </Group>
      <Panel title={t.byService}>
        <DataTable
          head={[t.service, ...headings]}
          body={byService.map((row) => [TRANSACTION_KIND_NAMES[row.kind][locale], ...cellsOf(row)])}
        />
      </Panel>
      <Panel title={t.byDay}>
        <DataTable
          head={[t.day, ...headings, t.bankNet]}
          body={byDay.map((row) => [
            date(row.day),
            ...cellsOf(row),
            row.bankFils === null ? t.notReconciled : money(row.bankFils),
          ])}
        />
      </Panel>
      <Panel title={t.byZone}>
        <DataTable
          maxHeight={480}
          head={[t.zone, ...headings]}
          body={byZone.map((row) => [row.zoneId ? code(row.zoneId) : t.noZone, ...cellsOf(row)])}
        />
      </Panel>
    </>
  );
}

import { useFormat, useTexts } from '@city/client';
import { stepsFils, type Terms } from '@city/domain';
import { Flex, Text } from '@mantine/core';
import { Fact, Facts, Panel } from '../../../ui/index.ts';
import { texts as zoneTexts } from '../texts.ts';
import { StayCalculator, type Comparison } from './stay-calculator.tsx';
import { texts } from './texts.ts';
import { WeekGrid } from './week-grid.tsx';

/** A version or a draft, with what it changes struck out. */
export function TermsView(comparison: Comparison) {
  const t = useTexts(texts);
  const { longestStay } = useTexts(zoneTexts);
  const { money, duration } = useFormat();
  const { terms, before = terms } = comparison;

  const fact = (label: string, wordsFor: (version: Terms) => string) => (
    <Fact key={label} label={label}>
      {wordsFor(before) !== wordsFor(terms) && (
        <Text component="del" td="line-through" c="dimmed" me="xs">
          {wordsFor(before)}
        </Text>
      )}
      {wordsFor(terms)}
    </Fact>
  );

  return (
    <>
      <Flex gap="md" wrap="wrap">
        <Panel title={t.week} flex="2 1 40rem" miw={0}>
          <WeekGrid schedule={terms.schedule} />
        </Panel>
        <Panel title={t.steps} flex="1 1 20rem">
          <Facts>
            {terms.prices.map(({ minutes }) =>
              fact(duration(minutes), ({ prices }) => money(stepsFils(prices, minutes))),
            )}
            {fact(t.cap, ({ capFils }) => (capFils ? money(capFils) : t.noCap))}
            {fact(longestStay, ({ maxMinutes }) => duration(maxMinutes))}
          </Facts>
        </Panel>
      </Flex>
      <StayCalculator {...comparison} />
    </>
  );
}

import { useFormat, useLocale, useTexts } from '@city/client';
import type { Case } from '@city/contract';
import { Group, Stack, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { Facts, Panel } from '../../ui/index.ts';
import classes from './cases.module.css';
import { useDesk } from './desk.ts';
import { StatusPill, useHolderText } from './status-pill.tsx';
import { texts } from './texts.ts';

interface Props {
  case: Case;
  actions: ReactNode;
  notice: ReactNode;
  facts: ReactNode;
  /** Shown between the facts and the timeline. */
  aside?: ReactNode;
  /** The large pane is as tall as what it holds, and not as the window. */
  growsWithContent?: boolean;
}

/** So that a screen reader follows to the next case, and Tab goes on to its actions. */
const takeFocus = (heading: HTMLElement | null) => heading?.focus();

/** A whole case on one screen. The children fill the large pane, such as its documents. */
export function CaseView({
  case: shown,
  actions,
  notice,
  facts,
  aside,
  growsWithContent,
  children,
}: PropsWithChildren<Props>) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, dateTime } = useFormat();
  const { categoryNames, statusNames } = useDesk();
  const byline = [
    code(shown.reference),
    t.received(dateTime(shown.openedAt)),
    useHolderText(shown),
  ];

  return (
    <Stack component="article" aria-label={shown.reference} p="lg" mih="100%">
      <Group justify="space-between">
        <div>
          <Group gap="xs">
            <Title ref={takeFocus} order={2} size="h1" tabIndex={-1} style={{ outline: 0 }}>
              {categoryNames[shown.category]?.[locale]}
            </Title>
            <StatusPill status={shown.status} />
          </Group>
          <Text c="dimmed">{byline.filter(Boolean).join(' · ')}</Text>
        </div>
        {!shown.closedAt && <Group gap="xs">{actions}</Group>}
      </Group>
      {notice}
      <div
        className={classes.columns}
        style={growsWithContent ? { gridTemplateRows: 'none' } : undefined}
      >
        <Stack>
          <Panel>
            <Facts>{facts}</Facts>
          </Panel>
          {aside}
          <Panel title={t.timeline}>
            <Stack gap="xs">
              {shown.timeline.toReversed().map(({ status, at, staffName, note }, index) => (
                <div key={index}>
                  <Text>{statusNames[status]?.[locale]}</Text>
                  <Text c="dimmed">{[dateTime(at), staffName].filter(Boolean).join(' · ')}</Text>
                  {note && (
                    <Text dir="auto" style={{ overflowWrap: 'anywhere' }}>
                      {note[locale]}
                    </Text>
                  )}
                </div>
              ))}
            </Stack>
          </Panel>
        </Stack>
        {children}
      </div>
    </Stack>
  );
}

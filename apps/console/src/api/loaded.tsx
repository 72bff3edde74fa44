import { asFailure, useTexts, type Failure } from '@city/client';
import { Button, Group, Paper, Skeleton } from '@mantine/core';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { commonTexts, DeadLink, Empty, Notice } from '../ui/index.ts';
import { useFailureText } from './failure-texts.ts';

export function FailureNotice({ error }: { error: unknown }) {
  const explain = useFailureText();
  return error ? <Notice tone="bad">{explain(error)}</Notice> : null;
}

/** Reading again would give the same answer. */
const DEAD_LINK_CODES: Failure['code'][] = ['notFound', 'invalidRequest'];

function NoRecord() {
  const t = useTexts(commonTexts);
  const [, section] = useLocation().pathname.split('/');
  return (
    <Paper role="alert" radius="lg">
      <DeadLink title={t.noRecord} hint={t.noRecordHint} backTo={`/${section}`} />
    </Paper>
  );
}

interface Props<T> {
  query: { currentData?: T; error?: unknown; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** The loading and failed states of any read. What was read before a failure stays beneath it. */
export function Loaded<T>({ query: { currentData, error, refetch }, children }: Props<T>) {
  const t = useTexts(commonTexts);
  const explain = useFailureText();
  const retry = (
    <Button variant="light" onClick={() => void refetch()}>
      {t.tryAgain}
    </Button>
  );

  if (currentData !== undefined) {
    return (
      <>
        {error ? (
          <Group p="md">
            <FailureNotice error={error} />
            {retry}
          </Group>
        ) : null}
        {children(currentData)}
      </>
    );
  }
  if (error && DEAD_LINK_CODES.includes(asFailure(error).code)) return <NoRecord />;
  return error ? (
    <Paper role="alert" radius="lg">
      <Empty icon={CloudOff} title={t.notLoaded} hint={explain(error)} action={retry} />
    </Paper>
  ) : (
    <Paper role="progressbar" aria-label={t.loading} radius="lg" p="md">
      <Skeleton height={28} width="45%" mb="md" />
      <Skeleton height={120} />
    </Paper>
  );
}

interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function MorePages({ query }: { query: Pages }) {
  const t = useTexts(commonTexts);
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="light"
      m="md"
      loading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      {t.showMore}
    </Button>
  );
}

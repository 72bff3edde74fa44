import { useTexts } from '@city/client';
import { Button, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonTexts, Notice } from '../ui/index.ts';
import { useFailureText } from './failure-texts.ts';

export function FailureNotice({ error }: { error: unknown }) {
  const explain = useFailureText();
  return error ? <Notice tone="bad">{explain(error)}</Notice> : null;
}

interface Props<T> {
  query: { currentData?: T; error?: unknown; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** The loading and failed states of any read. What was read before a failure stays beneath it. */
export function Loaded<T>({ query: { currentData, error, refetch }, children }: Props<T>) {
  const t = useTexts(commonTexts);
  if (currentData === undefined && !error) {
    return (
      <Stack role="progressbar" aria-label={t.loading} p="md">
        <Skeleton height={28} width="45%" />
        <Skeleton height={120} />
      </Stack>
    );
  }
  return (
    <>
      {error ? (
        <Stack p="md" align="start">
          <FailureNotice error={error} />
          <Button variant="light" onClick={() => void refetch()}>
            {t.tryAgain}
          </Button>
        </Stack>
      ) : null}
      {currentData !== undefined && children(currentData)}
    </>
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

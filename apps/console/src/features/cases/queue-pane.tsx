import { useLocale, useTexts } from '@city/client';
import { QUEUE_VIEWS } from '@city/domain';
import { Button, Group, NativeSelect, Stack, Title } from '@mantine/core';
import { Inbox } from 'lucide-react';
import { useDeferredValue } from 'react';
import { Loaded, MorePages } from '../../api/index.ts';
import { Empty, SearchBox, Toggle } from '../../ui/index.ts';
import classes from './cases.module.css';
import { useDesk } from './desk.ts';
import { QueueRow } from './queue-row.tsx';
import { texts } from './texts.ts';
import { useCounts } from './use-counts.ts';
import type { Queue } from './use-queue.ts';

/** Enough to fill a window. The rest of the page follows once these are shown. */
const FIRST_ROWS = 10;

export function QueuePane({
  queue: { query, cases, filter, setFilter, linkTo, openId },
}: {
  queue: Queue;
}) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { kind, title, searchLabel, categoryNames, Tools } = useDesk();
  const counts = useCounts(kind, filter);
  const categories = Object.entries(categoryNames).map(([value, name]) => ({
    value,
    label: name[locale],
  }));
  const isFiltered = Boolean(filter.search || filter.category);
  const clearFilters = (
    <Button variant="light" onClick={() => setFilter({ search: '', category: '', view: '' })}>
      {t.clearFilters}
    </Button>
  );

  return (
    <section className={classes.queue} aria-label={title[locale]}>
      <Stack gap="xs" p="lg" pb="md">
        <Title>{title[locale]}</Title>
        <SearchBox
          label={searchLabel[locale]}
          value={filter.search ?? ''}
          // Someone who types a reference wants that case, whatever has become of it.
          onChange={(search) => setFilter({ search, view: search && 'all' })}
        />
        <NativeSelect
          aria-label={t.category}
          data={[{ value: '', label: t.anyCategory }, ...categories]}
          value={filter.category ?? ''}
          onChange={({ target }) => setFilter({ category: target.value })}
        />
        <Group gap={2}>
          {QUEUE_VIEWS.map((view) => (
            <Toggle key={view} isOn={view === filter.view} onClick={() => setFilter({ view })}>
              {t.views[view]} {counts[view]}
            </Toggle>
          ))}
        </Group>
        {Tools && <Tools />}
      </Stack>
      <div className={classes.rows}>
        <Loaded query={query}>
          {() =>
            cases.length === 0 ? (
              <Empty
                icon={Inbox}
                title={t.none}
                hint={isFiltered ? t.noMatchHint : t.noneHint}
                action={isFiltered && clearFilters}
              />
            ) : (
              <Rows cases={cases} linkTo={linkTo} openId={openId} />
            )
          }
        </Loaded>
        <MorePages query={query} />
      </div>
    </section>
  );
}

function Rows({ cases, linkTo, openId }: Pick<Queue, 'cases' | 'linkTo' | 'openId'>) {
  const count = useDeferredValue(Infinity, FIRST_ROWS);
  return cases
    .slice(0, count)
    .map((queued) => (
      <QueueRow
        key={queued.id}
        queued={queued}
        link={linkTo(queued.id)}
        isOpen={queued.id === openId}
      />
    ));
}

import { useFormat, useLocale, useTexts } from '@city/client';
import type { AuditEntry } from '@city/contract';
import { AUDIT_ACTION_NAMES, AUDIT_ACTIONS, localise } from '@city/domain';
import { NativeSelect, SimpleGrid } from '@mantine/core';
import { ScrollText } from 'lucide-react';
import { Loaded, MorePages, readAhead } from '../../api/index.ts';
import {
  RecordTable,
  Empty,
  Page,
  Panel,
  SearchBox,
  useAddressState,
  type Section,
} from '../../ui/index.ts';
import { useMembersQuery } from '../staff/index.ts';
import { auditApi, useAuditLogInfiniteQuery } from './queries.ts';
import { texts } from './texts.ts';

export const auditSection: Section = {
  path: '/audit',
  roles: ['administrator'],
  group: 'access',
  name: localise((locale) => texts[locale].auditLog),
  icon: ScrollText,
  Page: AuditPage,
  readAhead: () => readAhead(auditApi.endpoints.auditLog, {}),
};

function AuditPage() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { data: members = [] } = useMembersQuery();
  const [{ subject, staffId, ...typed }, filter] = useAddressState<
    'subject' | 'action' | 'staffId'
  >();
  const action = AUDIT_ACTIONS.find((known) => known === typed.action);
  const query = useAuditLogInfiniteQuery({ subject, staffId, action });

  const people = members.map(({ id, name }) => ({ value: id, label: name }));
  const actions = AUDIT_ACTIONS.map((value) => ({
    value,
    label: AUDIT_ACTION_NAMES[value][locale],
  }));
  return (
    <Page title={t.auditLog} hint={t.hint}>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <SearchBox
          label={t.search}
          value={subject ?? ''}
          onChange={(text) => filter({ subject: text })}
        />
        <NativeSelect
          aria-label={t.who}
          data={[{ value: '', label: t.anyone }, ...people]}
          value={staffId ?? ''}
          onChange={({ target }) => filter({ staffId: target.value })}
        />
        <NativeSelect
          aria-label={t.action}
          data={[{ value: '', label: t.anyAction }, ...actions]}
          value={action ?? ''}
          onChange={({ target }) => filter({ action: target.value })}
        />
      </SimpleGrid>
      <Panel>
        <Loaded query={query}>
          {({ pages }) => <EntryTable entries={pages.flatMap((page) => page.entries)} />}
        </Loaded>
        <MorePages query={query} />
      </Panel>
    </Page>
  );
}

function EntryTable({ entries }: { entries: AuditEntry[] }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  const body = entries.map(({ at, staffName, action, subject, details }) => [
    format.dateTime(at),
    staffName ?? t.server,
    AUDIT_ACTION_NAMES[action][locale],
    format.code(subject),
    details?.[locale],
  ]);
  return (
    <RecordTable
      head={[t.when, t.who, t.action, t.subject, t.details]}
      body={body}
      empty={<Empty icon={ScrollText} title={t.none} />}
    />
  );
}

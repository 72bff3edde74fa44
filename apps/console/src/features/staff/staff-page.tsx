import { useFormat, useLocale, useTexts } from '@city/client';
import type { StaffMember } from '@city/contract';
import { localise, STAFF_ROLE_NAMES, STAFF_ROLES, type StaffRole } from '@city/domain';
import { Button, Checkbox, Text } from '@mantine/core';
import { Users } from 'lucide-react';
import { useState } from 'react';
import { ConfirmEditDialog, Loaded, readAhead, RemoveButton } from '../../api/index.ts';
import { RecordTable, Page, Panel, type Section } from '../../ui/index.ts';
import { AddMemberDialog } from './add-member-dialog.tsx';
import { staffApi, useMembersQuery } from './queries.ts';
import { texts } from './texts.ts';

export const staffSection: Section = {
  path: '/staff',
  roles: ['administrator'],
  group: 'access',
  name: localise((locale) => texts[locale].staff),
  icon: Users,
  Page: StaffPage,
  readAhead: () => readAhead(staffApi.endpoints.members, undefined),
};

function StaffPage() {
  const t = useTexts(texts);
  const query = useMembersQuery();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Page
      title={t.staff}
      hint={t.hint}
      actions={<Button onClick={() => setIsAdding(true)}>{t.add}</Button>}
    >
      <Panel>
        <Loaded query={query}>
          {(members) => <MemberTable members={members.filter(({ hasLeft }) => !hasLeft)} />}
        </Loaded>
      </Panel>
      {isAdding && <AddMemberDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}

function MemberTable({ members }: { members: StaffMember[] }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { dateTime } = useFormat();
  const [change, setChange] = useState<{ id: string; role: StaffRole; isGranted: boolean }>();
  const member = members.find(({ id }) => id === change?.id);

  const roleNames = STAFF_ROLES.map((role) => STAFF_ROLE_NAMES[role][locale]);
  const body = members.map(({ id, name, email, roles, lastSignedInAt }) => [
    <div key="member">
      <Text fw={600}>{name}</Text>
      {name !== email && <Text c="dimmed">{email}</Text>}
    </div>,
    ...STAFF_ROLES.map((role) => (
      <Checkbox
        key={role}
        size="md"
        aria-label={`${email}: ${STAFF_ROLE_NAMES[role][locale]}`}
        checked={roles.includes(role)}
        onChange={({ target }) => setChange({ id, role, isGranted: target.checked })}
      />
    )),
    lastSignedInAt ? dateTime(lastSignedInAt) : t.never,
    <RemoveButton
      key="remove"
      title={email}
      consequence={t.removal}
      route="DELETE /v1/staff/members/:id"
      input={{ params: { id } }}
      record={roles}
    />,
  ]);
  return (
    <>
      <RecordTable
        head={[t.member, ...roleNames, t.lastSignIn, t.action]}
        body={body}
        rowIds={members.map(({ id }) => id)}
      />
      {change && member && (
        <ConfirmEditDialog
          title={`${member.name}: ${STAFF_ROLE_NAMES[change.role][locale]}`}
          consequence={t.duties[change.role]}
          submitLabel={change.isGranted ? t.grant : t.revoke}
          isDangerous={!change.isGranted}
          route="PATCH /v1/staff/members/:id"
          input={{
            params: { id: member.id },
            body: { role: change.role, isGranted: change.isGranted },
          }}
          record={member.roles}
          onClose={() => setChange(undefined)}
        />
      )}
    </>
  );
}

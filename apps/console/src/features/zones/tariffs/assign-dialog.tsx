import { useFormat, useLocale, useTexts } from '@city/client';
import type { Zone } from '@city/contract';
import { createZoneSearch, withoutOutline } from '@city/domain';
import { Box, Button, Checkbox, Group, Text, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { useMemo, useState } from 'react';
import { EditDialog, MorePages, useEdit, useFirstPages, useReading } from '../../../api/index.ts';
import { texts as zoneTexts } from '../texts.ts';
import { texts } from './texts.ts';

interface Props {
  tariffId: string;
  zones: Zone[];
  onClose: () => void;
}

export function AssignDialog({ tariffId, zones, onClose }: Props) {
  const t = useTexts(texts);
  const general = useTexts(zoneTexts);
  const locale = useLocale();
  const { code } = useFormat();
  const { read, readAgain } = useReading(zones);
  const [search, setSearch] = useInputState('');
  const [ticked, setTicked] = useState<string[]>([]);

  const others = useMemo(() => read.filter((zone) => zone.tariffId !== tariffId), [read, tariffId]);
  const matches = useMemo(() => createZoneSearch(others), [others])(search);
  const pages = useFirstPages(matches);
  const lettered = others.filter(({ id }) => id.replace(/^.*\d/, '') === tariffId);
  const chosen = useMemo(
    () => others.filter(({ id }) => ticked.includes(id)).map(withoutOutline),
    [others, ticked],
  );
  const input = { params: { id: tariffId }, body: { zoneIds: chosen.map(({ id }) => id) } };
  const edit = useEdit('POST /v1/staff/tariffs/:id/zones', chosen.length > 0 ? input : undefined, {
    read: chosen,
    readAgain,
  });

  const choose = (label: string, ids: string[]) => (
    <Button size="xs" variant="light" onClick={() => setTicked(ids)}>
      {label}
    </Button>
  );
  const adding = (more: Zone[]) => [...new Set([...ticked, ...more.map(({ id }) => id)])];

  return (
    <EditDialog
      size="lg"
      title={`${t.assign}: ${code(tariffId)}`}
      submitLabel={t.assignNow(chosen.length)}
      edit={edit}
      isDisabled={chosen.length === 0}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        type="search"
        label={general.search}
        value={search}
        onChange={setSearch}
        // Enter ends a search here, and must not save.
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
      <Group gap="xs">
        {choose(t.chooseMatches(matches.length), adding(matches))}
        {lettered.length > 0 &&
          choose(t.chooseLettered(code(tariffId), lettered.length), adding(lettered))}
        {ticked.length > 0 && choose(t.chooseNone, [])}
      </Group>
      <Box h={280} style={{ overflow: 'auto' }}>
        <Checkbox.Group value={ticked} onChange={setTicked}>
          {pages.shown.map((zone) => (
            <Checkbox
              key={zone.id}
              p={4}
              value={zone.id}
              label={`${code(zone.id)} · ${zone.name[locale]}`}
              description={
                zone.tariffId ? `${general.tariff} ${code(zone.tariffId)}` : general.ownTariff
              }
            />
          ))}
        </Checkbox.Group>
        <MorePages query={pages} />
        {matches.length === 0 && <Text c="dimmed">{general.noMatch}</Text>}
      </Box>
    </EditDialog>
  );
}

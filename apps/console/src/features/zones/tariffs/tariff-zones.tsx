import { useLocale, useTexts } from '@city/client';
import { Anchor, Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';
import { Loaded, MorePages, useFirstPages } from '../../../api/index.ts';
import { Panel, ZoneSign } from '../../../ui/index.ts';
import { useZonesQuery } from '../queries.ts';
import { AssignDialog } from './assign-dialog.tsx';
import { texts } from './texts.ts';

export function TariffZones({ tariffId, isInForce }: { tariffId: string; isInForce: boolean }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const query = useZonesQuery();
  const own = query.data?.filter((zone) => zone.tariffId === tariffId) ?? [];
  const pages = useFirstPages(own);
  const [isAssigning, setIsAssigning] = useState(false);

  return (
    <Loaded query={query}>
      {(zones) => (
        <Panel title={t.zones(own.length)}>
          <Group gap="xs">
            {own.length === 0 && <Text c="dimmed">{isInForce ? t.noZones : t.notYet}</Text>}
            {pages.shown.map(({ id, name }) => (
              <Anchor
                key={id}
                component={Link}
                to={`/zones?zone=${id}`}
                title={name[locale]}
                underline="never"
              >
                <ZoneSign code={id} />
              </Anchor>
            ))}
            <MorePages query={pages} />
            <Button
              variant="light"
              ms="auto"
              disabled={!isInForce}
              onClick={() => setIsAssigning(true)}
            >
              {t.assign}
            </Button>
          </Group>
          {isAssigning && (
            <AssignDialog tariffId={tariffId} zones={zones} onClose={() => setIsAssigning(false)} />
          )}
        </Panel>
      )}
    </Loaded>
  );
}

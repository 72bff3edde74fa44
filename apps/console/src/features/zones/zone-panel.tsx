import { useFormat, useTexts } from '@city/client';
import type { Zone } from '@city/contract';
import { withoutOutline } from '@city/domain';
import { Anchor, Button, Group } from '@mantine/core';
import { Link } from 'react-router';
import { ConfirmEditDialog, FailureNotice } from '../../api/index.ts';
import { Fact, Facts, Panel, ZoneSign } from '../../ui/index.ts';
import { useDraft } from '../staff/index.ts';
import { OwnRateDialog } from './own-rate-dialog.tsx';
import { usePrintSignMutation } from './queries.ts';
import { texts } from './texts.ts';

export function ZonePanel({ zone }: { zone: Zone }) {
  const t = useTexts(texts);
  const { money, duration, code } = useFormat();
  const [dialog, setDialog] = useDraft<'tariff' | 'retire' | null>(zone.id, null);
  const [printSign, printing] = usePrintSignMutation();
  const close = () => setDialog(null);
  return (
    <Panel>
      <Facts>
        <Fact label={useTexts(zone.name)}>
          <ZoneSign code={zone.id} />
        </Fact>
        {zone.tariffId ? (
          <Fact label={t.tariff}>
            <Anchor
              component={Link}
              to={`/tariffs?tariff=${zone.tariffId}`}
              inherit
              underline="always"
            >
              {`${t.tariff} ${code(zone.tariffId)}`}
            </Anchor>
          </Fact>
        ) : (
          <Fact label={t.rate}>{money(zone.rateFilsPerHour)}</Fact>
        )}
        <Fact label={t.paidHours}>{zone.schedule ? t.scheduled : t.always}</Fact>
        <Fact label={t.longestStay}>{duration(zone.maxMinutes)}</Fact>
        <Fact label={t.capacity}>{zone.capacity}</Fact>
      </Facts>
      <Group mt="lg" gap="xs">
        <Button onClick={() => setDialog('tariff')}>
          {zone.tariffId ? t.giveOwnRate : t.editRate}
        </Button>
        <Button
          variant="light"
          loading={printing.isLoading}
          onClick={() => void printSign({ params: { id: zone.id } })}
        >
          {t.printSign}
        </Button>
        <Button variant="light" color="bad" onClick={() => setDialog('retire')}>
          {t.retire}
        </Button>
      </Group>
      <FailureNotice error={printing.error} />
      {dialog === 'tariff' && <OwnRateDialog zone={zone} onClose={close} />}
      {dialog === 'retire' && (
        <ConfirmEditDialog
          title={t.retireZone(code(zone.id))}
          consequence={t.retireConsequence}
          submitLabel={t.retire}
          route="DELETE /v1/staff/zones/:id"
          input={{ params: { id: zone.id } }}
          record={[withoutOutline(zone)]}
          onClose={close}
        />
      )}
    </Panel>
  );
}

import { useFormat, useTexts } from '@city/client';
import type { Zone } from '@city/contract';
import { Button, Group } from '@mantine/core';
import { ConfirmDialog } from '../../api/index.ts';
import { Fact, Facts, Panel, ZoneSign } from '../../ui/index.ts';
import { useDraft } from '../staff/index.ts';
import { useRetireZoneMutation } from './queries.ts';
import { TariffDialog } from './tariff-dialog.tsx';
import { texts } from './texts.ts';

export function ZonePanel({ zone }: { zone: Zone }) {
  const t = useTexts(texts);
  const { money, duration, code } = useFormat();
  const [dialog, setDialog] = useDraft<'tariff' | 'retire' | null>(zone.id, null);
  const [retire] = useRetireZoneMutation();
  const close = () => setDialog(null);
  return (
    <Panel>
      <Facts>
        <Fact label={useTexts(zone.name)}>
          <ZoneSign code={zone.id} />
        </Fact>
        <Fact label={t.rate}>{money(zone.rateFilsPerHour)}</Fact>
        <Fact label={t.paidHours}>{zone.schedule ? t.scheduled : t.always}</Fact>
        <Fact label={t.longestStay}>{duration(zone.maxMinutes)}</Fact>
        <Fact label={t.capacity}>{zone.capacity}</Fact>
      </Facts>
      <Group mt="lg" gap="xs">
        <Button onClick={() => setDialog('tariff')}>{t.editTariff}</Button>
        <Button variant="light" color="bad" onClick={() => setDialog('retire')}>
          {t.retire}
        </Button>
      </Group>
      {dialog === 'tariff' && <TariffDialog zone={zone} onClose={close} />}
      {dialog === 'retire' && (
        <ConfirmDialog
          title={t.retireZone(code(zone.id))}
          consequence={t.retireConsequence}
          submitLabel={t.retire}
          send={() => retire({ params: { id: zone.id } })}
          onClose={close}
        />
      )}
    </Panel>
  );
}

import { useFormat, useTexts } from '@city/client';
import type { TariffVersion } from '@city/contract';
import { addDays, versionOn } from '@city/domain';
import { Button, Group } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';
import { ConfirmEditDialog } from '../../../api/index.ts';
import { Page, Toggle, useAddressState, useToday } from '../../../ui/index.ts';
import { useDraft } from '../../staff/index.ts';
import { DraftPage } from './draft-page.tsx';
import { TariffZones } from './tariff-zones.tsx';
import { TermsView } from './terms-view.tsx';
import { texts } from './texts.ts';

/** One tariff, given by its versions, of which there is at least one. */
export function TariffPage({ versions }: { versions: TariffVersion[] }) {
  const t = useTexts(texts);
  const today = useToday();
  const { code, date, dateRange } = useFormat();
  const [address, setAddress] = useAddressState<'tariff' | 'version'>();
  const inForce = versionOn(versions, today);
  const shown = (versionOn(versions, address.version ?? today) ?? versions[0]) as TariffVersion;
  const { tariffId, firstDay } = shown;
  const name = useTexts(shown.name);
  const [draftedFrom, setDraftedFrom] = useDraft<string | null>(`tariff ${tariffId}`, null);
  const [dayToCallOff, setDayToCallOff] = useState<string>();

  if (draftedFrom) {
    return (
      <DraftPage
        versions={versions}
        base={versionOn(versions, draftedFrom > today ? draftedFrom : today) ?? shown}
        comingDay={draftedFrom > today ? draftedFrom : undefined}
        onClose={(next) => {
          setDraftedFrom(null);
          if (next) setAddress(next);
        }}
      />
    );
  }

  function labelOf(version: TariffVersion, index: number) {
    const next = versions[index + 1];
    if (version === inForce) return t.since(date(version.firstDay));
    return next && version.firstDay < today
      ? dateRange(version.firstDay, addDays(next.firstDay, -1))
      : t.from(date(version.firstDay));
  }
  const isComing = firstDay > today;
  const actions = (
    <Group gap="xs">
      <Button variant="subtle" component={Link} to="/tariffs">
        {t.all}
      </Button>
      {isComing && (
        <Button variant="light" color="bad" onClick={() => setDayToCallOff(firstDay)}>
          {t.callOff}
        </Button>
      )}
      <Button onClick={() => setDraftedFrom(firstDay)}>{isComing ? t.editComing : t.change}</Button>
    </Group>
  );

  return (
    <Page title={t.title(code(tariffId), name)} hint={t.versionHint} actions={actions}>
      <Group role="group" aria-label={t.versions} gap={4}>
        {versions.map((version, index) => (
          <Toggle
            key={version.firstDay}
            isOn={version === shown}
            onClick={() => setAddress({ version: version.firstDay })}
          >
            {labelOf(version, index)}
          </Toggle>
        ))}
      </Group>
      <TermsView tariffId={tariffId} terms={shown} before={versions[versions.indexOf(shown) - 1]} />
      <TariffZones tariffId={tariffId} isInForce={inForce !== undefined} />
      {dayToCallOff && (
        <ConfirmEditDialog
          title={t.from(date(dayToCallOff))}
          consequence={t.callOffConsequence}
          submitLabel={t.callOff}
          route="DELETE /v1/staff/tariffs/:id/versions/:firstDay"
          input={{ params: { id: tariffId, firstDay: dayToCallOff } }}
          record={versions}
          onClose={() => setDayToCallOff(undefined)}
        />
      )}
    </Page>
  );
}

import { useFormat, useLocale, useTexts } from '@city/client';
import { formatEmiratesId, isConcession } from '@city/domain';
import { Button } from '@mantine/core';
import { HELD_STILL } from '../../api/index.ts';
import { Fact, Pill, PlateView, ZoneSign } from '../../ui/index.ts';
import { Deadline } from './due-renewals.tsx';
import { useRegistryCheckQuery, type Application } from './queries.ts';
import { texts } from './texts.ts';

export function PermitFacts({ application }: { application: Application }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  const { id, type, plate, zone, fee, termMonths, renewalStartsOn, validFrom, validTo } =
    application.permit;
  const { renews, formerVehicles } = application;
  const registry = useRegistryCheckQuery({ params: { id } }, HELD_STILL);

  function registrySays(question: 'isEligible' | 'ownsVehicle', yes: string, no: string) {
    if (registry.isFetching) return <Pill tone="muted">{t.asking}</Pill>;
    if (registry.data)
      return registry.data[question] ? (
        <Pill tone="good">{yes}</Pill>
      ) : (
        <Pill tone="bad">{no}</Pill>
      );
    return (
      <Button
        size="compact-xs"
        variant="light"
        color="warning"
        h={24}
        onClick={() => void registry.refetch()}
      >
        {t.askAgain}
      </Button>
    );
  }

  return (
    <>
      <Fact label={t.applicant}>{useTexts(application.case.resident.name)}</Fact>
      <Fact label={t.emiratesId}>
        {format.code(formatEmiratesId(application.nationalId ?? ''))}
      </Fact>
      {isConcession(type) && (
        <Fact label={t.eligibility}>{registrySays('isEligible', t.eligible, t.notEligible)}</Fact>
      )}
      <Fact label={t.vehicle}>{plate && <PlateView plate={plate} />}</Fact>
      {renews?.plate && renews.vehicleId !== application.permit.vehicleId && (
        <Fact label={t.formerVehicle}>
          <Pill tone="warning">{t.changed}</Pill> <PlateView plate={renews.plate} />
        </Fact>
      )}
      <Fact label={t.owner}>{registrySays('ownsVehicle', t.owns, t.doesNotOwn)}</Fact>
      <Fact label={isConcession(type) ? t.preferredZone : t.zone}>
        {zone?.name[locale]} {zone && <ZoneSign code={zone.id} />}
      </Fact>
      <Fact label={t.fee}>{fee ? format.money(fee.amountFils) : t.free}</Fact>
      {renews?.validTo && !application.case.closedAt && (
        <Fact label={t.deadline}>
          <Deadline day={renews.validTo} />
        </Fact>
      )}
      {renewalStartsOn && <Fact label={t.renewalFrom}>{format.date(renewalStartsOn)}</Fact>}
      {validFrom && validTo ? (
        <Fact label={t.valid}>{format.dateRange(validFrom, validTo)}</Fact>
      ) : (
        <Fact label={t.term}>{termMonths && format.months(termMonths)}</Fact>
      )}
      {formerVehicles.map((former) => (
        <Fact key={former.until} label={t.coveredUntil(format.dateTime(former.until))}>
          <PlateView plate={former.plate} />
        </Fact>
      ))}
    </>
  );
}

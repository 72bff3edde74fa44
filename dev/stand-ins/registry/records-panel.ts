import { addDays, dubaiDate, plateText } from '@city/domain';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { accepting, choices } from '../page.ts';
import type { People, Person } from '../people.ts';
import type { StandInContext } from '../stand-in.ts';
import type { Licences } from './licences.ts';
import type { Registrations } from './registrations.ts';

const LICENCE_EVENTS = { eyeTest: 'Pass an eye test' };
const VEHICLE_EVENTS = {
  expiring: 'Expire in 19 days',
  test: 'Pass a vehicle test',
  uninsure: 'Let the insurance run out',
  insure: 'Insure',
};

const effectsOn = (today: string) => ({
  expiring: { expiry: addDays(today, 19) },
  test: { testPassedOn: today },
  uninsure: { isUninsured: true },
  insure: { isUninsured: false },
});

/** Plays those who tell the registry about a licence or a vehicle: opticians, test centres and insurers. */
export function createRecordsPanel(
  { clock }: StandInContext,
  people: People,
  { licences, registrations }: { licences: Licences; registrations: Registrations },
) {
  function recordsOf({ key, firstName, vehicles }: Person) {
    const licence = licences.records.get(key);
    if (!licence) return '';
    const owned = vehicles.map(
      ({ plate, make }, index) =>
        html`<p>${plateText(plate)}, ${make}</p>
          !${choices(`/control/registry/people/${key}/vehicles/${index}`, 'event', VEHICLE_EVENTS)}`,
    );
    return html`<h3>${firstName.en}</h3>
      <p>
        Licence until ${licence.expiry}, eye test until ${licence.eyeTestValidUntil ?? '(none)'}
      </p>
      !${choices(`/control/registry/people/${key}/licence`, 'event', LICENCE_EVENTS)} !${owned}`;
  }

  return {
    panel: () =>
      people.all().map(recordsOf).join('') ||
      '<p>People’s records appear here once they sign in.</p>',

    controls: (http: FastifyInstance) => {
      http.post<{ Params: { key: string } }>(
        '/people/:key/licence',
        accepting('event', LICENCE_EVENTS),
        async ({ params }, reply) => {
          const person = people.byKey(params.key);
          const eyeTestValidUntil = addDays(dubaiDate(clock.now()), 3 * 365);
          if (person) await licences.change(person, { eyeTestValidUntil });
          return reply.redirect('/', 303);
        },
      );
      http.post<{
        Params: { key: string; index: string };
        Body: { event: keyof typeof VEHICLE_EVENTS };
      }>(
        '/people/:key/vehicles/:index',
        accepting('event', VEHICLE_EVENTS),
        async ({ params, body }, reply) => {
          const owner = people.byKey(params.key);
          const plate = owner?.vehicles[Number(params.index)]?.plate;
          if (plate)
            await registrations.change(owner, plate, effectsOn(dubaiDate(clock.now()))[body.event]);
          return reply.redirect('/', 303);
        },
      );
    },
  };
}

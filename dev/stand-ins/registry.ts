import { addDays, dubaiDate, plateText } from '@city/domain';
import { html } from 'ghtml';
import type { RenewalRequest } from '../../apps/server/src/integrations/registry/index.ts';
import { createLicences } from './licences.ts';
import { accepting, choices, table } from './page.ts';
import type { LicenceRecord, People } from './people.ts';
import { requireApiKey } from './require-api-key.ts';
import type { StandIn, StandInContext } from './stand-in.ts';

const API_KEY = 'registry-development-key';

interface Lookup {
  Body: { emiratesId: string };
}

const EVENTS = { eyeTest: 'Pass an eye test', fine: 'Get a fine', payFines: 'Pay the fines' };
type LicenceEvent = keyof typeof EVENTS;

const effectsOn = (today: string): Record<LicenceEvent, Partial<LicenceRecord>> => ({
  eyeTest: { eyeTestValidUntil: addDays(today, 3 * 365) },
  fine: { finesFils: 60_000 },
  payFines: { finesFils: 0 },
});

export function createRegistry(context: StandInContext, people: People) {
  const { clock } = context;
  const licences = createLicences(context);
  const holderOf = (emiratesId: string) => {
    const person = people.byEmiratesId(emiratesId);
    return person?.licence === null ? undefined : person;
  };
  const decide = async (id: string, request: RenewalRequest | undefined) => {
    const holder = request && holderOf(request.emiratesId);
    return holder ? licences.renew(id, holder, request) : { state: 'refused' };
  };
  const nextYear = () => Number(dubaiDate(clock.now()).slice(0, 4)) + 1;

  const licencePanels = () =>
    people.all().flatMap(({ key, firstName }) => {
      const record = licences.records.get(key);
      if (!record) return [];
      const { expiry, eyeTestValidUntil, finesFils } = record;
      const summary = `licence until ${expiry}, eye test until ${eyeTestValidUntil}, fines AED ${finesFils / 100}`;
      return html`<p>${firstName.en}: ${summary}</p>
        !${choices(`/control/registry/licences/${key}`, 'event', EVENTS)}`;
    });

  const standIn: StandIn = {
    title: 'Government registry',
    path: 'registry',
    environment: (url) => ({ REGISTRY_URL: url, REGISTRY_API_KEY: API_KEY }),

    routes(http) {
      http.addHook('onRequest', requireApiKey(API_KEY));

      http.post<Lookup>('/people/lookup', ({ body }, reply) => {
        const person = people.byEmiratesId(body.emiratesId);
        if (!person) return reply.code(404).send();
        return {
          dateOfBirth: person.dateOfBirth,
          determination: person.isOfDetermination ?? false,
          seniorCitizen: person.isSenior ?? false,
        };
      });

      http.post<Lookup>('/vehicles/lookup', ({ body }) => {
        const owned = people.byEmiratesId(body.emiratesId)?.vehicles ?? [];
        return {
          vehicles: owned.map((vehicle) => ({
            registrationExpiry: `${nextYear()}-03-01`,
            ...vehicle,
          })),
        };
      });

      http.post<Lookup>('/licences/lookup', async ({ body }, reply) => {
        const holder = holderOf(body.emiratesId);
        return holder ? licences.read(holder) : reply.code(404).send();
      });

      http.put<{ Params: { id: string }; Body: RenewalRequest }>(
        '/licence-renewals/:id',
        ({ params, body }) => decide(params.id, body),
      );

      http.put<{ Params: { id: string } }>(
        '/licence-renewals/:id/void',
        async ({ params: { id } }) => {
          await licences.voided.set(id, true);
          return decide(id, licences.renewals.get(id));
        },
      );
    },

    controls(http) {
      http.post<{ Params: { key: string }; Body: { event: LicenceEvent } }>(
        '/licences/:key',
        accepting('event', EVENTS),
        async ({ params, body }, reply) => {
          const person = people.byKey(params.key);
          if (person) await licences.change(person, effectsOn(dubaiDate(clock.now()))[body.event]);
          return reply.redirect('/', 303);
        },
      );
    },

    panel: () =>
      table(
        ['Owner', 'Plate', 'Make'],
        people
          .all()
          .flatMap(({ firstName, vehicles }) =>
            vehicles.map(({ plate, make }) => [firstName.en, plateText(plate), make]),
          ),
      ) + licencePanels().join(''),
  };
  return { ...standIn, licences };
}

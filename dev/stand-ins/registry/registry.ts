import type {
  FinePayment,
  RenewalRequest,
} from '../../../apps/server/src/integrations/registry/index.ts';
import type { People } from '../people.ts';
import { requireApiKey } from '../require-api-key.ts';
import type { StandIn, StandInContext } from '../stand-in.ts';
import { drawPhoto } from './draw-photo.ts';
import { createFines } from './fines.ts';
import { createFinesPanel } from './fines-panel.ts';
import { createLicences } from './licences.ts';
import { createRecordsPanel } from './records-panel.ts';
import { createRegistrations, type RegistrationRequest } from './registrations.ts';

const API_KEY = 'registry-development-key';
const REFUSED = { state: 'refused' };

interface Lookup {
  Body: { emiratesId: string };
}

export function createRegistry(context: StandInContext, people: People) {
  const fines = createFines(context, people);
  const licences = createLicences(context, fines);
  const registrations = createRegistrations(context, fines);
  const panels = [
    createRecordsPanel(context, people, { licences, registrations }),
    createFinesPanel(context, people, fines),
  ];

  const holderOf = (emiratesId: string) => {
    const person = people.byEmiratesId(emiratesId);
    return person?.licence === null ? undefined : person;
  };

  const standIn: StandIn = {
    title: 'Government registry',
    path: 'registry',
    environment: (url) => ({ REGISTRY_URL: url, REGISTRY_API_KEY: API_KEY }),
    panel: () => panels.map(({ panel }) => panel()).join(''),
    controls: (http) => panels.forEach(({ controls }) => controls(http)),

    routes(http) {
      http.addHook('onRequest', requireApiKey(API_KEY));

      /** Voiding answers as sending again would, or with a refusal if nothing was sent. */
      function takeUnderId<Request>(
        path: string,
        decisions: { void(id: string): Promise<NoInfer<Request> | undefined> },
        decide: (id: string, request: Request) => Promise<object> | undefined,
      ) {
        http.put<{ Params: { id: string } }>(
          `${path}/:id`,
          async ({ params, body }) => decide(params.id, body as Request) ?? REFUSED,
        );
        http.put<{ Params: { id: string } }>(`${path}/:id/void`, async ({ params: { id } }) => {
          const sent = await decisions.void(id);
          return (sent && decide(id, sent)) ?? REFUSED;
        });
      }

      http.post<Lookup>('/people/lookup', ({ body }, reply) => {
        const person = people.byEmiratesId(body.emiratesId);
        if (!person) return reply.code(404).send();
        return {
          dateOfBirth: person.dateOfBirth,
          determination: person.isOfDetermination ?? false,
          seniorCitizen: person.isSenior ?? false,
        };
      });

      http.post<Lookup>('/vehicles/lookup', async ({ body }) => {
        const owner = people.byEmiratesId(body.emiratesId);
        const vehicles = owner?.vehicles.map(async (vehicle) => ({
          plate: vehicle.plate,
          make: vehicle.make,
          registrationExpiry: await registrations.expiryOf(owner, vehicle),
        }));
        return { vehicles: await Promise.all(vehicles ?? []) };
      });

      http.post<Lookup>('/licences/lookup', async ({ body }, reply) => {
        const holder = holderOf(body.emiratesId);
        return holder ? licences.read(holder) : reply.code(404).send();
      });
      takeUnderId('/licence-renewals', licences.renewals, (id, request: RenewalRequest) => {
        const holder = holderOf(request.emiratesId);
        return holder && licences.renew(id, holder, request);
      });

      http.post<Lookup>('/registrations/lookup', async ({ body }) => {
        const owner = people.byEmiratesId(body.emiratesId);
        const owned = owner?.vehicles.map((vehicle) => registrations.read(owner, vehicle));
        return { registrations: await Promise.all(owned ?? []) };
      });
      takeUnderId(
        '/registration-renewals',
        registrations.renewals,
        (id, request: RegistrationRequest) => {
          const owner = people.byEmiratesId(request.emiratesId);
          return owner && registrations.renew(id, owner, request);
        },
      );

      http.post<Lookup>('/fines/lookup', async ({ body }) => {
        const owner = people.byEmiratesId(body.emiratesId);
        return { fines: owner ? await fines.listFor(owner) : [] };
      });
      http.post<{ Body: { afterRevision: number } }>('/fines/changes', ({ body }) => ({
        fines: fines.listChanged(body.afterRevision),
      }));
      http.post<{ Body: { number: string } }>('/fine-photos/lookup', async ({ body }, reply) => {
        const fine = fines.book.get(body.number);
        if (!fine?.hasPhoto) return reply.code(404).send();
        return reply.type('image/jpeg').send(await drawPhoto(fine));
      });
      takeUnderId('/fine-payments', fines.payments, (id, payment: FinePayment) =>
        fines.pay(id, payment),
      );
      http.put<{ Params: { number: string } }>('/fine-cancellations/:number', ({ params }) =>
        fines.cancel(params.number),
      );
    },
  };

  return { ...standIn, fines, licences, registrations };
}

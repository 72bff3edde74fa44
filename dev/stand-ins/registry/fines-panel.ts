import type { PlateCheck, Zone } from '@city/contract';
import {
  boundsOf,
  centreOf,
  fineTotalFils,
  formats,
  keysOf,
  PLATE_KEY_PATTERN,
  plateKey,
  plateOfKey,
  plateText,
  type Plate,
} from '@city/domain';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { accepting, choices, sendPage } from '../page.ts';
import type { People } from '../people.ts';
import { visitStaffProvider } from '../staff-provider/visit.ts';
import type { StandInContext } from '../stand-in.ts';
import type { Fines } from './fines.ts';
import { SAMPLE_OFFENCES, type SampleOffence } from './offences.ts';

const FINES_SHOWN = 8;
const EVENTS = { paid: 'Pay it elsewhere', cancelled: 'Cancel it', court: 'Send it to court' };

interface Ticket {
  plate: string;
  offence: SampleOffence;
  zone: string;
  source?: 'check';
}

const TICKET = {
  type: 'object',
  required: ['plate', 'offence', 'zone'],
  properties: {
    plate: { type: 'string', pattern: PLATE_KEY_PATTERN.source },
    offence: { enum: keysOf(SAMPLE_OFFENCES) },
    zone: { type: 'string', minLength: 1 },
  },
};

const option = (value: string, label: string) => html`<option value="${value}">${label}</option>`;

/** Plays those who issue fines, and the other places where one can be settled. */
export function createFinesPanel(
  { apiUrl, consoleUrl }: StandInContext,
  people: People,
  fines: Fines,
) {
  async function findZone(code: string) {
    const reply = await fetch(`${apiUrl}/v1/zones/${encodeURIComponent(code)}`);
    return reply.ok ? ((await reply.json()) as Zone) : undefined;
  }

  /** As the sample inspector would, in the console. */
  async function checkPlate(plate: Plate, zoneId: string) {
    const { cookie } = await visitStaffProvider(consoleUrl, 'inspector');
    const reply = await fetch(`${apiUrl}/v1/staff/plate-checks`, {
      method: 'POST',
      headers: { cookie, origin: consoleUrl, 'content-type': 'application/json' },
      body: JSON.stringify({ plate, zoneId }),
    });
    if (!reply.ok) throw new Error(`The plate check was refused: ${await reply.text()}`);
    const { reference, checkedAt } = (await reply.json()) as PlateCheck;
    return { checkReference: reference, issuedAt: checkedAt };
  }

  function panel() {
    const plates = people
      .all()
      .flatMap(({ firstName, vehicles }) =>
        vehicles.map(({ plate }) =>
          option(plateKey(plate), `${plateText(plate)} (${firstName.en})`),
        ),
      );
    const offences = keysOf(SAMPLE_OFFENCES).map((key) =>
      option(key, SAMPLE_OFFENCES[key].description.en),
    );
    const latest = fines.book
      .values()
      .slice(-FINES_SHOWN)
      .toReversed()
      .map((fine) => {
        const { number, description, plate, status } = fine;
        const facts = [
          description.en,
          plateText(plate),
          formats.en.money(fineTotalFils(fine)),
          status,
        ];
        return html`<p>
            ${number}: ${facts.join(', ')}${fines.inCourt.get(number) ? ', in court' : ''}
          </p>
          !${choices(`/control/registry/fines/${number}`, 'event', EVENTS)}`;
      });
    return html`<h3>Fines</h3>
      <form method="post" action="/control/registry/fines">
        <label
          >Vehicle
          <select name="plate">
            !${plates}
          </select></label
        >
        <label
          >For
          <select name="offence">
            !${offences}
          </select></label
        >
        <label>In zone <input name="zone" value="Z214" size="8" required /></label>
        <button>Issue a fine</button>
        <button name="source" value="check">Check the plate, and fine it regardless</button>
      </form>
      <small>The registry refuses to cancel a fine that is in court.</small>
      !${latest}`;
  }

  function controls(http: FastifyInstance) {
    http.post<{ Body: Ticket }>('/fines', { schema: { body: TICKET } }, async ({ body }, reply) => {
      const [plate, zone] = [plateOfKey(body.plate), await findZone(body.zone)];
      if (!zone) return sendPage(reply.code(404), `There is no zone ${body.zone}`, '');
      await fines.issue(body.offence, {
        plate,
        zoneId: zone.id,
        place: zone.name,
        point: centreOf(boundsOf(zone.polygon)),
        ...(body.source === 'check' && (await checkPlate(plate, zone.id))),
      });
      return reply.redirect('/', 303);
    });
    http.post<{ Params: { number: string }; Body: { event: keyof typeof EVENTS } }>(
      '/fines/:number',
      accepting('event', EVENTS),
      async ({ params: { number }, body: { event } }, reply) => {
        await (event === 'court'
          ? fines.inCourt.set(number, true)
          : fines.change(number, { status: event }));
        return reply.redirect('/', 303);
      },
    );
  }

  return { panel, controls };
}

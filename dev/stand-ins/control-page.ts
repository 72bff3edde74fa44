import { formats } from '@city/domain';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { MODES, type Availability, type Mode } from './availability.ts';
import type { MovableClock } from './movable-clock.ts';
import { accepting, choices, sendPage } from './page.ts';
import type { StandIn } from './stand-in.ts';

const CLOCK_STEPS = {
  1: '+1 minute',
  10: '+10 minutes',
  60: '+1 hour',
  1440: '+1 day',
  43_200: '+30 days',
};
const TEN_YEARS_MINUTES = 10 * 366 * 1440;

const clockPanel = (clock: MovableClock) =>
  html`<section>
    <h2>Clock</h2>
    <p>
      It is <strong>${formats.en.dateTime(clock.now())}</strong> in Dubai. Moving the clock runs the
      jobs that fall due. It never goes back.
    </p>
    !${choices('/control/clock', 'minutes', CLOCK_STEPS)}
    <form method="post" action="/control/clock">
      <label>Minutes <input name="minutes" type="number" min="1" required /></label>
      <button>Move forward</button>
    </form>
  </section>`;

export function registerControlPage(
  http: FastifyInstance,
  clock: MovableClock,
  standIns: StandIn[],
  availability: Availability,
): void {
  http.get('/', (_request, reply) => {
    const panels = standIns.map(
      ({ title, path, panel }) =>
        html`<section>
          <h2>${title}</h2>
          !${choices(`/control/${path}/mode`, 'mode', MODES, availability.of(path))} !${panel()}
        </section>`,
    );
    return sendPage(reply, 'City Transport stand-ins', clockPanel(clock) + panels.join(''));
  });

  const minutes = { type: 'number', minimum: 0, maximum: TEN_YEARS_MINUTES };
  http.post<{ Body: { minutes: number } }>(
    '/control/clock',
    { schema: { body: { type: 'object', required: ['minutes'], properties: { minutes } } } },
    async ({ body }, reply) => {
      await clock.advance(body.minutes);
      return reply.redirect('/', 303);
    },
  );

  http.post<{ Params: { path: string }; Body: { mode: Mode } }>(
    '/control/:path/mode',
    accepting('mode', MODES),
    ({ params, body }, reply) => {
      availability.set(params.path, body.mode);
      return reply.redirect('/', 303);
    },
  );
}

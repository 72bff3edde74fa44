import { expect, test } from 'vitest';
import { permitDaysFor } from './permit-time.ts';

const NOW = '2030-01-07T19:00:00Z';
const session = { vehicleId: 'car', zone: { id: 'Z214' } };
const days = { validFrom: '2030-01-08', validTo: '2030-01-31' };
const resident = {
  ...session,
  ...days,
  type: 'resident',
  status: 'approved',
  extendedTo: null,
  awaitsRenewal: false,
};

test.each([
  ['its own vehicle and zone', {}, [days]],
  ['another vehicle', { vehicleId: 'van' }, []],
  ['another zone', { zone: { id: 'Z318' } }, []],
  ['any zone, as a concession', { type: 'senior', zone: { id: 'Z318' } }, [days]],
  ['an undecided application', { status: 'underReview' }, []],
  ['a late decision', { extendedTo: '2030-02-03' }, [{ ...days, validTo: '2030-02-03' }]],
  ['an undecided renewal', { awaitsRenewal: true }, [{ ...days, validTo: '2031-01-07' }]],
])('the days that a permit makes free: %s', (_case, change, free) => {
  expect(permitDaysFor(session, [{ ...resident, ...change }], NOW)).toEqual(free);
});

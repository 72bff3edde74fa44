import { expect, test } from 'vitest';
import { addMs, MINUTE_MS } from '../../basics/time.ts';
import { weighEvidence, type EvidenceKind } from './evidence.ts';

const CHECKED_AT = new Date('2030-01-07T06:12:00Z');
const piece = (kind: EvidenceKind, afterMs: number | null) => ({
  kind,
  recordedAt: afterMs === null ? null : addMs(CHECKED_AT, afterMs),
});

test.each([
  ['session', 0, 'cancel'],
  ['session', 1, undefined],
  ['outage', -1, 'cancel'],
  ['outage', 1, undefined],
  ['freeHours', null, 'cancel'],
  ['permit', 0, 'cancel'],
  ['permit', 1, 'refer'],
  ['ticket', 5 * MINUTE_MS, 'cancel'],
  ['ticket', 5 * MINUTE_MS + 1, 'refer'],
  ['payment', 2 * MINUTE_MS, 'cancel'],
  ['payment', 2 * MINUTE_MS + 1, undefined],
] as const)('%s, recorded %s ms after the check: %s', (kind, afterMs, verdict) => {
  expect(weighEvidence([piece(kind, afterMs)], CHECKED_AT)?.verdict).toBe(verdict);
});

test('a late permit does not hold up a fine that a session disproves', () => {
  const session = piece('session', -MINUTE_MS);
  expect(weighEvidence([piece('permit', 1), session], CHECKED_AT)).toEqual({
    verdict: 'cancel',
    evidence: [session],
  });
});

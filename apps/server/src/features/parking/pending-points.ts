import type { PendingPoints } from '../rewards/index.ts';
import { selectActiveSessions } from './read-sessions.ts';

/** A running session can still be corrected or cut short. */
export const pointsOfRunningSessions: PendingPoints = (db, owner) =>
  selectActiveSessions(db, owner).clearSelect().select('points_earned as points');

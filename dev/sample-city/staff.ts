import { addMember } from '../../apps/server/src/features/staff/index.ts';
import type { Clock } from '../../apps/server/src/platform/clock.ts';
import type { Database } from '../../apps/server/src/platform/database/connection.ts';
import { EMPLOYEES } from '../stand-ins/staff-provider/employees.ts';

export async function addSampleStaff(db: Database, clock: Clock): Promise<void> {
  for (const { email, roles } of EMPLOYEES) {
    if (roles.length > 0) await addMember({ db, clock }, null, { email, roles });
  }
}

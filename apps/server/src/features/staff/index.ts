import { defineFeature } from '../../define-feature.ts';
import { addStaffCommand } from './add-staff-command.ts';
import { createAuthenticator } from './authenticate.ts';
import { routes } from './routes.ts';

export { addMember, nameOfMember, readRoles } from './members.ts';

export const staff = defineFeature({
  routes: [routes],
  authenticators: { staff: createAuthenticator },
  commands: [addStaffCommand],
});

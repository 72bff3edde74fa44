export { addStaffCommand } from './add-staff-command.ts';
export { staffFeature } from './feature.ts';
export { addMember } from './members.ts';

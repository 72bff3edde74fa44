export type { CoverSource } from './cover.ts';
export { enforcementFeature } from './feature.ts';
export { machineKeyCommands } from './key-commands.ts';

export { DeviceContext, useDevice, type Device } from './device.ts';
export type { FilePlace } from './files.ts';
export type { Nfc } from './nfc.ts';
export type { NotificationPermission } from './notifications.ts';
export { onDemand } from './on-demand.ts';
export type { FileSource, PickedFile } from './pickers.ts';
export type { PositionReading } from './position.ts';
export type { LocalDatabase } from './stores.ts';

export { DeviceContext, useDevice, type Device } from './device.ts';
export type { MapArea } from './map.ts';
export type { PositionReading } from './position.ts';
export type { LocalDatabase } from './stores.ts';

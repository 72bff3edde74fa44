import { registerRootComponent } from 'expo';
import type { Device } from './device/index.ts';
import { createApp } from './create-app.tsx';

const routes = require.context('./app', true, /\.tsx?$/, 'sync');

export function start(device: Device): void {
  registerRootComponent(createApp(device, routes));
}

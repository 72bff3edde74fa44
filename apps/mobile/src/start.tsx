import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import type { Device } from './device/index.ts';
import { createApp } from './create-app.tsx';

const routes = require.context('./app', true, /\.tsx?$/, 'sync');

/** The app is drawn inside `Host`. */
export function start(device: Device, Host: ComponentType<PropsWithChildren> = Fragment): void {
  const App = createApp(device, routes);
  registerRootComponent(() => (
    <Host>
      <App />
    </Host>
  ));
}

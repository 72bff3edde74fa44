import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { createApp } from './create-app.tsx';
import { running } from './define-feature.ts';
import type { Device } from './device/index.ts';
import { routes, useScreensAhead } from './routes.tsx';

/** The app is drawn inside `Host`. */
export function start(device: Device, Host: ComponentType<PropsWithChildren> = Fragment): void {
  const App = createApp(device, routes, running(useScreensAhead));
  registerRootComponent(() => (
    <Host>
      <App />
    </Host>
  ));
}

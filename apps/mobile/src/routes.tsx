import { useEffect, useMemo, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { NotLoaded } from './api/index.ts';
import { onDemand } from './device/index.ts';
import { preloadLargeLibraries, Screen } from './ui/index.ts';

type RouteModule = { default: ComponentType };

/** The router reads the layouts as it starts, and Home must not wait for a second download. */
const atStart = require.context(
  './app',
  true,
  /(_layout|\+[\w-]+)\.tsx?$|\(tabs\)\/index\.tsx$/,
  'sync',
);

/** The exported web build has a script for each route. Metro's development server cannot split them. */
const screens =
  Platform.OS === 'web' && !__DEV__
    ? require.context('./app', true, /\.tsx?$/, 'lazy')
    : require.context('./app', true, /\.tsx?$/, 'sync');

const load = (file: string) =>
  (atStart.keys().includes(file) ? atStart : screens)<RouteModule | Promise<RouteModule>>(file);

/** The router's own lazy routes show nothing while they load, and keep a failure for good. */
function routeOf(file: string) {
  const { useCode, preload } = onDemand(() => load(file));
  function Route() {
    const { code, hasFailed, retry } = useCode();
    // The router renders every open route again at each step.
    const screen = useMemo(() => code && <code.default />, [code]);
    return (
      screen ?? (
        <Screen kind={file.includes('(tabs)') ? 'tab' : 'pushed'}>
          <NotLoaded error={hasFailed && { code: 'offline' }} onRetry={retry} />
        </Screen>
      )
    );
  }
  return { default: Route, preload };
}

const isScreen = (file: string) => !/\/[_+]/.test(file);
const routeByFile = new Map(
  screens
    .keys()
    .filter(isScreen)
    .map((file) => [file, routeOf(file)]),
);

export const routes = Object.assign((file: string) => routeByFile.get(file) ?? load(file), {
  keys: () => screens.keys(),
}) as typeof screens;

/** So that no tap waits for a script, and none fails when the connection has gone. */
export function useScreensAhead(): void {
  useEffect(() => {
    preloadLargeLibraries();
    if (Platform.OS === 'web') routeByFile.forEach(({ preload }) => preload());
  }, []);
}

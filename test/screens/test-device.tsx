import { centreOf, type Locale } from '@city/domain';
import axios from 'axios';
import { Pressable } from 'react-native';
import type { Device } from '../../apps/mobile/src/device/index.ts';
import { network } from '../../apps/mobile/src/device/network.ts';
import { createSimulatedReader } from '../../dev/mobile/fare-card/simulated-reader.ts';

function createMemoryStore(values = new Map<string, string>()) {
  return {
    get: async (key: string) => values.get(key) ?? null,
    set: async (key: string, value: string) => void values.set(key, value),
    remove: async (key: string) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

function createMemoryFiles(folders: Map<string, object>): Device['files'] {
  const keep = async ({ folder, name }, file) =>
    void folders.set(folder, { ...folders.get(folder), [name]: file });
  return {
    keep,
    write: (place, bytes) => keep(place, { name: place.name, uri: `file:///${place.name}`, bytes }),
    open: async ({ folder, name }) => folders.get(folder)?.[name],
    share: jest.fn(async () => {}),
    folders: async () => [...folders.keys()],
    remove: async (folder) => void folders.delete(folder),
  };
}

/** A phone that allows notifications when asked, but can get no push token. */
function createTestNotifications(): Device['notifications'] {
  const requestPermission = jest.fn(async () => {});
  return {
    permission: async () => (requestPermission.mock.calls.length > 0 ? 'granted' : 'undetermined'),
    requestPermission,
    pushToken: jest.fn(async () => undefined),
    schedule: jest.fn(async () => {}),
    onOpen: jest.fn(() => () => {}),
    forgetUser: jest.fn(async () => {}),
  };
}

async function redirectOf(url: string, fields?: Record<string, string>): Promise<string> {
  const form = fields && { method: 'POST', data: new URLSearchParams(fields).toString() };
  return (
    await axios({ url, ...form, maxRedirects: 0, validateStatus: (status) => status === 303 })
  ).headers.location;
}

/** A phone that the test holds: its stores are in memory, and its browser answers when told to. */
export function createTestDevice(
  preferredLocale: Locale = 'en',
  saved = { secrets: {}, records: {}, folders: {} },
) {
  const secrets = new Map<string, string>(Object.entries(saved.secrets));
  const records = new Map<string, string>(Object.entries(saved.records));
  const folders = new Map<string, object>(Object.entries(saved.folders));
  const listeners = new Set<(url: string) => void>();

  const browser = {
    url: undefined as string | undefined,
    dismiss: () => {},
    /** Presses a button on the stand-in's page, and follows it back to the app. */
    async answer(fields: Record<string, string>) {
      const { url, dismiss } = browser;
      browser.url = undefined;
      const returned = await redirectOf(await redirectOf(url!, fields));
      for (const listener of listeners) listener(returned);
      dismiss();
    },
  };

  const device: Device = {
    apiUrl: process.env.TEST_API_URL!,
    preferredLocale,
    secureStorage: createMemoryStore(secrets),
    localDatabase: createMemoryStore(records),
    files: createMemoryFiles(folders),
    network,
    nfc: createSimulatedReader(createMemoryStore()),
    position: {
      read: async () => ({ status: 'denied' }),
      readIfAllowed: async () => ({ status: 'denied' }),
    },
    notifications: createTestNotifications(),
    pickers: {
      pick: jest.fn(async () => []),
      recover: jest.fn(async () => []),
      shrink: async (photo) => photo,
      forgetUser: jest.fn(),
    },
    externalPages: {
      returnUrl: 'citytransport://return',
      reserve: () => ({
        show: (url) => new Promise((dismiss) => Object.assign(browser, { url, dismiss })),
        discard() {},
      }),
      onReturn(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    PdfView: ({ uri }) => <Pressable aria-label={uri} />,
    Map: ({ camera, areas = [], onPressArea, onPressPoint }) => (
      <Pressable aria-label="Middle of the map" onPress={() => onPressPoint(centreOf(camera))}>
        {areas.map(({ id }) => (
          <Pressable key={id} aria-label={`Area ${id}`} onPress={() => onPressArea(id)} />
        ))}
      </Pressable>
    ),
  };
  const readStores = () => ({
    secrets: Object.fromEntries(secrets),
    records: Object.fromEntries(records),
    folders: Object.fromEntries(folders),
  });
  return { ...device, browser, readStores };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

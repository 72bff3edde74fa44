import type { Settings } from '../platform/settings.ts';
import { connectFileStore } from './file-store/index.ts';
import { connectNGenius } from './gateway/index.ts';
import { connectUaePass } from './identity/index.ts';
import { connectNotifier } from './notifier/index.ts';
import { connectFareCardIssuer, connectTollOperator } from './operators/index.ts';
import { connectPermitOffice } from './permit-office/index.ts';
import { connectRegistry } from './registry/index.ts';
import { connectStaffProvider } from './staff-identity/index.ts';

/** The production adapter of each outside service, at the address that the settings give. */
export function connectServices(settings: Settings) {
  return {
    identity: connectUaePass(settings),
    staffProvider: connectStaffProvider(settings),
    gateway: connectNGenius(settings),
    registry: connectRegistry(settings),
    permitOffice: connectPermitOffice(settings),
    operators: { fareCard: connectFareCardIssuer(settings), toll: connectTollOperator(settings) },
    notifier: connectNotifier(settings),
    fileStore: connectFileStore(settings),
  };
}

export type OutsideServices = ReturnType<typeof connectServices>;

import type { Device } from '../../apps/mobile/src/device/index.ts';
import { start } from '../../apps/mobile/src/start.tsx';
import { DevPanel } from './dev-panel.tsx';
import { CardControls } from './fare-card/card-controls.tsx';
import { createSimulatedReader } from './fare-card/simulated-reader.ts';
import { createSwitchedNetwork, OfflineSwitch } from './offline-switch.tsx';

/** A phone gets the simulated card too, since the issuer's stand-in has no keys to a real one. */
export function startSimulated(device: Device): void {
  const nfc = createSimulatedReader(device.localDatabase);
  const network = createSwitchedNetwork(device.network);
  const controls = (
    <>
      <CardControls reader={nfc} />
      <OfflineSwitch network={network} />
    </>
  );
  start({ ...device, nfc, network }, ({ children }) => (
    <DevPanel controls={controls}>{children}</DevPanel>
  ));
}

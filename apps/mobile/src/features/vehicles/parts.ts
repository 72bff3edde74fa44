import type { Dashboard, Vehicle } from '@city/contract';
import type { Localised } from '@city/domain';
import type { ComponentType } from 'react';
import type { Glyph, Tone } from '../../ui/index.ts';

interface Way {
  name: Localised;
  link: string;
}

/** Home may not have been read yet. */
type Offering<Offered> = (vehicle: Vehicle, home: Partial<Dashboard>) => Offered[];

export type VehicleActions = Offering<Way>;
export type VehicleRows = Offering<Way & { icon: Glyph; tone?: Tone; detail?: Localised }>;

/** Something that a vehicle needs done. Its next step is the screen's main action. */
export interface VehicleTask {
  isDue: (vehicle: Vehicle, now: Date) => boolean;
  Steps: ComponentType<{ vehicle: Vehicle }>;
  NextStep: ComponentType<{ vehicle: Vehicle }>;
}

/** What a service adds to a vehicle's screen. */
export interface VehicleParts {
  /** Buttons beneath the plate. */
  vehicleActions: VehicleActions[];
  vehicleTasks: VehicleTask[];
  vehicleRows: VehicleRows[];
}

import type { OverviewFields } from '@city/contract';
import type { ComponentType } from 'react';

interface View<Value> {
  /** `Figure`s for the top of the page. */
  Figures?: ComponentType<{ value: Value }>;
  Panel?: ComponentType<{ value: Value }>;
}

export interface OverviewParts {
  overview: { [Name in keyof OverviewFields]: View<OverviewFields[Name]> };
}

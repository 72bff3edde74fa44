import type { Share } from '@city/domain';
import { memo, type ComponentType } from 'react';
import type { KnownValueParts, RefusalParts } from './api/index.ts';
import type { AssistantParts } from './features/assistant/parts.ts';
import type { DashboardParts } from './features/dashboard/parts.ts';
import type { DocumentParts } from './features/documents/parts.ts';
import type { PaymentParts } from './features/payments/parts.ts';
import type { PrivacyParts } from './features/privacy/parts.ts';
import type { EntranceParts } from './features/services/parts.ts';
import type { VehicleParts } from './features/vehicles/parts.ts';

/** All that a feature can declare. */
export interface Parts
  extends
    AssistantParts,
    DashboardParts,
    DocumentParts,
    EntranceParts,
    KnownValueParts,
    PaymentParts,
    PrivacyParts,
    RefusalParts,
    VehicleParts {
  /** What goes on for a signed-in user, whichever screen is open. */
  background: ComponentType[];
}

export const defineFeature = <const Feature extends Share<Parts>>(feature: Feature) => feature;

/** Gives each hook a component of its own, which draws nothing. */
export const running = (...hooks: (() => unknown)[]): ComponentType[] =>
  hooks.map((useTask) =>
    memo(function Task() {
      useTask();
      return null;
    }),
  );

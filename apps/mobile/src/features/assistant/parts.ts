import type { Dashboard } from '@city/contract';
import type { Action, ActionName, Localised, ServiceKey } from '@city/domain';

export interface Offer {
  name: Localised;
  link: string;
}

export interface Situation {
  home: Dashboard | undefined;
  now: Date;
}

export interface AssistantParts {
  /** The button for each action: an entrance of the Services tab, or another screen. */
  offers: Record<
    ActionName,
    ServiceKey | ((params: Action['params'], situation: Situation) => Offer | ServiceKey)
  >;
}

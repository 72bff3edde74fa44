import { isAction, serviceName } from '@city/domain';
import type { EntranceParts } from '../services/index.ts';
import type { AssistantParts, Offer, Situation } from './parts.ts';

/** Undefined for an action that this release does not know, or whose parameters fail their checks. */
export function offerOf(
  { offers, entrances }: AssistantParts & EntranceParts,
  action: { name: string; params: object },
  situation: Situation,
): Offer | undefined {
  if (!isAction(action)) return undefined;
  const declared = offers[action.name];
  const offer = typeof declared === 'function' ? declared(action.params, situation) : declared;
  const { name, link } =
    typeof offer === 'string' ? { name: serviceName(offer), ...entrances[offer] } : offer;
  const query = new URLSearchParams(
    Object.entries(action.params).map(([key, value]) => [key, String(value)]),
  ).toString();
  return { name, link: query ? `${link}?${query}` : link };
}

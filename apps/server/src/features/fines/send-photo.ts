import type { FineDetails } from '@city/contract';
import { download } from '../../platform/http/raw-replies.ts';
import { found } from '../../platform/refusal.ts';
import type { RegistryContext } from '../registry/index.ts';

/** For a caller whose right to see the fine has been checked. We keep no copy. */
export async function sendPhoto({ registry }: RegistryContext, { number }: FineDetails) {
  const bytes = found(await registry.findFinePhoto(number));
  return download({ name: `Fine-${number}.jpg`, contentType: 'image/jpeg', bytes });
}

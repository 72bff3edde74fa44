import type { InputOf, OutputOf } from '@city/contract';
import type { Transceive } from '../../device/nfc.ts';

type TapRoute = 'POST /v1/taps' | 'POST /v1/taps/:id/responses';

interface Server {
  call: <R extends TapRoute>(route: R, input: InputOf<R>) => Promise<OutputOf<R>>;
}

/**
 * Carries bytes between a card and its issuer until they are done, and gives the card's tag ID.
 * It keeps nothing and repeats nothing: wherever it is cut, the next tap puts things right.
 */
export async function relay(server: Server, transceive: Transceive): Promise<string> {
  let next = await server.call('POST /v1/taps', {});
  while (next.step === 'send') {
    const response = await transceive(next.command);
    next = await server.call('POST /v1/taps/:id/responses', {
      params: { id: next.tapId },
      body: { response },
    });
  }
  return next.tagId;
}

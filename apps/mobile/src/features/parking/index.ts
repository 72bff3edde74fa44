import { SESSION_STATUSES } from '@city/domain';
import { defineService } from '../../define-service.ts';
import { parkingCards } from './home-cards.tsx';
import { extensionView, parkingView } from './product-views.ts';
import { sessionPages } from './queries.ts';

const session = { status: SESSION_STATUSES };

export const parking = defineService({
  products: { parking: parkingView, parkingExtension: extensionView },
  homeCards: [parkingCards],
  readAhead: [(read) => read.list(sessionPages)],
  knownValues: [
    {
      'GET /v1/dashboard': { activeSessions: session },
      'GET /v1/parking/sessions': { sessions: session },
      'GET /v1/parking/sessions/:id': session,
    },
  ],
});

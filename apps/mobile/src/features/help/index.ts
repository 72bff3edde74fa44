import { linkTo, REQUEST_STATUSES } from '@city/domain';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { defineFeature } from '../../define-feature.ts';
import { refusals } from './refusals.ts';

export { HelpRow, ProblemRow } from './entrances.tsx';

export const help = defineFeature({
  refusals,
  entrances: { help: { icon: LifeBuoy, link: linkTo('/help') } },
  offers: { help: 'help' },
  knownValues: [
    {
      'GET /v1/help/requests': { requests: { status: REQUEST_STATUSES } },
      'GET /v1/help/requests/:id': { status: REQUEST_STATUSES },
    },
  ],
});

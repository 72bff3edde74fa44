import { VISITED_SERVICES } from '@city/domain';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { api, route } from '../../api/index.ts';
import { useEntrances } from './parts.ts';

const { useCountVisitMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    countVisit: build.mutation({
      ...route('POST /v1/services/visits'),
      extraOptions: { isIncidental: true },
    }),
  }),
});

/** Reports each arrival at a service that only shows things, by whatever way the user came. */
export function VisitCounter() {
  const pathname = usePathname();
  const entrances = useEntrances();
  const [countVisit] = useCountVisitMutation();
  const service = VISITED_SERVICES.find((key) => entrances[key].link === pathname);
  useEffect(() => {
    if (service) void countVisit({ body: { service } });
  }, [service, countVisit]);
  return null;
}

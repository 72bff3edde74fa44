import { api, route } from '../../api/index.ts';

export const { useFeesQuery } = api.injectEndpoints({
  endpoints: (build) => ({ fees: build.query(route('GET /v1/fees')) }),
});

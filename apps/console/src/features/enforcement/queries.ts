import { route } from '@city/client';
import { api } from '../../api/index.ts';

export const { useCheckPlateMutation } = api.injectEndpoints({
  endpoints: (build) => ({ checkPlate: build.mutation(route('POST /v1/staff/plate-checks')) }),
});

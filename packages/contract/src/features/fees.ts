import { FEE_KEYS, feeLimits, isOptionalFee, type Fees } from '@city/domain';
import { Type } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { edit, EditReview, Nullable } from '../shapes.ts';

const EveryFee = Type.Object(
  Object.fromEntries(
    FEE_KEYS.map((key) => {
      const { min, max } = feeLimits(key);
      const value = Type.Integer({ minimum: min, maximum: max });
      return [key, isOptionalFee(key) ? Nullable(value) : value];
    }),
  ),
);

export const feeEndpoints = defineEndpoints({
  'GET /v1/fees': {
    audience: 'public',
    summary: 'Read the fees and terms in force',
    response: Type.Unsafe<Fees>(EveryFee),
  },
  'PATCH /v1/staff/fees': {
    ...edit,
    summary: 'Change fees or terms for whatever is ordered from now on',
    body: Type.Unsafe<Partial<Fees>>(Type.Partial(EveryFee, { additionalProperties: false })),
    response: Type.Unsafe<Fees & EditReview>(
      Type.Object({ ...EveryFee.properties, ...EditReview.properties }),
    ),
  },
});

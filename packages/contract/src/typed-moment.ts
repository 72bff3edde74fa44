import { Type } from 'typebox';

/** For a request. The format alone lets in a leap second, and an offset with no minutes, which `Date` cannot read. */
export const TypedMoment = Type.String({
  format: 'date-time',
  pattern: ':[0-5]\\d(\\.\\d+)?([Zz]|[+-]\\d\\d:?\\d\\d)$',
});

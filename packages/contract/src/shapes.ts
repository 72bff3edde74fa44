import { PLATE_ISSUERS, LOCALES, type Coordinate } from '@city/domain';
import { Type, type Static, type TProperties, type TSchema } from 'typebox';

/** An object that refuses unknown fields, so that a misspelt one is not silently dropped. */
export const Exact = <Properties extends TProperties>(properties: Properties) =>
  Type.Object(properties, { additionalProperties: false });

export const Nullable = <Schema extends TSchema>(schema: Schema) =>
  Type.Union([Type.Null(), schema]);

/** Text that PostgreSQL can store: no NUL and no lone surrogate. */
export const Text = (maxLength: number) =>
  Type.String({ maxLength, pattern: '^[^\\u0000\\p{Cs}]*$' });

export const Id = Type.String({ pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' });
export const ById = Type.Object({ id: Id });
export const Fils = Type.Integer({ minimum: 0, maximum: 1_000_000_000 });
/** The format alone lets in a leap second, and an offset with no minutes, which `Date` cannot read. */
export const Moment = Type.String({
  format: 'date-time',
  pattern: ':[0-5]\\d(\\.\\d+)?([Zz]|[+-]\\d\\d:?\\d\\d)$',
});
export const Day = Type.String({ format: 'date' });
export const Locale = Type.Enum(LOCALES);
export const Localised = Type.Object({ en: Type.String(), ar: Type.String() });
export const Plate = Exact({
  emirate: Type.Enum(PLATE_ISSUERS),
  code: Text(20),
  number: Text(20),
  isMotorcycle: Type.Optional(Type.Boolean()),
});
export const ReturnUrl = Text(500);

export const Point = Type.Object({ latitude: Type.Number(), longitude: Type.Number() });

const Position = Type.Unsafe<Coordinate>(Type.Array(Type.Number(), { minItems: 2, maxItems: 2 }));

export const Outline = Type.Object({
  type: Type.Literal('MultiPolygon'),
  coordinates: Type.Array(Type.Array(Type.Array(Position))),
});

const EditOptions = Type.Object({
  /** Says what the edit would do, and saves nothing. */
  isDryRun: Type.Optional(Type.Boolean()),
  /** Of the record as it was read. The edit is refused if the stored one has another. */
  revision: Type.Optional(Text(100)),
});
export type EditOptions = Static<typeof EditOptions>;

export const EditReview = Type.Object({
  /** Of the record before the edit. */
  revision: Type.String(),
  /** Whom the edit affects, in numbers. */
  effects: Type.Array(Localised),
});
export type EditReview = Static<typeof EditReview>;

/** What every endpoint that edits the city's set-up has in common. */
export const edit = {
  audience: 'administrator',
  query: EditOptions,
  response: EditReview,
} as const;

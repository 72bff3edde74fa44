import { Type, type Static } from 'typebox';
import { edit, EditReview, Localised, Outline, Point, Text } from './shapes.ts';

const ImportColumns = Type.Object({
  /** Every heading in the file. */
  headings: Type.Array(Type.String()),
  fields: Type.Array(
    Type.Object({
      field: Type.String(),
      name: Localised,
      /** What feeds it. A later heading serves the entries that have nothing under an earlier one. */
      headings: Type.Array(Type.String()),
      /** The first value that it is given. */
      example: Type.String(),
      /** Nothing is imported until its column has been chosen. */
      isInDoubt: Type.Boolean(),
    }),
  ),
  unused: Type.Array(Type.String()),
});
export type ImportColumns = Static<typeof ImportColumns>;

const imported = {
  id: Type.String(),
  name: Localised,
  point: Type.Optional(Point),
  polygon: Type.Optional(Outline),
};

const ImportReview = Type.Object({
  ...EditReview.properties,
  /** For a file of zones or locations that could be opened. */
  columns: Type.Optional(ImportColumns),
  /** The first fifty. With any, nothing is imported. */
  problems: Type.Array(Localised),
  remarks: Type.Array(Localised),
  added: Type.Array(Type.Object({ ...imported, details: Localised })),
  changed: Type.Array(Type.Object({ ...imported, changes: Localised })),
  unchangedCount: Type.Integer(),
  /** It changes something that is already sold, and is saved only with `isConfirmed`. */
  needsConfirmation: Type.Boolean(),
});
export type ImportReview = Static<typeof ImportReview>;

export const importing = {
  ...edit,
  query: Type.Object({
    ...edit.query.properties,
    isDryRun: Type.Boolean(),
    isConfirmed: Type.Optional(Type.Boolean()),
  }),
  uploads: true,
  response: ImportReview,
} as const;

/** Zones and locations come in other people's files, under other people's headings. */
export const importingPlaces = {
  ...importing,
  query: Type.Object({
    ...importing.query.properties,
    /** A line of `FIELD=HEADING` for each choice. With no heading, nothing feeds the field. */
    columns: Type.Optional(Text(2000)),
  }),
} as const;

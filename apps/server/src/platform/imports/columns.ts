import type { ImportColumns } from '@city/contract';
import { ownDirection, type Localised } from '@city/domain';
import { asText, foldName, isBlank } from './fields.ts';
import { toHeading, type Row } from './formats/contents.ts';
import { withoutColumnNumber, type HeaderTest } from './formats/table.ts';

/** A field that a column can feed. Headings are tested as `foldName` gives them. */
export interface Field {
  name: Localised;
  /** Headings other than the field's own name, the surest first. */
  synonyms?: RegExp[];
  /** A last resort, which is checked against what the column holds. */
  guess?: RegExp;
  /** A table with no such column is of something else. */
  isKey?: boolean;
  /** A file of shapes does without it. */
  isCoordinate?: boolean;
}

export type Fields = Record<string, Field>;

/** A field's name as the console shows it, for use in a sentence. */
export const quoteName = ({ en, ar }: Localised): Localised => ({ en: `“${en}”`, ar: `«${ar}»` });

/** The headings that an administrator chose, by field. An empty one means that nothing feeds it. */
export type Choices = ReadonlyMap<string, string>;

/** Published lists put their subject first, as in `stop_name` or `location_name_english`. */
export const NAME_FIELDS: Fields = {
  nameEn: {
    name: { en: 'Name in English', ar: 'الاسم بالإنجليزية' },
    synonyms: [
      /^(ENGLISHNAME|NAME(E|ENG|ENGLISH|INENGLISH))$/,
      /^NAME$/,
      /^(LOCATION|PLACE)NAME(EN|ENGLISH)$/,
      /^(TITLE|(LOCATION|PLACE)NAME)$/,
    ],
    guess: /(?<!ARABIC.*)NAME(E|EN|ENG|ENGLISH)?$/,
  },
  nameAr: {
    name: { en: 'Name in Arabic', ar: 'الاسم بالعربية' },
    synonyms: [
      /^(ARABICNAME|NAME(A|ARA|ARABIC|INARABIC)|الاسم(بالعربية)?)$/,
      /^(LOCATION|PLACE)NAME(AR|ARABIC)$/,
    ],
    guess: /NAME(A|AR|ARA|ARABIC)$|ARABICNAME$/,
  },
};

/** Fewer rows than this say nothing by being alike. */
const ROWS_TO_JUDGE = 4;
/** Open data portals number each export's rows under this heading, which would fold to `id`. */
const ROW_NUMBER = '_id';

const fold = (heading: string) => foldName(withoutColumnNumber(heading));

const namesOf = (field: string, { synonyms = [] }: Field) => [
  new RegExp(`^${foldName(field)}$`),
  ...synonyms,
];

export const listHeadings = (headings: string[]) => headings.map((one) => `"${one}"`).join(', ');

const findChosen = (headings: string[], chosen: string) =>
  headings.find((one) => one === chosen) ??
  headings.find((one) => foldName(one) === foldName(chosen));

export function headerTest(fields: Fields, choices: Choices): HeaderTest {
  const fieldsIn = (headings: string[]) => {
    const folded = headings.map(fold);
    return Object.entries(fields).map(([field, spec]) => {
      const chosen = choices.get(field);
      const isThere = chosen
        ? folded.includes(fold(chosen))
        : [...namesOf(field, spec), spec.guess].some((name) =>
            folded.some((one) => name?.test(one)),
          );
      return { ...spec, isThere };
    });
  };
  return {
    countFields: (headings) => fieldsIn(headings).filter(({ isThere }) => isThere).length,
    hasKeyFields: (headings) => fieldsIn(headings).every(({ isKey, isThere }) => isThere || !isKey),
  };
}

const valuesUnder = (headings: string[], { cells }: Row) =>
  headings.map((heading) => cells.get(heading)).filter((value) => !isBlank(value));

const lacks = (headings: string[], { cells }: Row) => !headings.some((one) => cells.has(one));

interface Match {
  headings: string[];
  /** Why the administrator has to choose. */
  doubt?: Localised;
}

const inDoubt = (doubt: Localised): Match => ({ headings: [], doubt });

/** Columns that never disagree are as good as one. */
function rivalry(label: Localised, rivals: string[], rows: Row[]): Match | undefined {
  const agree = (row: Row) => new Set(valuesUnder(rivals, row).map(asText)).size <= 1;
  if (rivals.length < 2 || rows.every(agree)) return undefined;
  return inDoubt({
    en: `Several columns could give ${label.en}: ${listHeadings(rivals)}. Choose one.`,
    ar: `أكثر من عمود يصلح للحقل ${label.ar}: ${ownDirection(listHeadings(rivals))}. اختر أحدها.`,
  });
}

/** Features and sheets need not share their headings, so a less sure one serves those without a surer. */
function matchByName(field: string, spec: Field, free: string[], rows: Row[]): Match {
  const headings: string[] = [];
  for (const name of namesOf(field, spec)) {
    const unfed = rows.filter((row) => lacks(headings, row));
    const rivals = free.filter(
      (one) => name.test(fold(one)) && unfed.some(({ cells }) => cells.has(one)),
    );
    const doubtful = rivalry(quoteName(spec.name), rivals, unfed);
    if (doubtful) return doubtful;
    headings.push(...rivals);
  }
  return { headings };
}

/** A column whose values mostly repeat tells of a group, such as a metro line, and not of each place. */
function matchByGuess({ name, guess }: Field, free: string[], rows: Row[]): Match {
  const label = quoteName(name);
  const headings = free.filter((one) => guess?.test(fold(one)));
  const values = rows.flatMap((row) => valuesUnder(headings, row).slice(0, 1));
  const isOfGroups = values.length >= ROWS_TO_JUDGE && new Set(values).size <= values.length / 2;
  const ofGroups = inDoubt({
    en: `The column ${listHeadings(headings)} may not give ${label.en}, since its values repeat. Choose it or another.`,
    ar: `قد لا يصلح العمود ${ownDirection(listHeadings(headings))} للحقل ${label.ar} لأن قيمه تتكرر. اختره أو اختر غيره.`,
  });
  return rivalry(label, headings, rows) ?? (isOfGroups ? ofGroups : { headings });
}

function matchByChoice(label: Localised, chosen: string, headings: string[]): Match {
  if (chosen === '') return { headings: [] };
  const heading = findChosen(headings, chosen);
  if (heading !== undefined) return { headings: [heading] };
  return inDoubt({
    en: `The file has no column "${chosen}" to give ${label.en}.`,
    ar: `ليس في الملف عمود "${ownDirection(chosen)}" للحقل ${label.ar}.`,
  });
}

/** Says which columns feed which field, and gives each row under our own names. */
export function matchColumns(rows: Row[], fields: Fields, choices: Choices) {
  const headings = [...new Set(rows.flatMap(({ cells }) => [...cells.keys()]))].filter(Boolean);
  const taken = [...choices.values()].map((chosen) => findChosen(headings, chosen));
  const free = headings.filter((one) => one !== ROW_NUMBER && !taken.includes(one));
  const names = Object.entries(fields).flatMap(([field, spec]) => namesOf(field, spec));
  const unnamed = free.filter((one) => !names.some((name) => name.test(fold(one))));
  const shapes = rows.filter(({ geometry }) => geometry).length;

  function match(field: string, spec: Field): Match {
    const chosen = choices.get(field);
    if (chosen !== undefined) return matchByChoice(quoteName(spec.name), chosen, headings);
    const named = matchByName(field, spec, free, rows);
    return named.doubt || named.headings.length > 0 ? named : matchByGuess(spec, unnamed, rows);
  }

  const matches = Object.entries(fields)
    .filter(([, { isCoordinate }]) => !isCoordinate || shapes < rows.length)
    .map(([field, spec]) => {
      const found = match(field, spec);
      const label = quoteName(spec.name);
      if (found.headings.length === 0 && spec.isKey && !(spec.isCoordinate && shapes > 0))
        found.doubt ??= {
          en: `No column gives ${label.en}. Choose one.`,
          ar: `لا يوجد عمود للحقل ${label.ar}. اختر عمودًا.`,
        };
      return { field, name: spec.name, ...found };
    });

  const entries = rows.map((row) => {
    const fed = matches
      .filter((one) => !lacks(one.headings, row))
      .map((one) => [one.field, valuesUnder(one.headings, row)[0]] as const);
    const values: Record<string, unknown> = { ...Object.fromEntries(fed), geometry: row.geometry };
    return { label: row.label, fields: values };
  });

  const columns: ImportColumns = {
    headings,
    fields: matches.map(({ doubt, ...one }) => ({
      ...one,
      example: toHeading(
        entries.find((entry) => entry.fields[one.field] !== undefined)?.fields[one.field],
      ),
      isInDoubt: doubt !== undefined,
    })),
    unused: headings.filter((heading) => !matches.some((one) => one.headings.includes(heading))),
  };
  return { entries, columns, problems: matches.flatMap(({ doubt }) => doubt ?? []) };
}

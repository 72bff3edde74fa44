import { localise, normaliseLine, type Localised } from '@city/domain';
import { asText } from '../fields.ts';

const MAX_HEADING_LENGTH = 100;

/** The most that a command reads, and that a KMZ or a workbook's sheet may unpack to. */
export const MAX_IMPORT_MEGABYTES = 50;

/** A row, feature or placemark. */
export interface Row {
  /** Where it stands in the file, such as "Row 4". */
  label: Localised;
  /** By the file's own headings. */
  cells: Map<string, unknown>;
  geometry?: unknown;
}

/** What a file holds, whatever its format. */
export interface Contents {
  rows: Row[];
  remarks: Localised[];
}

/** For a fault of the whole file. Its words are full sentences. */
export class FileError extends Error {
  readonly words: Localised;

  constructor(words: Localised) {
    super(words.en);
    this.words = words;
  }
}

export const numbered = (noun: Localised, index: number) =>
  localise((locale) => `${noun[locale]} ${index + 1}`);

export const toHeading = (cell: unknown) =>
  normaliseLine(asText(cell).slice(0, MAX_HEADING_LENGTH)).toWellFormed();

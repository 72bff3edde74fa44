import type { Localised } from '@city/domain';
import { greatest } from 'd3-array';
import { isBlank } from '../fields.ts';
import { FileError, numbered, toHeading, type Row } from './contents.ts';

export const ROW = { en: 'Row', ar: 'الصف' };
export const HEADER_WITHIN_ROWS = 20;

/** How a format tells its header from a title or a row of data. */
export interface HeaderTest {
  countFields: (headings: string[]) => number;
  hasKeyFields: (headings: string[]) => boolean;
}

export interface Header {
  index: number;
  headings: string[];
  /** Of two that name as many fields, the wider is the likelier. */
  likeness: number;
}

/** There is one even where no heading is known, so that the columns can be chosen. */
export function findHeader(table: unknown[][], { countFields }: HeaderTest): Header {
  const candidates = table.slice(0, HEADER_WITHIN_ROWS).map((cells, index) => {
    const headings = cells.map(toHeading);
    const width = headings.filter(Boolean).length;
    return { index, headings, likeness: countFields(headings) + width / (width + 1) };
  });
  return (
    greatest(candidates, ({ likeness }) => likeness) ?? { index: 0, headings: [], likeness: 0 }
  );
}

/** So that any column can be chosen, one with no heading or with another's gets its number. */
function distinct(headings: string[]): string[] {
  const unused = new Set(headings);
  return headings.map((heading, at) =>
    heading && unused.delete(heading) ? heading : `${heading} #${at + 1}`.trim(),
  );
}

export const withoutColumnNumber = (heading: string) => heading.replace(/ #\d+$/, '');

/** Rows keep the numbers that a spreadsheet shows. Titles, empty rows and repeated headers are passed over. */
export function tableRows(table: unknown[][], header: Header, noun: Localised = ROW): Row[] {
  const headings = distinct(header.headings);
  const headerText = table[header.index]?.join();
  return table.flatMap((cells, index) => {
    if (index <= header.index || cells.every(isBlank) || cells.join() === headerText) return [];
    const label = numbered(noun, index);
    if (!cells.slice(headings.length).every(isBlank))
      throw new FileError({
        en: `${label.en} has more cells than the header. Put quotes around text with commas.`,
        ar: `خلايا ${label.ar} أكثر من العناوين. ضع النص الذي فيه فواصل بين علامتي اقتباس.`,
      });
    const headed = headings
      .map((heading, at) => [heading, cells[at]] as const)
      .filter(([, cell], at) => header.headings[at] || !isBlank(cell));
    return [{ label, cells: new Map(headed) }];
  });
}

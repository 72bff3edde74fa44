import { normaliseLine, ownDirection, type Localised } from '@city/domain';
import { FileError } from './contents.ts';

const UTF_16_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

/** UTF-8, or what its byte-order mark says. Other bytes stay as U+FFFD, to be refused by row. */
export const decodeText = (bytes: Buffer) =>
  new TextDecoder(UTF_16_MARKS[bytes.toString('hex', 0, 2)]).decode(bytes);

export const atLine = (line: number | string | undefined) =>
  line ? { en: `line ${line}`, ar: `السطر ${line}` } : undefined;

export const malformed = (format: string, place: Localised | undefined) =>
  new FileError({
    en: `The file is not valid ${format}: it is cut short, or has a mistake${place ? ` near ${place.en}` : ''}.`,
    ar: `الملف ليس بصيغة ${format} سليمة: فهو ناقص أو فيه خطأ${place ? ` قرب ${place.ar}` : ''}.`,
  });

/** The parser tells where only in its message, by a line's number or by a piece of the file. */
function placeOf({ message }: SyntaxError): Localised | undefined {
  const [, piece] = /, \.*"(.*)"\.* is not valid JSON$/s.exec(message) ?? [];
  if (!piece) return atLine(/\(line (\d+) column \d+\)$/.exec(message)?.[1]);
  const shown = normaliseLine(piece).toWellFormed();
  return { en: `“${shown}”`, ar: `«${ownDirection(shown)}»` };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw malformed('JSON', placeOf(error as SyntaxError));
  }
}

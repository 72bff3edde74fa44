import { FileError } from './contents.ts';

const UTF_16_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

/** UTF-8, or what its byte-order mark says. Other bytes stay as U+FFFD, to be refused by row. */
export const decodeText = (bytes: Buffer) =>
  new TextDecoder(UTF_16_MARKS[bytes.toString('hex', 0, 2)]).decode(bytes);

export const malformed = (format: string, line: number | string | undefined) =>
  new FileError({
    en: `The file is not valid ${format}: it is cut short, or has a mistake${line ? ` near line ${line}` : ''}. Export it again.`,
    ar: `الملف ليس بصيغة ${format} سليمة: فهو ناقص أو فيه خطأ${line ? ` قرب السطر ${line}` : ''}. صدّره من جديد.`,
  });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw malformed('JSON', /\(line (\d+) column \d+\)$/.exec((error as Error).message)?.[1]);
  }
}

import type { TariffException } from '@city/contract';
import { formats } from '@city/domain';
import { asText, readDay, readName, refuse } from '../../platform/imports/fields.ts';
import { parseRecords, type FieldReader } from '../../platform/imports/parse-records.ts';
import { readPaidHours } from './read-schedule.ts';
import { readCode } from './zone-fields.ts';

const readId = (value: unknown) => readName(value).toLowerCase();

const dayFrom = (earliest: string | undefined) => (value: unknown) => {
  const day = readDay(value);
  return earliest && day < earliest
    ? refuse({ en: `${earliest} or later`, ar: `${formats.ar.date(earliest)} أو بعده` }, value)
    : day;
};

function readZoneCodes(value: unknown): string[] | null {
  const codes: unknown[] = Array.isArray(value) ? value : asText(value).split(/[,;،]/);
  return codes.length > 0 ? [...new Set(codes.map(readCode))].sort() : null;
}

function readException(field: FieldReader) {
  const firstDay = field('firstDay', dayFrom(undefined));
  return {
    id: field('id', readId),
    name: { en: field('nameEn', readName), ar: field('nameAr', readName) },
    firstDay,
    lastDay: field('lastDay', dayFrom(firstDay)),
    periods: field('paidHours', readPaidHours),
    zoneIds: field('zones', readZoneCodes, null),
  };
}

export const parseExceptionFile = (bytes: Uint8Array) =>
  parseRecords<TariffException>(bytes, {
    noun: { en: 'Exception', ar: 'الاستثناء' },
    expected: {
      en: 'a JSON list with at least one exception',
      ar: 'قائمة JSON فيها استثناء واحد على الأقل',
    },
    entriesOf: (json) =>
      Array.isArray(json) ? json.map((entry: object) => ({ ...entry })) : undefined,
    read: readException,
  });

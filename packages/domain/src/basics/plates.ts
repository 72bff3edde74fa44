import { formats } from './formats.ts';
import type { Locale, Localised } from './language.ts';
import { normaliseCode } from './typed-input.ts';

export const EMIRATES = [
  'dubai',
  'abuDhabi',
  'sharjah',
  'ajman',
  'ummAlQuwain',
  'rasAlKhaimah',
  'fujairah',
] as const;
export type Emirate = (typeof EMIRATES)[number];

export const EMIRATE_NAMES: Record<Emirate, Localised> = {
  dubai: { en: 'Dubai', ar: 'دبي' },
  abuDhabi: { en: 'Abu Dhabi', ar: 'أبوظبي' },
  sharjah: { en: 'Sharjah', ar: 'الشارقة' },
  ajman: { en: 'Ajman', ar: 'عجمان' },
  ummAlQuwain: { en: 'Umm Al Quwain', ar: 'أم القيوين' },
  rasAlKhaimah: { en: 'Ras Al Khaimah', ar: 'رأس الخيمة' },
  fujairah: { en: 'Fujairah', ar: 'الفجيرة' },
};

/** Only the three parts together identify a vehicle. */
export interface Plate {
  emirate: Emirate;
  code: string;
  number: string;
}

/** Loose on purpose: the emirates keep issuing new codes. */
const CODE_PATTERNS = {
  letters: /^[A-Z]{1,2}$/,
  digits: /^[1-9]\d?$/,
  optionalDigits: /^([1-9]\d?)?$/,
};

export function plateCodeKind(emirate: Emirate): keyof typeof CODE_PATTERNS {
  if (emirate === 'sharjah') return 'optionalDigits';
  return emirate === 'abuDhabi' ? 'digits' : 'letters';
}

const normalisePart = (text: string) => normaliseCode(text).replace(/^0+(?=\d)/, '');

export function normalisePlate({ emirate, code, number }: Plate): Plate {
  return { emirate, code: normalisePart(code), number: normalisePart(number) };
}

export function isPlateCode(emirate: Emirate, typed: string): boolean {
  return CODE_PATTERNS[plateCodeKind(emirate)].test(normalisePart(typed));
}

export const isPlateNumber = (typed: string) => /^[1-9]\d{0,4}$/.test(normalisePart(typed));

export const isPlate = ({ emirate, code, number }: Plate) =>
  isPlateCode(emirate, code) && isPlateNumber(number);

export const isSamePlate = (a: Plate, b: Plate) =>
  a.emirate === b.emirate && a.code === b.code && a.number === b.number;

export const plateText = ({ code, number }: Plate) => `${code} ${number}`.trim();

export const plateName = (plate: Plate, locale: Locale) =>
  `${EMIRATE_NAMES[plate.emirate][locale]} ${formats[locale].code(plateText(plate))}`;

/** `dubai-D-12345`, for an address or a file's name. */
export const plateKey = ({ emirate, code, number }: Plate) =>
  [emirate, code, number].filter(Boolean).join('-');

export const PLATE_KEY_PATTERN = new RegExp(
  `^(${EMIRATES.join('|')})-(?:([A-Z\\d]{1,3})-)?(\\d{1,5})$`,
);

export function plateOfKey(key: string): Plate {
  const [, emirate, code = '', number = ''] = PLATE_KEY_PATTERN.exec(key) ?? [];
  return { emirate: emirate as Emirate, code, number };
}

import { formats } from './formats.ts';
import type { Locale, Localised } from './language.ts';
import { foldArabic, normaliseCode } from './typed-input.ts';

export const EMIRATES = [
  'dubai',
  'abuDhabi',
  'sharjah',
  'ajman',
  'ummAlQuwain',
  'rasAlKhaimah',
  'fujairah',
] as const;
export const PLATE_COUNTRIES = [
  'saudiArabia',
  'oman',
  'kuwait',
  'bahrain',
  'qatar',
  'otherCountry',
] as const;
export const PLATE_ISSUERS = [...EMIRATES, ...PLATE_COUNTRIES] as const;
export type PlateIssuer = (typeof PLATE_ISSUERS)[number];

export const ISSUER_NAMES: Record<PlateIssuer, Localised> = {
  dubai: { en: 'Dubai', ar: 'دبي' },
  abuDhabi: { en: 'Abu Dhabi', ar: 'أبوظبي' },
  sharjah: { en: 'Sharjah', ar: 'الشارقة' },
  ajman: { en: 'Ajman', ar: 'عجمان' },
  ummAlQuwain: { en: 'Umm Al Quwain', ar: 'أم القيوين' },
  rasAlKhaimah: { en: 'Ras Al Khaimah', ar: 'رأس الخيمة' },
  fujairah: { en: 'Fujairah', ar: 'الفجيرة' },
  saudiArabia: { en: 'Saudi Arabia', ar: 'السعودية' },
  oman: { en: 'Oman', ar: 'عُمان' },
  kuwait: { en: 'Kuwait', ar: 'الكويت' },
  bahrain: { en: 'Bahrain', ar: 'البحرين' },
  qatar: { en: 'Qatar', ar: 'قطر' },
  otherCountry: { en: 'Other country', ar: 'دولة أخرى' },
};

export const MOTORCYCLE: Localised = { en: 'Motorcycle', ar: 'دراجة نارية' };

/** Only all of it together identifies a vehicle. */
export interface Plate {
  /** Or the country, for a foreign plate. */
  emirate: PlateIssuer;
  code: string;
  number: string;
  /** Once normalised, it is true or absent. */
  isMotorcycle?: boolean;
}

/** Loose on purpose: new codes keep being issued. */
const CODE_PATTERNS = {
  none: /^$/,
  letters: /^[A-Z]{1,2}$/,
  threeLetters: /^[A-Z]{3}$/,
  digits: /^[1-9]\d?$/,
  optionalDigits: /^([1-9]\d?)?$/,
  any: /^[A-Z\d]{0,3}$/,
};

const NUMBER_PATTERNS = {
  fourDigits: /^[1-9]\d{0,3}$/,
  fiveDigits: /^[1-9]\d{0,4}$/,
  sixDigits: /^[1-9]\d{0,5}$/,
  any: /^[A-Z\d]{1,10}$/,
};

interface PlateShape {
  code: keyof typeof CODE_PATTERNS;
  number: keyof typeof NUMBER_PATTERNS;
}

const USUAL_SHAPE: PlateShape = { code: 'letters', number: 'fiveDigits' };

const SHAPES: Partial<Record<PlateIssuer, Partial<PlateShape>>> = {
  abuDhabi: { code: 'digits' },
  sharjah: { code: 'optionalDigits' },
  saudiArabia: { code: 'threeLetters', number: 'fourDigits' },
  kuwait: { code: 'digits' },
  bahrain: { code: 'none', number: 'sixDigits' },
  qatar: { code: 'none', number: 'sixDigits' },
  // In one piece, or the driver and the inspector might divide it differently.
  otherCountry: { code: 'none', number: 'any' },
};

/** Motorcycles have series of their own, which are not published. */
export function plateShape({
  emirate,
  isMotorcycle,
}: Pick<Plate, 'emirate' | 'isMotorcycle'>): PlateShape {
  const shape = { ...USUAL_SHAPE, ...SHAPES[emirate] };
  return isMotorcycle && shape.code !== 'none' ? { ...shape, code: 'any' } : shape;
}

const withoutLeadingZeros = (typed: string) => normaliseCode(typed).replace(/^0+(?=\d)/, '');

const SAUDI_LETTERS = { arabic: 'ابحدرسصطعقكلمنهوي', latin: 'ABJDRSXTEGKLZNHUV' };

/** A Saudi plate prints a Latin letter under each Arabic one, so the two rows read in opposite orders. */
function saudiCode(typed: string): string {
  const letters = Array.from(foldArabic(typed), (letter) =>
    SAUDI_LETTERS.latin.charAt(SAUDI_LETTERS.arabic.indexOf(letter)),
  );
  return letters.every(Boolean) ? letters.reverse().join('') : typed;
}

export const normalisePlate = ({ emirate, code, number, isMotorcycle }: Plate): Plate => ({
  emirate,
  code:
    emirate === 'saudiArabia' ? saudiCode(withoutLeadingZeros(code)) : withoutLeadingZeros(code),
  number: emirate === 'otherCountry' ? normaliseCode(number) : withoutLeadingZeros(number),
  ...(isMotorcycle && { isMotorcycle }),
});

export const hasValidCode = (typed: Plate) =>
  CODE_PATTERNS[plateShape(typed).code].test(normalisePlate(typed).code);

export const hasValidNumber = (typed: Plate) =>
  NUMBER_PATTERNS[plateShape(typed).number].test(normalisePlate(typed).number);

export const isPlate = (typed: Plate) => hasValidCode(typed) && hasValidNumber(typed);

export const isSamePlate = (a: Plate, b: Plate) => plateKey(a) === plateKey(b);

export const plateText = ({ code, number }: Plate) => `${code} ${number}`.trim();

/** "Dubai", or "Dubai (Motorcycle)". */
export const issuerText = ({ emirate, isMotorcycle }: Plate, locale: Locale) =>
  ISSUER_NAMES[emirate][locale] + (isMotorcycle ? ` (${MOTORCYCLE[locale]})` : '');

export const plateName = (plate: Plate, locale: Locale) =>
  `${issuerText(plate, locale)} ${formats[locale].code(plateText(plate))}`;

/** `dubai-D-12345` or `dubai-1-77-motorcycle`, for an address or a file's name. */
export const plateKey = ({ emirate, code, number, isMotorcycle }: Plate) =>
  [emirate, code, number, isMotorcycle && 'motorcycle'].filter(Boolean).join('-');

export const PLATE_KEY_PATTERN = new RegExp(
  `^(${PLATE_ISSUERS.join('|')})-(?:([A-Z\\d]{1,3})-)?([A-Z\\d]{1,10})(-motorcycle)?$`,
);

export function plateOfKey(key: string): Plate {
  const [, emirate, code = '', number = '', motorcycle] = PLATE_KEY_PATTERN.exec(key) ?? [];
  return normalisePlate({
    emirate: emirate as PlateIssuer,
    code,
    number,
    isMotorcycle: Boolean(motorcycle),
  });
}

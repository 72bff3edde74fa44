import { randomInt, randomUUID } from 'node:crypto';
import type { AccountLevel, Localised, Plate } from '@city/domain';
import type { SampleOffence } from './registry/offences.ts';
import type { Store } from './store.ts';

export interface LicenceRecord {
  expiry: string;
  eyeTestValidUntil: string | null;
}

export interface OwnedVehicle {
  plate: Plate;
  make: string;
  registrationExpiry?: string;
  /** Counted from the day on which it is first asked for. */
  expiresInDays?: number;
  needsTest?: boolean;
  isUninsured?: boolean;
}

/** Someone made up, as UAE PASS and the registry know them between them. */
export interface Person {
  key: string;
  about: Localised;
  firstName: Localised;
  lastName: Localised;
  account: AccountLevel;
  emiratesId?: string;
  dateOfBirth: string;
  isCitizen?: boolean;
  isSenior?: boolean;
  isOfDetermination?: boolean;
  hasExpiredEyeTest?: boolean;
  /** How it differs from one that is open for renewal. Null for someone who has none. */
  licence?: Partial<LicenceRecord> | null;
  vehicles: OwnedVehicle[];
  /** On their first vehicle, dated from the day on which they are first asked for. */
  fines?: { offence: SampleOffence; daysAgo: number; isPaid?: boolean }[];
}

const dubaiCar = (code: string, number: string, make: string) => ({
  plate: { emirate: 'dubai' as const, code, number },
  make,
});

/** Between them they meet every rule that depends on who the user is. */
const CAST: Person[] = [
  {
    key: 'driver',
    about: { en: 'Driver with two cars', ar: 'سائقة تملك سيارتين' },
    firstName: { en: 'Mariam', ar: 'مريم' },
    lastName: { en: 'Al Suwaidi', ar: 'السويدي' },
    account: 'verified',
    emiratesId: '784199000000011',
    dateOfBirth: '1990-04-12',
    isCitizen: true,
    vehicles: [
      dubaiCar('D', '12345', 'Toyota Land Cruiser'),
      { plate: { emirate: 'abuDhabi', code: '14', number: '7731' }, make: 'Nissan Sunny' },
    ],
    fines: [{ offence: 'overstay', daysAgo: 60, isPaid: true }],
  },
  {
    key: 'senior',
    about: { en: 'Senior citizen', ar: 'من كبار المواطنين' },
    firstName: { en: 'Obaid', ar: 'عبيد' },
    lastName: { en: 'Al Ketbi', ar: 'الكتبي' },
    account: 'verified',
    emiratesId: '784195400000022',
    dateOfBirth: '1954-09-30',
    isCitizen: true,
    isSenior: true,
    vehicles: [dubaiCar('K', '8820', 'Lexus LX')],
  },
  {
    key: 'determination',
    about: { en: 'Person of determination', ar: 'من أصحاب الهمم' },
    firstName: { en: 'Layla', ar: 'ليلى' },
    lastName: { en: 'Haddad', ar: 'حداد' },
    account: 'verified',
    emiratesId: '784198600000033',
    dateOfBirth: '1986-01-23',
    isOfDetermination: true,
    vehicles: [dubaiCar('P', '40417', 'Kia Carnival')],
  },
  {
    key: 'expired-eye-test',
    about: { en: 'Driver with an expired eye test', ar: 'سائق انتهت صلاحية فحص نظره' },
    firstName: { en: 'Rahul', ar: 'راهول' },
    lastName: { en: 'Menon', ar: 'مينون' },
    account: 'verified',
    emiratesId: '784197900000044',
    dateOfBirth: '1979-11-05',
    hasExpiredEyeTest: true,
    vehicles: [dubaiCar('AA', '906', 'Honda Accord')],
  },
  {
    key: 'fined',
    about: {
      en: 'Driver with fines, and a registration to renew',
      ar: 'سائق عليه مخالفات وتقترب ملكية مركبته من الانتهاء',
    },
    firstName: { en: 'Tariq', ar: 'طارق' },
    lastName: { en: 'Mansour', ar: 'منصور' },
    account: 'verified',
    emiratesId: '784198300000055',
    dateOfBirth: '1983-08-19',
    vehicles: [{ ...dubaiCar('M', '55210', 'Nissan Patrol'), expiresInDays: 19, needsTest: true }],
    fines: [
      { offence: 'overstay', daysAgo: 10 },
      { offence: 'speeding', daysAgo: 5 },
    ],
  },
  {
    key: 'visitor',
    about: { en: 'Visitor with no Emirates ID', ar: 'زائرة بلا هوية إماراتية' },
    firstName: { en: 'Sofia', ar: 'صوفيا' },
    lastName: { en: 'Lindqvist', ar: 'ليندكفيست' },
    account: 'visitor',
    dateOfBirth: '1995-06-18',
    vehicles: [],
  },
  {
    key: 'basic',
    about: { en: 'Basic account, not verified', ar: 'حساب أساسي غير موثّق' },
    firstName: { en: 'Joseph', ar: 'جوزيف' },
    lastName: { en: 'Reyes', ar: 'رييس' },
    account: 'basic',
    dateOfBirth: '1998-02-09',
    vehicles: [],
  },
];

export function createPeople(store: Store) {
  const newcomers = store.collection<Person>('people');
  const all = () => [...CAST, ...newcomers.values()];

  return {
    all,
    byKey: (key: string) => all().find((person) => person.key === key),
    byEmiratesId: (emiratesId: string) => all().find((person) => person.emiratesId === emiratesId),

    async invent(traits: Partial<Person> = {}): Promise<Person> {
      const ordinal = newcomers.values().length + 1;
      const person: Person = {
        key: randomUUID(),
        about: { en: `Newcomer ${ordinal}`, ar: `قادم جديد ${ordinal}` },
        firstName: { en: 'Noor', ar: 'نور' },
        lastName: { en: 'Khalil', ar: 'خليل' },
        account: 'verified',
        emiratesId: `7842000${randomInt(1e7, 1e8)}`,
        dateOfBirth: '2000-03-15',
        vehicles: [dubaiCar('N', String(20_000 + ordinal), 'Mazda 3')],
        ...traits,
      };
      await newcomers.set(person.key, person);
      return person;
    },
  };
}

export type People = ReturnType<typeof createPeople>;

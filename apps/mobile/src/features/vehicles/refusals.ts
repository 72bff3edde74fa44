import type { Explanations } from '@city/client';

export const refusals = {
  invalidPlate: {
    en: 'No such plate is issued there. Check the code and the number.',
    ar: 'لا تصدر هذه الجهة لوحة بهذا الشكل. تحقق من الرمز والرقم.',
  },
  nicknameTooLong: {
    en: ({ maxLength }) => `A nickname can have up to ${maxLength} characters.`,
    ar: ({ maxLength }) => `الحد الأقصى لعدد أحرف الاسم هو ${maxLength}.`,
  },
  vehicleAlreadyAdded: {
    en: 'This vehicle is already on your list.',
    ar: 'هذه المركبة موجودة في قائمتك.',
  },
  tooManyVehicles: {
    en: ({ maxVehicles }) => `You can keep up to ${maxVehicles} vehicles. Remove one first.`,
    ar: ({ maxVehicles }) => `الحد الأقصى لعدد المركبات هو ${maxVehicles}. أزل مركبة أولًا.`,
  },
  vehicleInUse: {
    en: 'This vehicle is in use. You can remove it once its parking, permit, test booking or payment has ended.',
    ar: 'هذه المركبة قيد الاستخدام. يمكنك إزالتها بعد انتهاء الوقوف أو التصريح أو موعد الفحص أو عملية الدفع.',
  },
} satisfies Partial<Explanations>;

import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    welcome: 'For the authority’s officers, inspectors and administrators.',
    signIn: 'Sign in with your work account',
    notStaff: 'Your account has no role here. Ask an administrator to add you.',
    signInFailed: 'The sign-in was not completed. Try again.',
    staff: 'Staff',
    hint: 'A change takes effect at once. Someone with no role cannot sign in.',
    member: 'Member',
    lastSignIn: 'Last sign-in',
    never: 'Not yet',
    add: 'Add a member',
    addNow: 'Add',
    email: 'Work address',
    roles: 'Roles',
    duties: {
      officer: 'Decides cases',
      inspector: 'Checks plates',
      administrator: 'Manages zones, fees, payments and staff',
    },
  },
  ar: {
    welcome: 'لموظفي الهيئة ومفتشيها ومسؤولي النظام.',
    signIn: 'تسجيل الدخول بحساب العمل',
    notStaff: 'ليس لحسابك دور هنا. اطلب من مسؤول النظام إضافتك.',
    signInFailed: 'لم يكتمل تسجيل الدخول. حاول مرة أخرى.',
    staff: 'الموظفون',
    hint: 'يسري التغيير فورًا، ومن ليس له دور لا يمكنه الدخول.',
    member: 'الموظف',
    lastSignIn: 'آخر دخول',
    never: 'لم يدخل بعد',
    add: 'إضافة موظف',
    addNow: 'إضافة',
    email: 'بريد العمل',
    roles: 'الأدوار',
    duties: {
      officer: 'يبتّ في المعاملات',
      inspector: 'يتحقق من اللوحات',
      administrator: 'يدير المناطق والرسوم والمدفوعات والموظفين',
    },
  },
});

import type { Explanations } from '@city/client';

export const refusals = {
  fileTooLarge: {
    en: ({ maxMegabytes }) => `This file is larger than ${maxMegabytes} MB.`,
    ar: ({ maxMegabytes }) => `حجم هذا الملف أكبر من ${maxMegabytes} ميغابايت.`,
  },
  imageTooLarge: {
    en: ({ maxMegapixels }) =>
      `This picture has more than ${maxMegapixels} megapixels. Take it again at a lower resolution.`,
    ar: ({ maxMegapixels }) => `دقة هذه الصورة تتجاوز ${maxMegapixels} ميغابكسل. التقطها بدقة أقل.`,
  },
  unsupportedFile: {
    en: ({ detectedType }) =>
      `We cannot take ${detectedType ? `${detectedType.toUpperCase()} files` : 'this kind of file'}. Use a PDF, JPEG, PNG, WebP or HEIC.`,
    ar: ({ detectedType }, { code }) =>
      `لا نقبل ${detectedType ? `ملفات ${code(detectedType.toUpperCase())}` : 'هذا النوع من الملفات'}. استخدم PDF أو JPEG أو PNG أو WebP أو HEIC.`,
  },
  damagedImage: {
    en: 'This picture is damaged. Take or save it again.',
    ar: 'هذه الصورة تالفة. التقطها أو احفظها من جديد.',
  },
  damagedPdf: {
    en: 'This PDF is damaged or incomplete. Download it again, or add a photo of each page.',
    ar: 'ملف PDF هذا تالف أو ناقص. نزّله من جديد، أو أضف صورة لكل صفحة.',
  },
  lockedPdf: {
    en: 'This PDF needs a password, so an officer could not open it. Save a copy without one, or add a screenshot of each page.',
    ar: 'ملف PDF هذا محمي بكلمة مرور، ولن يستطيع الموظف فتحه. احفظ نسخة بلا كلمة مرور، أو أضف لقطة شاشة لكل صفحة.',
  },
  tooManyUploads: {
    en: 'You have uploaded many files without using them. Try again tomorrow.',
    ar: 'رفعت ملفات كثيرة دون استخدامها. حاول مرة أخرى غدًا.',
  },
  fileMissing: {
    en: 'One of the files is no longer with us. Add it again.',
    ar: 'أحد الملفات لم يعد محفوظًا لدينا. أضفه من جديد.',
  },
} satisfies Partial<Explanations>;

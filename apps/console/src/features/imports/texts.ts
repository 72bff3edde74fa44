import { defineTexts, MAX_FILE_MEGABYTES } from '@city/domain';

export const texts = defineTexts({
  en: {
    chooseFile: 'Choose a file',
    fileHint: `Up to ${MAX_FILE_MEGABYTES} MB. You will see what changes before anything is saved. What it leaves out stays as it is.`,
    cannotImport: 'Nothing can be imported until these are corrected:',
    remarks: 'It can be imported, but note:',
    counts: (added: number, changed: number, same: number) =>
      `${added} new, ${changed} changed, ${same} unchanged`,
    added: 'New',
    apply: 'Save these changes',
  },
  ar: {
    chooseFile: 'اختر ملفًا',
    fileHint: `بحد أقصى ${MAX_FILE_MEGABYTES} ميغابايت. سترى التغييرات قبل حفظها، وما لم يُذكر يبقى كما هو.`,
    cannotImport: 'لا يمكن الاستيراد قبل تصحيح ما يلي:',
    remarks: 'يمكن الاستيراد، مع ملاحظة ما يلي:',
    counts: (added, changed, same) => `الجديدة: ${added}، المعدّلة: ${changed}، دون تغيير: ${same}`,
    added: 'إضافة جديدة',
    apply: 'حفظ هذه التغييرات',
  },
});

import { defineTexts, MAX_FILE_MEGABYTES, MAX_PERMIT_DOCUMENTS } from '@city/domain';

export const applyTexts = defineTexts({
  en: {
    renewal: 'Renew a permit',
    type: 'Type of permit',
    oneZone: 'One zone',
    allConfirmed:
      'Government records confirm that you qualify and that this vehicle is yours. You do not need to add any.',
    needs: (documents: string) => `Documents: ${documents}`,
    notOffered: {
      senior:
        'The senior citizen permit is not offered, because government records do not list you as a senior Emirati.',
      determination:
        'The people of determination permit is not offered, because government records do not list you as a person of determination.',
      both: 'Government records do not list you as a senior Emirati or a person of determination, so those two permits are not offered.',
    },
    ifWrong: 'If that is wrong, take your Emirates ID to a service centre.',
    notChecked:
      'We could not check whether you can have a senior citizen or people of determination permit, because government records are not answering.',
    checkAgain: 'Check again',
    vehicleAndZone: 'Vehicle and preferred zone',
    anyZoneHint: 'This permit is valid in all zones, whichever you prefer.',
    limits: `Up to ${MAX_PERMIT_DOCUMENTS} photos or PDFs, of ${MAX_FILE_MEGABYTES} MB each.`,
    missing: {
      type: 'Choose a type of permit.',
      vehicle: 'Choose the vehicle.',
      zone: 'Choose the zone.',
      uploads: 'Wait for each document to upload, or remove it.',
      documents: 'Add your documents.',
    },
    saving: 'Saving…',
    saved: 'Draft saved',
    notSaved: 'Draft not saved',
    submit: 'Submit the application',
    refundPromise:
      'Paying submits the application. The fee is refunded if it is rejected, or if you cancel before its review.',
    discard: 'Discard the draft',
    discardQuestion: 'Discard this draft?',
    discardConsequence: 'Your answers and the list of documents will be deleted.',
    discardNow: 'Yes, discard it',
    keepDraft: 'Keep the draft',
  },
  ar: {
    renewal: 'تجديد التصريح',
    type: 'نوع التصريح',
    oneZone: 'منطقة واحدة',
    allConfirmed: 'تؤكد السجلات الحكومية استحقاقك وملكيتك لهذه المركبة، فلا يلزمك إرفاق أي مستند.',
    needs: (documents) => `المستندات: ${documents}`,
    notOffered: {
      senior: 'تصريح كبار المواطنين غير متاح لك، لأن السجلات الحكومية لا تدرجك ضمن كبار المواطنين.',
      determination:
        'تصريح أصحاب الهمم غير متاح لك، لأن السجلات الحكومية لا تدرجك ضمن أصحاب الهمم.',
      both: 'لا تدرجك السجلات الحكومية ضمن كبار المواطنين أو أصحاب الهمم، لذلك لا يُتاح لك هذان التصريحان.',
    },
    ifWrong: 'إن لم يكن ذلك صحيحًا فراجع أحد مراكز إسعاد المتعاملين ومعك هويتك الإماراتية.',
    notChecked:
      'تعذّر التحقق من استحقاقك لتصريح كبار المواطنين أو أصحاب الهمم، لأن السجلات الحكومية لا تستجيب.',
    checkAgain: 'التحقق مجددًا',
    vehicleAndZone: 'المركبة والمنطقة المفضلة',
    anyZoneHint: 'يسري هذا التصريح في جميع المناطق، أيًا كانت منطقتك المفضلة.',
    limits: `حتى ${MAX_PERMIT_DOCUMENTS} صور أو ملفات PDF، بحد أقصى ${MAX_FILE_MEGABYTES} ميغابايت لكل منها.`,
    missing: {
      type: 'اختر نوع التصريح.',
      vehicle: 'اختر المركبة.',
      zone: 'اختر المنطقة.',
      uploads: 'انتظر اكتمال رفع كل مستند أو أزله.',
      documents: 'أضف مستنداتك.',
    },
    saving: 'جارٍ الحفظ…',
    saved: 'حُفظت المسودة',
    notSaved: 'لم تُحفظ المسودة',
    submit: 'تقديم الطلب',
    refundPromise: 'يُقدَّم الطلب عند الدفع، وتُعاد الرسوم إذا رُفض الطلب أو ألغيته قبل مراجعته.',
    discard: 'حذف المسودة',
    discardQuestion: 'هل تريد حذف هذه المسودة؟',
    discardConsequence: 'سيُحذف ما أدخلته في هذا الطلب مع قائمة مستنداته.',
    discardNow: 'نعم، احذفها',
    keepDraft: 'الإبقاء على المسودة',
  },
});

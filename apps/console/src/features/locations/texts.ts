import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    locations: 'Locations',
    hint: 'What the app’s finder shows, and where tests are booked. Import a file to add or change them.',
    search: 'Name or category',
    noMatch: 'No location matches',
    name: 'Name',
    category: 'Category',
    hours: 'Hours',
    lanes: 'Lanes',
    sample: 'Sample',
    notUnderstood: 'Not understood',
    removeConsequence:
      'It leaves the app. Any tests that are booked there are cancelled and refunded.',
    import: 'Import locations',
    file: 'CSV, XLSX, GeoJSON or KML file',
    categoryHint: 'For the rows that name none.',
    fromFile: 'As the file says',
  },
  ar: {
    locations: 'المواقع',
    hint: 'ما يظهر في التطبيق وما تُحجز فيه الفحوص. استورد ملفًا للإضافة أو التعديل.',
    search: 'الاسم أو الفئة',
    noMatch: 'لا يوجد موقع مطابق',
    name: 'الاسم',
    category: 'الفئة',
    hours: 'ساعات العمل',
    lanes: 'المسارات',
    sample: 'تجريبي',
    notUnderstood: 'غير مفهومة',
    removeConsequence: 'يختفي من التطبيق، وتُلغى الفحوص المحجوزة فيه وتُرد رسومها.',
    import: 'استيراد مواقع',
    file: 'ملف CSV أو XLSX أو GeoJSON أو KML',
    categoryHint: 'للصفوف التي لا تذكر فئة.',
    fromFile: 'كما في الملف',
  },
});

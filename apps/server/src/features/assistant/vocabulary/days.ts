export const days = {
  today: 'today, اليوم, النهارده, انهارده, هاليوم',
  tonight: 'tonight, night, overnight, evening, الليل, الليلة, المساء, المسا',
  tomorrow: 'tomorrow, tmrw, bukra, bokra, غدا, الغد, بكرة, بكرا, باجر, باكر',
  monday: 'monday, الاثنين, الاتنين, التنين',
  tuesday: 'tuesday, الثلاثاء, الثلاثا, التلاتا',
  wednesday: 'wednesday, الأربعاء, الأربعا',
  thursday: 'thursday, الخميس',
  friday: 'friday, الجمعة',
  saturday: 'saturday, weekend, السبت, ويكند, نهاية الأسبوع',
  sunday: 'sunday, weekend, الأحد, يوم الحد, ويكند, نهاية الأسبوع',
  holiday:
    'holiday, public holiday, ramadan, national day, on eid, in eid, during eid, عطلة, إجازة, العيد, رمضان, اليوم الوطني',
};

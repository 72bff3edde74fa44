/** The periods that a total can be asked for. The longest phrase wins. */
export const PERIODS = {
  today: `today, this morning, this afternoon, this evening, tonight
    اليوم, النهارده, انهارده, هاليوم, الليلة`,
  yesterday: `yesterday, last night
    أمس, امبارح, مبارح, البارحة, البارح`,
  dayBeforeYesterday: `day before yesterday, two days ago, 2 days ago
    أول أمس, أول من أمس, قبل أمس, أول امبارح, أول مبارح, قبل البارحة, قبل يومين`,
  thisWeek: `this week, current week
    هذا الأسبوع, هالأسبوع, الأسبوع ده, الأسبوع هذا, الأسبوع الحالي`,
  lastWeek: `last week, previous week
    الأسبوع الماضي, الأسبوع السابق, الأسبوع الفائت, الأسبوع اللي فات, الأسبوع اللي طاف`,
  thisMonth: `this month, current month
    هذا الشهر, هالشهر, الشهر ده, الشهر هذا, الشهر الحالي`,
  lastMonth: `last month, previous month
    الشهر الماضي, الشهر السابق, الشهر الفائت, الشهر اللي فات, الشهر اللي طاف`,
  thisYear: `this year, current year
    هذه السنة, هذي السنة, هالسنة, السنة دي, السنة هذي, السنة الحالية, هذا العام, العام الحالي`,
  lastYear: `last year, previous year
    السنة الماضية, السنة السابقة, السنة اللي فاتت, السنة اللي طافت, العام الماضي, العام السابق`,
};
export type Period = keyof typeof PERIODS;

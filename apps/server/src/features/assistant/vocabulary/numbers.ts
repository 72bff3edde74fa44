export const NUMBER_WORDS: Record<number, string> = {
  1: 'one, isang, ek, واحد, واحدة, وحدة',
  2: 'two, couple, dalawang, اثنين, اتنين, ثنتين',
  3: 'three, ثلاث, تلات, ثلاثة, تلاتة, تلت, talat',
  4: 'four, أربع, أربعة, arba3',
  5: 'five, خمس, خمسة',
  6: 'six, ست, ستة',
  7: 'seven, سبع, سبعة',
  8: 'eight, ثمان, ثماني, تمان, ثمانية',
  9: 'nine, تسع, تسعة',
  10: 'ten, عشر, عشرة',
  11: 'eleven, احدعش, حداشر, حدعش, أحد عشر, إحدى عشرة',
  12: 'twelve, اثنعش, اطنعش, اتناشر, اثنا عشر, اثنتي عشرة',
  15: 'fifteen, خمستعش, خمستاشر, خمسطعش',
  20: 'twenty, bente, عشرين, عشرون, 3eshreen, 3ishreen, 3eshrin',
  30: 'thirty, ثلاثين, تلاتين, ثلاثون, talateen, thalatheen, tlatin',
  40: 'forty, fourty, أربعين, أربعون, arba3een',
  50: 'fifty, fivty, fifity, pachas, خمسين, خمسون, khamseen, khamsin, 5amseen',
  60: 'sixty, ستين, ستون, sitteen',
  70: 'seventy, سبعين, سبعون, sab3een',
  80: 'eighty, ثمانين, تمانين, ثمانون',
  90: 'ninety, تسعين, تسعون, tes3een',
  100: 'hundred, hundered, hundread, hundrd, sau, مية, مئة, مائة, ميت, إمية, meya, miya, miyeh, meyya, mia',
  200: 'ميتين, مئتين, مائتين, مئتي, مائتي, مئتان, متين, meeten, miten, mitain, metein',
  300: 'ثلاثمية, ثلاثمئة, ثلاثمائة, تلتمية, ثلثمية, تلاتمية, تلتميت',
  400: 'أربعمية, أربعمئة, أربعمائة, ربعمية, ربعميت',
  500: 'خمسمية, خمسمئة, خمسمائة, خمسميت',
  1000: 'thousand, ألف',
};

/** The words that say what a number near them is. */
export const numberCues = {
  /** Before what someone has, and not what they want. */
  holding: `have, has, had, got, i have, ive got, do i have, shows, showing, says, reads, theres
    owe, owes, used, with only, 3endi, fih, only got, ive, contains, holds, sitting on, dropped
    reached, hit, im on, i am on, minus
    عندي, عنده, لدي, معي, معايا, فيه, فيها, فيا, بها, به, عليه, عليها, صارلي, صار لي, بقالي
    مكتوب, مفيش غير, الموجود, الأقصى, الأدنى, ما فيه غير`,
  is: `is, was, are, were, its, been, is that, is it
    كان, كانت, صار, أصبح, يبلغ`,
  /** Straight before a moment, a target, a bound or a label. */
  notSize: `in, at, to, until, till, til, after, before, within, since, from, than, under, below
    above, over 60, number, ending, ending in, ending with, no more than, every, last, past
    on top of
    بعد, قبل, خلال, منذ, من, إلى, لين, حتى, لغاية, لحد, رقم, رقمه, رقمها, بدل, تحت, كل, عمره
    عمرها, عمري, إلا, فوق, كل يوم, كل ليلة`,
  /** Straight before how much or how long. */
  by: `for, by, with, back in, return in, be back in
    ب, لمدة, مدة, بمبلغ, بقيمة, راجع بعد, أرجع بعد`,
  /** Straight after a number, it makes that no request. */
  otherMeasure: `left, remaining, remain, ago, away, to go, earlier, already, yesterday
    last time, last week, last month, this morning, so far, total, in total, altogether, am, pm
    oclock, km, times, percent, days, weeks, months, years, year old, a week, a month, per day
    per week, per month, every day, every week, every month, daily, weekly, monthly, people
    trips, from the, from here, walk, on the clock, dollars, usd, euros, pounds, rupees, riyals
    fils
    مرات, أيام, أشهر, شهور, سنوات, سنين, كيلو, صباحا, مساء, الصبح, العصر, الظهر, يوميا, شهريا
    أسبوعيا, بالمجموع, بالشهر, في الشهر, بالأسبوع, دولار, يورو, فلس, جنيه`,
  /** Straight after a number, it makes that the subject of a remark. */
  verdict: `is, isnt, was, wasnt, are, arent, were, werent, wont, wont be, not enough, doesnt
    didnt
    ما تكفي, ما يكفي, لا تكفي, لا يكفي, ما كفت, ما بتكفي, مش كفاية, قليل, خلصوا, خلصو, باقية`,
  /** Between two numbers, it makes a sum of them. */
  operator: `plus, minus, less, times, percent, multiplied by, divided by
    زائد, زايد, ناقص, إلا, ضرب, تقسيم`,
  /** Before a number, it asks for another. */
  multiplier: `double, twice, triple, two times, 2 times, three times, third, thirds
    ضعف, ضعفين, أضعاف, دبل, مرتين, ثلث`,
  /** After the hours, it takes minutes off. */
  less: `minus, less
    إلا, ناقص`,
  /** Straight before or after someone's age. */
  age: `i am, im, hes, shes, turned, turning, age, year old, years, yrs
    عمري, عمره, عمرها, عمر, سني, سنة, عام, عاما`,
  /** Passed over beside a number. */
  roughly: `a, an, about, around, like, only, just, roughly, approx
    حوالي, تقريبا, بس, فقط, شي`,
  toPark: `park
    اركن, أوقف, اصف, بوقف, اسفط`,
  /** What was done, or is done as a rule. A verb in the past tense gets it too. */
  done: `did, already, usually, normally, always, used to, last time, yesterday, last week
    last month, earlier, this morning, bought, booked, loaded, sent, gave, waited, took, drove
    i put, yesterday i, last time i, last week i
    عادة, بالعادة, دايما, دائما, كنت, أمس, امبارح, مبارح, البارحة, سبق, آخر مرة, المرة الماضية
    المرة اللي فاتت, المرة اللي طافت, حطيت, ضفت, أضفت, زدت, مديت, حجزت, اشتريت, حاجز, أخذت, خدت
    مضت, انتظرت`,
  /** What takes the time that the car is to be parked for. */
  errand: `meeting, lunch, dinner, breakfast, coffee, shopping, class, lecture, interview, errand
    haircut, visit, stay, staying, be here, be there, be gone, be inside, back in, be back
    outside, be back in, doctor, dentist, hospital, clinic, pharmacy, bank, gym, restaurant
    movie, cinema, concert, salon, barber, exam, prayer, hotel, library, university, shop, store
    supermarket, grocery
    اجتماع, ميتنج, مشوار, غدا, غداء, عشاء, عشا, محاضرة, مقابلة, تسوق, أقعد, قاعد, قعد, أبقى, بضل
    بتم, أغيب, راجع بعد, أرجع بعد, دكتور, طبيب, مستشفى, عيادة, صيدلية, بنك, جيم, نادي, مطعم
    سينما, صالون, حلاق, امتحان, صلاة, جامعة, فندق, بقالة, سوبرماركت, جمعية, بدي ضل, رح ضل, حضل
    هفضل, الدوام, الشغل`,
  /** Before "hour", it makes that no duration. */
  vague: `per, each, every, the, rush, peak, few, several, some, what, which, first, this, that
    كل, أي, أول, بضع, عدة, كذا`,
};

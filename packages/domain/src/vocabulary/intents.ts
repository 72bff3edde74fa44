export const intents = {
  start: `start, begin, activate, buy, purchase
    ابدأ, بدء, بلش, فعل, تفعيل, شغل, اشتري, شراء, اقطع, يبدأ`,
  pay: `pay, bayad, magbayad, adfa3, edfa3, do i have to pay, do i need to pay, must i pay
    should i pay, settle, pya, payy, pay ticket, pay my ticket, do we have to pay
    do we need to pay, havent paid, have not paid, not paid yet
    ادفع, دفع, سداد, سدد, تسديد, حاسب, هل لازم أدفع, هل يجب دفع, هل أدفع, ما دفعت, مدفعتش`,
  extend: `extend, extension, extnd, xtend, prolong, longer, increase, stay more, badhao, dagdag
    push, maded, madded, maddid, tamdeed, zeed, zid, zawed, zawwed, let my parking expire
    keep it going, bump up, top it up, stay longer, stay a bit longer, dont let my parking
    dont let the parking
    مدد, مد, تمديد, زيد, زود, زيادة, طول, إطالة, بطول, مدها, مده`,
  late: `late, running late, running over, overrunning, delayed, held up, taking longer
    wont make it back, cant make it back, cant get back, wont be back, not be back
    not make it back, not done, not finished, not going to make it back, running behind
    behind schedule, dragging on, taking forever, taking ages, overran, ran long
    تأخر, متأخر, هتأخر, تأخير, مطول, ما بلحق, مش هلحق أرجع, ما راح ألحق, ما رح لحق, ما خلصت
    لسه مخلصتش, قدامي, جدامي`,
  more: `more, extra, another, additional, further, second, kaman
    كمان, إضافي, إضافيا, ثاني, تاني, أخرى, أكثر, أكتر`,
  add: `add, put, register, enter, include, save, insert, enrol, enroll, 7ot, 7et, adeef, adif
    dayef, list my, upload, idagdag, ilagay, dif, deef, zeed, ad, throw, stick, drop, chuck, send
    put in, add in, add on, i put
    أضف, ضيف, إضافة, حط, سجل, تسجيل, دخل, إدخال, احفظ, إدراج, أدرج, حول, حطلي, ضيفلي, أضفت`,
  end: `end, stop, finish, terminate, close, leaving, leave, done, checkout, check out, band, cut
    reached back, wa2ef, wagef, stop charging me
    أنه, أنهي, إنهاء, إيقاف, وقف, خلصت, سكر, اقفل, بند, طالع, طلعت, ماشي, مشيت, غادرت, اطفي
    انهاء`,
  timeLeft: `how long, how much time, how much longer
    كم باقي, كم بقي, كم تبقى, فاضل قد إيه, قديش باقي, قديش ضايل`,
  remaining: `left, remaining, remain, how long, how much time, until when, till when, what time
    getting over, run out, still, baki, natitira, about to, time up, timer, countdown, baqi, ba2i
    bagi, fadel, how much longer, running out, runs out, run out of, runs out of, running out of
    has run out
    باقي, متبقي, بقي, تبقى, فاضل, ضل, ضايل, باقيلي, يخلص, تخلص, ينتهي, تنتهي, لسه, لمتى, لإمتى
    كم باقي, كم بقي, كم تبقى, فاضل قد إيه, قديش باقي, قديش ضايل, هيخلص, هتخلص, بيخلص, بتخلص
    قرب يخلص, أوشك, باقية, ما بقى, ما ضل, ما باقي`,
  current: `active, current, running, ongoing, valid, covered, cover, go through, went through
    currently, am i covered, am i still covered
    حالي, نشط, فعال, شغال, ساري, مدفوع, مغطى, مفعل`,
  time: `time, duration, wa2t, wagt, my times
    وقت, وقتا, مدة`,

  where: `where, wheres, find, locate, location, located, address, directions, search
    looking for, way to, saan, kahan, kidhar, circling, wen, wein, wain, ween, fen, fein, feen
    أين, وين, فين, موقع, مواقع, عنوان, لوكيشن, ألقى, لاقي, أحصل, أجد, دور, ابحث, دلني`,
  searching: `circling, cant find, cannot find, couldnt find, looking for, driving around
    nowhere
    لفيت, بلف, ما لقيت, مش لاقي, ما حصلت, مو لاقي, مب محصل, لم أجد, ما في ولا, مفيش ولا`,
  near: `near, nearest, nearby, closest, close to, close by, around, malapit, aqrab, a2rab, agrab
    أقرب, قريب, قرب, جنب, حوالي, حولي, يم, صوب`,
  isThere: `any, is there, are there, meron, fi, in there
    هل يوجد, يوجد, هناك, فيه, أكو`,

  apply: `apply, request, issue me, obtain, eligible, eligibility, qualify, get a, get an
    how to get, how do i get, can i get, mag apply, a2adem, agadem, aqadem, application form
    sign up, signup, avail, entitled, kumuha
    قدم, تقديم, تقدم, إصدار, أصدر, استخراج, استخرج, أطلع, طلع, أطلب, حصول, آخذ, آخد, يحق, تسجيل في
    أستحق, نموذج`,
  new: `new, first time, bought, got a, bago, naya, jdeed, jadeed, gedid, jdide, jdid, ydeed
    ydeeda, jadeeda, gedida
    جديد, يديد, اشتريت, شريت`,
  chose: `typed, entered, chose, chosen, picked, selected, scanned, tapped, clicked, pressed
    اخترت, كتبت, أدخلت, دخلت, نقيت, ضغطت, دست`,
  returning: `be back, get back, come back, go back, return, rush back, hurry back, head back
    أرجع, أعود, أرد`,
  sold: `sold, traded in
    بعت, بعتها`,
  driving: `im driving, i am driving, came in, came with
    جاي في, سايق`,
  send: `send, forward
    أرسل, ابعث, ابعت, طرش`,
  renew: `renew, renewal, renu, renw, revalidate, magrenew, ajaded, ajadid, jaded, jadded, agaded
    tajdeed, tajdid, tagdeed, re register, reregister
    جدد, تجديد, يدد, أرخص العربية, أرخص السيارة, عايز أرخص`,
  expired: `expire, expiry, expiration, lapsed, out of date, ran out, validity, paso, due
    overdue, no longer valid, not valid, invalid, ending, is up, almost up, nearly up
    is out of date, no longer registered, ran out of
    منتهي, انتهى, انتهت, انتهاء, خالص, خلصان, مخلص, صلاحية, طايح, فاكس, تسجيل السيارة منتهي`,
  cancel: `cancel, withdraw, revoke, call off, alghi, elghi, kansel, no longer need
    no longer want, dont need it anymore, give up, surrender
    إلغاء, ألغي, ألغ, لغي, كنسل, سحب طلب, أسحب طلب`,
  change: `change, switch, update, edit, modify, set, turn, disable, enable, mute, manage
    correct, palit, ghayer, ghayyer, aghayer, make it, swap, fix the, amend, replace, convert
    exchange, turned, turning
    غير, تغيير, بدل, تبديل, حول, تحويل, عدل, تعديل, حدث, تحديث, خلي, طفي, اقلب, صحح, تصحيح
    استبدل, استبدال, خليها, خليه`,
  reschedule: `reschedule, postpone, move, rebook, miss, shift, cant make it, cannot make it
    cant come, cannot come, cant attend, cannot attend, transfer, cant make, cannot make
    أجل, تأجيل, ما بقدر أجي, ما أقدر أحضر, مش هقدر أروح, مش هلحق, نقل, ما أقدر أجي, ما فيني أجي
    مش هقدر أجي, لا أستطيع الحضور`,
  remove: `remove, delete, unlink, disconnect, detach, delink, deactivate, erase
    احذف, حذف, امسح, مسح, إزالة, أزل, أزيل, شيل, فك, فصل, افصل`,
  status: `status, track, follow, follow up, progress, update on, any update, updates, news
    approved, approval, rejected, accepted, pending, review, happened, resolved, fixed, submitted
    applied, ready, yet, reply, response, outcome, reference, action taken, stage, decision
    processed, heard, hear back, waiting, sar, closed, result, confirm, confirmed, confirmation
    gone through
    حالة, متابعة, تابع, تتبع, صار, وصل لفين, وصلت, وين وصل, أين وصل, موافقة, وافق, انقبل, قبول
    اتقبل, انرفض, رفض, مرفوض, مراجعة, وضع, مستجدات, أخبار, نتيجة, قدمت, انحل, اتحل, حل, رد
    معالجة, استعلام, جاهز, مصير, حصل, قرار, انتظر, ناطر, مستني, اتقفل, تسكر, انسكر, ردوا, تأكيد
    تفاصيل, مؤكد`,
  show: `show, view, see, open, display, list, check, pull up, look at, bring up, access, dikhao
    patingin, tingnan, ashoof, ashouf, shoof, warini, farjini, present, produce, shows, showing
    inquiry, enquiry, inquire, enquire
    اعرض, عرض, شوف, وريني, ورني, راوني, راويني, فرجيني, ورجيني, أرني, أظهر, افتح, فتح, اطلاع
    رؤية, أرى, قائمة, شيك, تحقق, أتأكد, ورينى, أشيك, أشوف, طلعه لي, طلع لي, أطلعلي`,
  copy: `copy, softcopy, pdf, download, digital, print, share, photo, picture, electronic
    virtual, export, csv, excel
    نسخة, صورة, تحميل, حمل, تنزيل, نزل, طباعة, اطبع, رقمية, إلكتروني, مشاركة, بي دي اف, تصدير`,
  book: `book, schedule, reserve, arrange, magbook, a7jez, a7jiz, e7jez, ahjez, a7gez
    احجز, حجز`,
  booked: `booked, scheduled, upcoming, existing, bookings, appointments, my appointment
    my booking, my slot, my test, my passing, my inspection
    حجزت, حاجز, محجوز, حجوزات, حجزي, موعدي, ميعادي, معادي, مواعيدي, قادم`,
  own: `do i have, did i, i have, have i, ive got, do i owe
    هل عندي, هل لدي, عليا, هل علي`,
  when: `when, whens, what time, what day, which day, what date, kailan, kab, emta, mata, meta
    متى, إمتى, إيمتى, إيمت, أي ساعة, أي يوم, الساعة كم, الساعة كام`,

  recharge: `recharge, rechrg, topup, top up, top, reload, load, refill, fill, charge, fund
    deposit, transfer, replenish, paload, magload, loadan, dalo, daalo, dalna, esh7an, ash7an
    sh7an, ishhan, eshhan, sha7n, 3abi, 3abbi, a3abi, credit my, top it up, loaded
    شحن, اشحن, عبي, عب, تعبئة, عبئ, تعباية, تغذية, إيداع, فول, اشحنلي, عبيلي, زود رصيد, تزويد
    ينشحن`,
  low: `low, insufficient, out of, zero, negative, no balance, no credit, no money, not enough
    finished, empty, nil, declined, rejected at, running low, almost empty, nothing left, dry
    minus, ran out, ran out of, run out of, runs out of, running out of, has run out, used up
    exhausted, depleted, balance is over, balance over
    خلص, قليل, ناقص, صفر, مافي رصيد, ما في رصيد, مفيش رصيد, فاضي, خالص, خلصان, منخفض, نفد, نفذ
    غير كافي, ما يكفي, مفيهوش, ما فيه رصيد, ما فيها رصيد, بالسالب, مصفر, ما تكفي, ما بقى, ما ضل
    ما باقي, مش كفاية, خلصت فلوس, فلوس خلصت, خلصت مصاري, نفدت`,
  arrived: `arrive, arrived, received, reflected, credited, land, just reached, just got here
    just got to, pulled up
    وصل, وصلت, نزلت, انضاف, توني واصل, توي واصل, لسه واصل, لسا واصل, وصلنا`,
  redeem: `redeem, spend, use my, worth, cash in, turn into
    استبدل, استبدال, أصرف, أستخدم, أستفيد, تسوى, قيمة`,
  earn: `earn, earned, collected
    كسبت, ربحت, جمعت, اكسب, أجمع`,
  money: `money, cash, amount, paisa, pera, floos, flous, masari
    فلوس, مصاري, مبلغ, بيزات, مصريات, قروش, أموال`,
  link: `link, connect, attach, pair, sync, associate, bind, hook up, set up, setup, not linked
    ilink, arbot, arbet, erbot, rabt, join, merge, tie
    ربط, اربط, توصيل, أوصل, اشبك, شبك, ربطها, أشبك, وصل حساب, وصل بطاقة, وصل سالك, وصل نول`,
  linked: `linked, connected
    مربوط, مرتبط`,
  history: `history, log, record, sijil, sejel
    سجل, أرشيف, هيستوري`,
  past: `past, previous, last, recent, old, earlier, so far, this month, this year, this week
    yesterday, last time, last week, last month, yesterday i, last time i, last week i
    سابق, ماضي, فات, أخير, آخر, قديم, هذا الشهر, هالشهر, الشهر ده, هالسنة, أمس, امبارح, طاف
    مبارح, البارحة, آخر مرة`,
  paid: `paid, spent, spend, did i pay, was i charged, charged, deducted, binayad, dafa3t
    money go, money went, cost me, debited, was taken, been taken, billed, charged me
    two charges, two payments, deduction, debit, two debits, came off my, left my account
    came out of my, code i paid, 2 charges, 2 payments, 2 debits
    دفعت, صرفت, أنفقت, انخصم, اتخصم, راحت فلوسي, كلفني, دافع, خصم, خصمتوا, خصمتم, انسحب, اتسحب
    سحبتوا, سحبوا, سددت, مخصوم, اتدفعت, اندفع, راحت الفلوس, راحت المصاري, طارت الفلوس`,
  signOut: `logout, log out, signout, sign out, log off, sign off, log me out, sign me out
    خروج, أطلع من الحساب, أطلع من حسابي, أخرج من, لوق أوت, لوج أوت, طلعني من الحساب
    طلعني من حسابي, خرجني, اخرجني`,

  howMuch: `how much, how many, magkano, kitna, kam, adesh, 2adesh, addeish, 2adde, adde, 2addesh
    cham, shgad, how much is salik, how much is paid parking
    كم, جم, چم, كام, بكم, بكام, قديش, أديش, قد إيه, شكثر, شقد, كم باقي, كم بقي, كم تبقى
    فاضل قد إيه, قديش باقي, قديش ضايل, كم صار علي`,
  cost: `cost, fee, price, rate, tariff, fare, how much is salik, how much are tolls
    رسوم, سعر, أسعار, تكلفة, كلف, ثمن, أجرة, كم يخصم, كم ياخذ, بياخد كام`,
  free: `free, free parking, free of charge, no charge
    مجاني, مجانا, ببلاش, بالمجان, فري`,
  paidHours: `paid hours, parking hours, parking timing, parking times, charging hours
    paid parking hours, paid parking start, paid parking end, paid parking finish
    paid parking stop, paid parking begin, is parking paid, is it paid, is paid parking
    charges start, charges end, charges stop, charges apply, stop charging, start charging
    fees applicable, fees apply, paid parking day, chargeable
    ساعات الدفع, أوقات الدفع, أوقات المواقف, أوقات الرسوم, ساعات الرسوم, ساعات المواقف
    دوام المواقف, مواعيد المواقف, مواعيد الركنة, المواقف المدفوعة, ساعات عمل المواقف, تبدأ رسوم
    تنتهي رسوم, أوقات الوقوف, ساعات الوقوف المدفوعة, بفلوس, بمصاري, برسوم`,
  mustPay: `do i have to pay, do i need to pay, do we have to pay, do we need to pay
    do i still need to pay, do i still have to pay, must i pay, should i pay
    هل لازم أدفع, هل يجب دفع, هل يجب أن أدفع, هل أدفع, هل أحتاج أدفع, هل علي دفع`,
  limit: `minimum, maximum, max, limit, least, most, longest, how long can i
    أقصى, أقل, أدنى, حد`,
  requirements: `required, requirement, needed, what do i need, procedure, process, steps
    conditions, what to bring, what should i bring, what do i bring
    مطلوب, متطلبات, شروط, إجراءات, خطوات, لازمة, شو أحتاج, ماذا أحتاج, إيش أحتاج, وش أحتاج
    محتاج إيه, شو لازم`,
  prerequisite: `before, until, till, unless, first, needs, due, requires
    قبل, قبل ما, قبل أن, قبل لا, أولا, يباله, يبالها, بدها, محتاجة, تحتاج, يحتاج`,
  leftBehind: `at home, forgot, forgotten, not with me, not on me, left behind, didnt bring
    نسيت, ناسي, بالبيت, في البيت, في المنزل, مب معاي, مو معي, مش معي, مش معايا, ليست معي`,
  soFar: `so far, till now, until now, up to now
    كم صار علي, لحد الآن, حتى الآن, لين الحين, لحد دلوقتي, لهلق`,
  droveOff: `i left, ive left, i have left, drove off, drove away
    تحركت, اتحركت`,
  why: `why, what for, reason
    ليش, ليه, لماذا, سبب`,
  daily: `daily, every day, everyday, every night
    يوميا, كل يوم, كل ليلة`,

  greeting: `hello, hi, hey, good morning, good evening, good afternoon, how are you, salam
    marhaba, hala, kifak, kumusta
    السلام عليكم, سلام, مرحبا, هلا, أهلا, صباح الخير, مساء الخير, كيفك, شحالك, شلونك, إزيك
    كيف حالك`,
  thanks: `thanks, thank you, thank, thx, ty, bye, goodbye, salamat, shukran
    شكرا, مشكور, تسلم, يعطيك العافية, ما قصرت, يسلمو, مع السلامة`,
  abilities: `what can you do, what do you do, who are you, menu, services, options
    how can you help, what can you help, are you
    خدمات, شو بتعمل, شو تقدر تسوي, بتعمل إيه, ماذا تستطيع, مين أنت, من أنت`,
  speak: `talk, speak, chat, call, contact, reach, connect me, transfer me, put me through
    get me, write to, akalem, a7ki
    كلم, تكلم, حكي, احكي, تحدث, تواصل, اتصل, اتصال, حولني, وصلني, راسل, أرمس, رمس, يرد علي`,
  person: `person, someone, somebody, anyone, anybody, staff, manager, supervisor, officer
    employee, you guys, team, 7ada
    شخص, حدا, حد, أحد, واحد, مسؤول, مسئول, مدير, مشرف, معكم, معاكم, بكم, فيكم, وياكم`,
  help: `help, assistance, assist, faq, support
    ساعد, مساعدة, ساعدوني`,
  human: `human, agent, real person, call centre, call center, helpline, hotline, customer care
    customer service, customer support, live chat, live person, actual person, operator
    representative, contact you, contact us, call you, your phone number, help desk, helpdesk
    support request, support ticket, mowazaf, muwazaf, contact support, support team, to support
    need support, with support, number i can call, number to call, not helping, dont want a bot
    not a bot, give me a person, get me someone
    موظف, خدمة العملاء, مركز الاتصال, إنسان, بني آدم, بشري, آدمي, دعم فني, خدمة الزبائن
    خدمة المتعاملين, الخط الساخن, خط المساعدة, كول سنتر, رقمكم, أكلمكم, شخص حقيقي, الدعم, للدعم
    بالدعم, فريق الدعم, رقم اتصل, رقم الشكاوى, رقم للتواصل, رقم التواصل`,
};

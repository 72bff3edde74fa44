export const intents = {
  start: `start, begin, activate, buy, purchase
    ابدأ, بدء, بلش, فعل, تفعيل, شغل, اشتري, شراء, اقطع`,
  pay: `pay, bayad, magbayad, adfa3, edfa3
    ادفع, دفع, سداد, سدد, تسديد, حاسب`,
  extend: `extend, extension, extnd, xtend, prolong, longer, increase, running late, stay more
    badhao, dagdag, push, maded, madded, maddid, tamdeed, zeed, zid, zawed, zawwed
    let my parking expire, keep it going, bump up, top it up, stay longer, stay a bit longer
    مدد, مد, تمديد, زيد, زود, زيادة, طول, إطالة, تأخر, متأخر, بطول, هتأخر, مدها, مده`,
  more: `more, extra, another, additional, further, second, kaman
    كمان, إضافي, إضافيا, ثاني, تاني, أخرى, أكثر, أكتر`,
  add: `add, put, register, enter, include, save, insert, enrol, enroll, 7ot, 7et, adeef, adif
    dayef, list my, upload, idagdag, ilagay, dif, deef, zeed, ad
    أضف, ضيف, إضافة, حط, سجل, تسجيل, دخل, إدخال, احفظ, إدراج, أدرج`,
  end: `end, stop, finish, terminate, close, leaving, leave, done, checkout, check out, band, cut
    reached back, wa2ef, wagef
    أنه, أنهي, إنهاء, إيقاف, وقف, خلصت, سكر, اقفل, بند, طالع, طلعت, ماشي, مشيت, غادرت, اطفي, انهاء`,
  remaining: `left, remaining, remain, how long, how much time, until when, till when, what time
    getting over, run out, still, baki, natitira, about to, time up, timer, countdown, baqi, ba2i
    bagi, fadel
    باقي, متبقي, بقي, تبقى, فاضل, ضل, ضايل, باقيلي, يخلص, تخلص, ينتهي, تنتهي, لسه, لمتى, لإمتى`,
  current: `active, current, running, ongoing, valid, covered, cover, go through, went through
    currently
    حالي, نشط, فعال, شغال, ساري, مدفوع, مغطى, مفعل`,
  time: `time, duration, wa2t, wagt
    وقت, وقتا, مدة`,

  where: `where, wheres, find, locate, location, located, address, directions, search
    looking for, way to, saan, kahan, kidhar, circling, wen, wein, wain, ween, fen, fein, feen
    أين, وين, فين, موقع, مواقع, عنوان, لوكيشن, ألقى, لاقي, أحصل, أجد, دور, ابحث, دلني`,
  near: `near, nearest, nearby, closest, close to, close by, around, malapit, aqrab, a2rab, agrab
    أقرب, قريب, قرب, جنب, حوالي, حولي, يم, صوب`,
  isThere: `any, is there, are there, meron, fi
    هل يوجد, يوجد, هناك, فيه, أكو`,

  apply: `apply, request, issue me, obtain, eligible, eligibility, qualify, get a, get an
    how to get, how do i get, can i get, mag apply, a2adem, agadem, aqadem, application form
    sign up, signup, avail, entitled, kumuha
    قدم, تقديم, تقدم, إصدار, أصدر, استخراج, استخرج, أطلع, طلع, أطلب, حصول, آخذ, آخد, يحق, تسجيل في
    أستحق, نموذج`,
  new: `new, first time, bought, got a, bago, naya, jdeed, jadeed, gedid, jdide, jdid, ydeed
    ydeeda, jadeeda, gedida
    جديد, يديد, اشتريت, شريت`,
  renew: `renew, renewal, renu, renw, revalidate, magrenew, ajaded, ajadid, jaded, jadded, agaded
    tajdeed, tajdid, tagdeed
    جدد, تجديد, يدد`,
  expired: `expire, expiry, expiration, lapsed, out of date, ran out, validity, paso, due
    overdue, no longer valid, not valid, invalid, ending
    منتهي, انتهى, انتهت, انتهاء, خالص, خلصان, مخلص, صلاحية, طايح, فاكس`,
  cancel: `cancel, withdraw, revoke, call off, alghi, elghi, kansel, no longer need
    no longer want, dont need it anymore, give up, surrender
    إلغاء, ألغي, ألغ, لغي, كنسل, سحب طلب, أسحب طلب`,
  change: `change, switch, update, edit, modify, set, turn, disable, enable, mute, manage
    correct, palit, ghayer, ghayyer, aghayer, make it
    غير, تغيير, بدل, تبديل, حول, تحويل, عدل, تعديل, حدث, تحديث, خلي, طفي, اقلب`,
  reschedule: `reschedule, postpone, move, rebook, miss, shift, cant make it, cannot make it
    cant come, cannot come, cant attend, cannot attend
    أجل, تأجيل, ما بقدر أجي, ما أقدر أحضر, مش هقدر أروح, مش هلحق`,
  remove: `remove, delete, unlink, disconnect, detach, delink, deactivate, erase
    احذف, حذف, امسح, مسح, إزالة, أزل, أزيل, شيل, فك, فصل, افصل`,
  status: `status, track, follow, follow up, progress, update on, any update, updates, news
    approved, approval, rejected, accepted, pending, review, happened, resolved, fixed, submitted
    applied, ready, yet, reply, response, outcome, reference, action taken, stage, decision
    processed, heard, hear back, waiting, sar, closed, result
    حالة, متابعة, تابع, تتبع, صار, وصل لفين, وصلت, وين وصل, أين وصل, موافقة, وافق, انقبل, قبول
    اتقبل, انرفض, رفض, مرفوض, مراجعة, وضع, مستجدات, أخبار, نتيجة, قدمت, انحل, اتحل, حل, رد, معالجة
    استعلام, جاهز, مصير, حصل, قرار, انتظر, ناطر, مستني, اتقفل, تسكر, انسكر, ردوا`,
  show: `show, view, see, open, display, list, check, pull up, look at, bring up, access, dikhao
    patingin, tingnan, ashoof, ashouf, shoof, warini, farjini, present, produce
    اعرض, عرض, شوف, وريني, ورني, راوني, راويني, فرجيني, ورجيني, أرني, أظهر, افتح, فتح, اطلاع, رؤية
    أرى, قائمة, شيك, تحقق, أتأكد, ورينى, أشيك, أشوف, طلعه لي, طلع لي, أطلعلي`,
  copy: `copy, softcopy, pdf, download, digital, print, share, photo, picture, electronic
    virtual, export, csv, excel
    نسخة, صورة, تحميل, حمل, تنزيل, نزل, طباعة, اطبع, رقمية, إلكتروني, مشاركة, بي دي اف, تصدير`,
  book: `book, schedule, reserve, arrange, magbook, a7jez, a7jiz, e7jez, ahjez, a7gez
    احجز, حجز`,
  booked: `booked, scheduled, upcoming, existing, confirmed, confirmation, bookings, appointments
    do i have, did i, my appointment, my booking, my slot, my test, my passing, my inspection
    i have
    حجزت, حاجز, محجوز, حجوزات, حجزي, موعدي, ميعادي, معادي, مواعيدي, قادم, تأكيد, تفاصيل`,
  when: `when, whens, what time, what day, which day, what date, kailan, kab, emta, mata, meta
    متى, إمتى, إيمتى, إيمت, أي ساعة, أي يوم, الساعة كم, الساعة كام`,

  recharge: `recharge, rechrg, topup, top up, top, reload, load, refill, fill, charge, fund
    deposit, transfer, replenish, paload, magload, loadan, dalo, daalo, dalna, esh7an, ash7an
    sh7an, ishhan, eshhan, sha7n, 3abi, 3abbi, a3abi, credit my, top it up
    شحن, اشحن, عبي, عب, تعبئة, عبئ, تعباية, تغذية, إيداع, فول, اشحنلي, عبيلي, زود رصيد, تزويد`,
  low: `low, insufficient, out of, zero, negative, no balance, no credit, no money, not enough
    finished, empty, nil, declined, rejected at
    خلص, قليل, ناقص, صفر, مافي رصيد, ما في رصيد, مفيش رصيد, فاضي, خالص, خلصان`,
  money: `money, cash, amount, paisa, pera, floos, flous, masari
    فلوس, مصاري, مبلغ, بيزات`,
  link: `link, connect, attach, pair, sync, associate, bind, hook up, set up, setup, not linked
    ilink, arbot, arbet, erbot, rabt, join, merge, tie
    ربط, اربط, توصيل, أوصل, اشبك, شبك, ربطها, أشبك, وصل حساب, وصل بطاقة, وصل سالك, وصل نول`,
  linked: `linked, connected
    مربوط, مرتبط`,
  history: `history, log, record, sijil, sejel
    سجل, أرشيف, هيستوري`,
  past: `past, previous, last, recent, old, earlier, so far, this month, this year, this week
    yesterday
    سابق, ماضي, فات, أخير, آخر, قديم, هذا الشهر, هالشهر, الشهر ده, هالسنة, أمس, امبارح, طاف`,
  paid: `paid, spent, spend, did i pay, was i charged, charged, deducted, binayad, dafa3t
    money go, money went, cost me
    دفعت, صرفت, أنفقت, انخصم, اتخصم, راحت فلوسي, كلفني`,
  signOut: `logout, log out, signout, sign out, log off, sign off, log me out, sign me out
    خروج, أطلع من الحساب, أطلع من حسابي, أخرج من, لوق أوت, لوج أوت, طلعني من الحساب
    طلعني من حسابي, خرجني, اخرجني`,

  howMuch: `how much, how many, magkano, kitna, kam, adesh, 2adesh, addeish, 2adde, adde, 2addesh
    cham, shgad
    كم, جم, چم, كام, بكم, بكام, قديش, أديش, قد إيه, شكثر, شقد`,
  cost: `cost, fee, price, rate, tariff
    رسوم, سعر, أسعار, تكلفة, كلف, ثمن`,
  requirements: `required, requirement, needed, what do i need, procedure, process, steps
    conditions
    مطلوب, متطلبات, شروط, إجراءات, خطوات, لازمة`,

  greeting: `hello, hi, hey, good morning, good evening, good afternoon, how are you, salam
    marhaba, hala, kifak, kumusta
    السلام عليكم, سلام, مرحبا, هلا, أهلا, صباح الخير, مساء الخير, كيفك, شحالك, شلونك, إزيك
    كيف حالك`,
  thanks: `thanks, thank you, thank, thx, ty, bye, goodbye, salamat, shukran
    شكرا, مشكور, تسلم, يعطيك العافية, ما قصرت, يسلمو, مع السلامة`,
  help: `help, what can you do, menu, services, options
    ساعد, مساعدة, خدمات`,
  human: `human, agent, real person, call centre, call center, helpline, hotline, customer care
    موظف, خدمة العملاء, مركز الاتصال`,
};

export const subjects = {
  parking: `parking, park, parkin, prking, parkng, pkg, carpark, car park, meter, parking meter
    mawaqif, paradahan, magpark, free parking, mawqef, mawqif, maw2af, mawgif, mawgef, mawa2ef
    rakna, arken, soff, sof, awgef, awaggif, parking hours, parking timing, parking times
    paid parking hours, paid parking start, paid parking end, paid parking finish
    paid parking stop, paid parking begin, is parking paid, is paid parking, paid hours
    leave my car, leave the car, leave car, leave my vehicle, leave the vehicle, keep my car
    keep the car, drop my car, until i leave, leaving the car, leaving my car, stop charging me
    does paid parking, for paid parking, of paid parking, how much is paid parking
    paid bay, cover my car, paid parking day, am i covered, am i still covered, keep me covered
    dont let my parking, dont let the parking
    موقف, مواقف, وقوف, باركنج, باركينج, باركنغ, باركينغ, باركنق, باركن, باركين, بركن, بركنج, ركنة
    ركن, صف, صفة, اصف, مصف, باركنات, عداد, أوقف, بوقف, سفط, اسفط, كراج, جراج, ركنتي, موقفي
    أوقات المواقف, ساعات المواقف, دوام المواقف, مواعيد المواقف, مواعيد الركنة, المواقف المدفوعة
    ساعات عمل المواقف, أوقات الوقوف, ساعات الوقوف المدفوعة, إيقاف سيارة, إيقاف مركبة, ترك سيارة
    ترك مركبة, ترك موتر, سيب عربية, خلي سيارة, خلي موتر, خلي عربية, وقف سيارة, وقف موتر
    وقف مركبة, بارك, صفط, صفيط, حتى أغادر, هسيبها, بخليها هني, اركن`,
  parked: `parked, nakapark, did i park, left my car, left the car, did i leave my car
    did i leave the car, is my car parked, pulled into, pulled in
    وقفت, صفيت, ركنت, بركنت, سفطت, راكن, صافف, مبركن, ركنتي, تركت سيارة, سبت عربية, وقفت سيارة
    وقفت موتر, سيارتي واقفة, صاف, واقفة, واقف`,
  session: `session, countdown, ticket, tiket
    جلسة, تذكرة, تيكت, تكت`,
  timer: `timer, stopwatch
    مؤقت, تايمر`,
  zone: `zone, zone code, code i paid, code on the sign
    منطقة, مناطق, زون, كود المنطقة`,
  spot: `spot, space, bay, lot, place, somewhere, anywhere, free spot, free space, free bay
    مكان, أماكن, محل, مطرح, حتة`,
  map: `map, kharita
    خريطة, خارطة`,
  availability: `available, availability, vacant, vacancy, empty, busy, busiest, crowded, crowd
    full, packed, rush, occupancy, occupied, quiet, forecast, prediction, free spot, free space
    free slot, free bay, free parking, chance, easy, hard, difficult, earliest, soonest, fadi
    fadya, za7ma, zahma, will i get, will i find
    فاضي, فاضية, شاغر, متاح, متوفر, توفر, مزدحم, ازدحام, زحمة, فارغ, خالي, إشغال, مليان, ممتلئ
    متروس, عجقة, معجوق, مجاني`,

  permit: `permit, parking pass, parking card, seasonal card, season card, seasonal pass
    parking subscription, parking sticker, blue badge, free parking card, parking badge, tasree7
    tasri7, tasreeh, tasrih, yearly pass, annual pass, monthly pass, monthly parking
    yearly parking, annual parking, resident pass
    تصريح, تصاريح, بيرمت, برمت, اشتراك مواقف, إذن وقوف, بطاقة مواقف, بطاقة وقوف, كرت مواقف
    اشتراك سنوي, اشتراك شهري`,
  determination: `determination, pod, disabled, disability, handicap, handicapped, wheelchair
    special needs, pwd, sanad, blue badge, himam, hemam
    همم, صاحب همة, إعاقة, معاق, معاقين, معوقين, احتياجات خاصة, ذوي الاحتياجات, كرسي متحرك`,
  senior: `senior, senior citizen, elderly, elder, old age, old people, aged, retired, retiree
    pensioner, over 60, above 60, grandfather, grandmother, grandpa, thukher, kibar, kbar
    senior emirati, old parents, old father, old mother, 60s
    كبار, مسن, مسنين, كبير السن, كبير في السن, كبيرة في السن, شواب, شايب, متقاعد, ختيار, جدي, جدتي
    كبار السن, كبار المواطنين`,
  resident: `resident, residential, residence parking, home parking, tenant, my building
    my house, my home, my villa, my apartment, my flat, where i live, sukkan, sakani, i live
    سكان, سكني, سكن, ساكن, ساكنين, مقيم, مقيمين, قاطنين, بيتي, بيتنا, منزلي, بنايتي, تحت البيت
    قدام البيت, جدام البيت`,
  commercial: `commercial, business, company, corporate, fleet, my shop, our shop, my office
    tijari
    تجاري, شركة, مؤسسة, محلي`,

  licence: `licence, license, lisence, lisense, licens, lic, dl, lisensya, driving licence
    driving license, driver licence, driver license, driving permit, driving card, rukhsa, rokhsa
    ro5sa, ru5sa, rekhsa, lesan, laisan
    رخصة, ليسن, لايسن, لايسنس, ليسنس, رخصة قيادة, رخصة سواقة, رخصة سياقة, إجازة سوق, شهادة سواقة
    دفتر سواقة`,
  registration: `mulkiya, mulkia, mulkiyah, malkiya, molkeya, mulkeya, registration, rego
    reg card, rc, car paper, vehicle paper, ownership, vehicle licence, vehicle license
    car licence, car license, vehicle card, istimara, reg, no longer registered
    ملكية, استمارة, رخصة العربية, رخصة السيارة, رخصة المركبة, أوراق السيارة, ورق العربية
    وثيقة تسجيل, بطاقة تسجيل, شهادة تسجيل, ترخيص, رخصة الموتر, تسجيل السيارة منتهي, رخصة سير
    دفتر السيارة, أرخص العربية, أرخص السيارة, عايز أرخص`,
  vehicle: `vehicle, car, gaadi, gadi, kotse, sasakyan, motorbike, motorcycle, bike, van, truck
    pickup, suv, toyota, nissan, honda, lexus, tesla, bmw, mercedes, kia, corolla, camry, patrol
    sayara, sayyara, siyara, seyara, sayarti, 3arabeya, motar, ford, hyundai, mazda, mitsubishi
    pajero, prado, land cruiser, audi, jeep, scooter, auto, ride, leave my car, leave the car
    leave my vehicle, other car, another car, different car, old car, wifes car, husbands car
    other vehicle, another vehicle, different vehicle, other plate, old plate, second car
    sons car, brothers car, my husbands car, my wifes car, my sons car, my brothers car
    my friends car
    مركبة, سيارة, عربية, عربيتي, موتر, مواتر, سيايير, دراجة, شاحنة, كار, جيب, بترولي, تويوتا
    نيسان, لكزس, باترول, لاندكروزر, موتوسيكل, إيقاف سيارة, إيقاف مركبة, ترك سيارة, سيب عربية
    وقف سيارة, وقف موتر, وقف مركبة, سيارة ثانية, سيارة تانية, سيارة أخرى, مركبة أخرى, عربية تانية
    سيارة قديمة, عربية قديمة, سيارة زوجتي, سيارة زوجي, سيارة مرتي, عربية مراتي, موتر ثاني
    سيارة أخوي`,
  insurance: `insurance
    تأمين`,
  otherVehicle: `other car, another car, different car, old car, wifes car, husbands car
    other vehicle, another vehicle, different vehicle, other plate, old plate, second car
    sons car, brothers car, my husbands car, my wifes car, my sons car, my brothers car
    my friends car, wifes plate, husbands plate, my wifes plate, my husbands plate
    سيارة ثانية, سيارة تانية, سيارة أخرى, مركبة أخرى, عربية تانية, سيارة قديمة, عربية قديمة
    سيارة زوجتي, سيارة زوجي, سيارة مرتي, عربية مراتي, موتر ثاني, سيارة أخوي`,
  plate: `plate, number plate, licence plate, license plate, law7a, wifes plate, husbands plate
    my wifes plate, my husbands plate
    لوحة, نمرة`,

  test: `test, testing, inspect, inspection, checkup, check up, fitness, fa7s, fahs, fa7es, af7as
    my test, be checked
    فحص, كشف, معاينة, اختبار, تست`,
  vehicleTest: `passing, tasjeel, shamil, mot, roadworthiness, vehicle test, car test
    car inspection, vehicle inspection, technical inspection, technical test, fitness test
    vehicle check, car check, annual check, yearly check, annual inspection, yearly inspection
    retest, rta test, my passing, my inspection
    فحص فني, فحص دوري, فحص سنوي, فحص سيارة, فحص مركبة, فحص عربية, باسنج, باسينج, باسنغ, باسنق`,
  appointment: `appointment, appt, booking, slot, reservation, maw3ed, maw3id, me3ad, 7ajz
    my appointment, my booking, my slot, bookings, appointments
    موعد, مواعيد, ميعاد, معاد, حجز, حجوزات, حجزي, موعدي, ميعادي, معادي, مواعيدي`,
  pass: `qr, barcode, pass, fail
    باركود, كيو آر, رمز, نجحت, سقطت, رسبت`,

  documents: `document, doc, docs, papers, paperwork, files, awra2, awraq, certificates
    wallet documents
    مستند, وثيقة, وثائق, أوراق, ورق, شهادات, ثبوتيات`,
  receipt: `receipt, credit note, reciept, recipt, invoice, resibo, proof of payment, payment proof, fatoura
    wasl
    إيصال, الوصل, وصل دفع, وصولات, فاتورة, فواتير, ريسيت, إثبات دفع`,

  serviceCentre: `service centre, service center, customer centre, customer center
    happiness centre, happiness center, care centre, care center, customer happiness, rta office
    rta centre, rta center, rta branch, markaz khedma, markaz khidma, rta counter
    customer service office
    مركز خدمة, مراكز خدمة, مركز خدمات, مركز إسعاد, مراكز إسعاد, مركز سعادة, مراكز سعادة
    إسعاد المتعاملين, سعادة المتعاملين, مكتب الهيئة, فرع الهيئة, فروع الهيئة, مركز الهيئة
    مركز متعاملين, مركز عملاء, مركز معاملات`,
  office: `office, branch, centre, center, counter, markaz
    مكتب, فرع, فروع, مركز, مراكز`,
  tollGate: `tollgate, toll gate, salik gate, toll booth, toll point, salik point, toll plaza
    gantry, gantries, the toll gate, a toll gate, salik toll gate
    بوابة سالك, بوابة تعرفة, بوابة رسوم`,
  gate: `gate, bawaba, bawabat
    بوابة`,
  kiosk: `kiosk, self service, smart machine, rta machine, koshk
    كشك, أكشاك, كيوسك, خدمة ذاتية, جهاز ذكي, أجهزة ذكية`,
  eyeTest: `eye, eyes, eyetest, eyesight, vision test, vision check, sight test, optician
    optical, optometrist, eye test, nazar, nathar, nadhar
    فحص نظر, كشف نظر, اختبار نظر, نظر, نظري, نظارات, بصريات, بصر, فحص عيون, فحص عين, كشف عيون`,
  drivingSchool: `driving school, driving institute, driving class, driving lesson
    driving academy, driving centre, driving center, driving course, learn driving, learn to drive
    learn how to drive, driving instructor
    مدرسة سواقة, مدارس سواقة, مدرسة قيادة, مدارس قيادة, معهد سواقة, معاهد سواقة, معهد قيادة
    معاهد قيادة, مدرسة سياقة, تعليم قيادة, تعليم سواقة, تعليم سياقة, تعلم سواقة, تعلم قيادة
    تعلم سياقة, دروس سواقة, دروس قيادة, تدريب سواقة, أتعلم أسوق, معهد تعليم, مدرسة تعليم`,
  testCentre: `test centre, test center, inspection centre, inspection center
    مركز فحص, مراكز فحص`,
  authority: `rta
    هيئة الطرق, الهيئة, ليكم, لكم, تبعكم, فروعكم, مكتبكم, هيئة`,

  fareCard: `nol, nolcard, noll, nool, nole, noal, knol, metro card, bus card, tram card
    transport card, transit card, travel card, fare card, metro pass, bus pass, silver card
    metro balance, gold card, blue card
    نول, بطاقة مترو, كارت مترو, كرت مترو, بطاقة باص, كارت باص, كرت باص, بطاقة مواصلات
    كارت مواصلات, كرت مواصلات, بطاقة نقل, بطاقة حافلة, كارت أتوبيس, رصيد مترو, كرت ميترو
    كارت ميترو, بطاقة ميترو, البطاقة الفضية, وصل نول`,
  transit: `metro, bus, tram, train
    مترو, باص, ترام, حافلة, مواصلات, ميترو`,
  toll: `salik, salek, saalik, salic, slik, toll, the toll, a toll, salik toll, toll charge
    salik charge, how much is salik, how much are tolls, my tag
    سالك, ساليك, تعرفة مرورية, رسوم عبور, تعرفة, رسوم الطريق, رسوم الطرق, وصل سالك`,
  crossing: `crossing, cross, trip, passage, the toll, a toll, salik toll, toll charge
    salik charge, pass through
    عبور, عبرة, مرور, رحلة, تعرفة, تعرفة مرورية, رسوم عبور`,
  card: `card, tag, wallet, kart, bitaqa
    بطاقة, كارت, كرت, محفظة, تاغ`,
  account: `account, acct, acc, 7sab, 7esab, hesab
    حساب, أكاونت`,
  balance: `balance, bal, credit, funds, raseed, rasid, ra9eed, enough
    رصيد, أرصدة, يكفي, كفاية`,
  points: `points, reward, loyalty, nol plus, noqat, nuqat, no2at, redeem
    نقاط, نقط, نقطة, مكافآت, مكافأة, ولاء, بوينتس, نقاطي, نقطي`,
  payments: `transaction, txn, payment, statement, spending, expenses, purchases, charges
    recharges, topups, top ups, activity, mo3amalat
    معاملات, معاملة, مدفوعات, دفعات, دفعة, عمليات, عملية, كشف حساب, مصاريف, مصروفات, حركات, شحنات
    كشف مدفوعات, كشف معاملات, كشف عمليات`,

  settings: `settings, setting, preferences, profile, persona, my details, personal details
    personal info, personal information, my data, dark mode, privacy, text size, font, theme
    password, e3dadat
    إعدادات, ملف شخصي, بروفايل, بياناتي, بيانات شخصية, معلوماتي, خصوصية, الوضع الليلي, الضبط`,
  language: `language, lang, logha, lugha
    لغة`,
  languageName: `arabic, english, 3arabi
    عربي, إنجليزي, إنكليزي, إنقليزي, إنغليزي, انجلش, للعربية, بالعربية`,
  contact: `email, e mail, mail, mobile number, phone number, mobile no, contact number
    contact details
    إيميل, بريد, رقم هاتف, رقم جوال, رقم موبايل, رقم تلفون, رقم تليفون, رقمي`,
  notifications: `notification, notif, alerts, emailing, texting me, messaging me, reminders
    sending me emails, sending emails
    إشعارات, إشعار, تنبيهات, نوتيفيكيشن, رسائل, مسجات`,
  app: `app, this application, here
    تطبيق, برنامج, أبلكيشن, آب`,
};

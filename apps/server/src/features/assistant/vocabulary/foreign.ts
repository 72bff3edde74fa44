/** Things that people ask for in the same words as ours, but which are someone else's service. */
export const foreign = `passport, visa, emirates id, eid, id card, residency, residence permit
    work permit, labour, labor, entry permit, building permit, construction, fishing, hunting
    drone, camping, filming, alcohol, liquor, gun, trade licence, trade license, business licence
    business license, commercial licence, commercial license, software, windows, antivirus, pilot
    nursing, marriage, insurance, tenancy, ejari, lease, rent, contract, membership, gym, netflix
    spotify, amazon, noon, talabat, careem, uber, youtube, facebook, instagram, whatsapp, tiktok
    snapchat, twitter, gmail, google, paypal, playstation, pubg, steam, skywards, miles, wifi
    bluetooth, internet, data plan, sim, du, etisalat, virgin, my phone, my mobile, phone credit
    mobile credit, mobile recharge, phone balance, mobile balance, iphone, laptop, computer, tv
    battery, dewa, sewa, electricity, water bill, gas, bank, atm, loan, salary, iban, bitcoin
    crypto, stock, tax return, flight, airline, hotel, restaurant, table, movie, cinema, concert
    pizza, recipe, doctor, dentist, hospital, clinic, pharmacy, blood, covid, pcr, medical
    pregnancy, ielts, exam, driving test, road test, theory test, parking test, test drive
    weather, prayer, song, music, alarm, homework, car wash, oil change, tyre, tire, mechanic
    petrol, fuel, sell, theme park, water park, national park, amusement park, dog park
    park timings, credit score, credit report, school fees, library, college, university
    report card, news report, iqama, jawaz, credit card points, credit card bill
    credit card balance, credit card limit, fine art, fine arts, fine dining, fine print
    fine tune, merchant, seller, item, product, my order, an order, the order, parcel, package
    subscription fee, ebay, apple, walmart, savings, checking account, mortgage, volume
    temperature, thermostat, brightness, playlist, shopping list, calendar, reminder, remind me
    kitchen, bedroom, living room, oven, game, score, nba, nfl, football, soccer, basketball
    boiling point, freezing point, time zone, timezone, travel agent, estate agent, tech support
    child support, overstay, abu dhabi parking, darb, tax, nearest park, a park, the park
    cashback, contacts, car insurance, vehicle insurance, direct debit, direct deposit, fraud
    my pin, plane
    جواز, باسبور, تأشيرة, فيزا زيارة, الفيزا, إقامة, هوية, تصريح عمل, تصريح بناء, تصريح دخول
    تصريح سفر, تصريح حج, صيد, تخييم, رخصة تجارية, رخصة بناء, رخصة محل, رخصة مهنية, رخصة شركة
    تأمين, إيجار, إيجاري, عقد, نادي, جيم, نتفلكس, أمازون, كريم, أوبر, فيسبوك, فيس, انستغرام
    انستقرام, انستا, واتساب, واتس, سناب, تويتر, تيك توك, ببجي, إنترنت, باقة, شريحة, اتصالات, دو
    تلفون, تليفون, موبايل, جوال, هاتف, آيفون, بطارية, ديوا, كهرباء, كهربا, غاز, بنك, بنكي, مصرف
    مصرفي, صراف, قرض, راتب, حوالة, عملة, عملات, أسهم, ذهب, سحب, طيران, طيارة, فندق, مطعم, طاولة
    سينما, دكتور, طبيب, طبي, أسنان, مستشفى, عيادة, صيدلية, دم, كورونا, تحليل, اختبار قيادة
    امتحان, فحص سواقة, طقس, الجو, أذان, صلاة, أغنية, منبه, غسيل, مغسلة, بنزين, بترول, زيت
    ميكانيكي, ورشة, أبيع, فحص حمل, جامعة, تقرير, تاجر, بائع, منتج, سلعة, بضاعة, طلبية, مشتريات
    أوردر, صرف عملة, سعر الصرف, ائتمان, ائتمانية, افتراضية, الصوت, حرارة, مكيف, تذكير, ذكرني
    مباراة, دوري, لعبة, مطبخ, غرفة, تأمين سيارة, تأمين مركبة, رقم سري, بطاقة خصم, خصم مباشر
    تحويل مال, تحويل أموال, تحويل مالي, احتيال, ماستركارد, نقدي`;

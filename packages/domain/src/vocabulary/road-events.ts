export const roadEvents = {
  report: `report, complain, complaint, inform, flag, reklamo, ireport, shikayat, balagh, bala8
    aballegh, ablegh, shakwa
    بلاغ, إبلاغ, بلغ, تبليغ, شكوى, شكاوى, اشتكي, ريبورت`,
  reported: `reported, complained, my report, my complaint, reports, complaints, my case
    complaint i, report i filed, report i made, report i sent, report i submitted, i raised
    i told you, told you about, i informed, i flagged, balaghi
    بلغت, أبلغت, اشتكيت, بلاغي, بلاغاتي, بلاغات, شكواي, شكوتي, شكاوي, خبرتكم, بلغتكم`,
  violation: `violation, offence, offense, violator, mukhalafa, mokhalfa
    مخالفة, مخالف, مخالفات`,
  misconduct: `reckless, rash driving, dangerous driving, dangerous driver, driving dangerously
    bad driver, bad driving, crazy driver, drunk driver, speeding, overspeeding, tailgating
    tailgate, drifting, street racing, road rage, wrong way, wrong side, wrong direction
    cut me off, cutting lanes, cutting the queue, swerving, zigzag, hard shoulder, hit and run
    littering, overtaking, overtook, without indicator, no indicator, jump red, jump the red
    jump a red, ran a red, ran the red, ran red, run a red, run red, cross red, cross the red
    jump signal, jump the signal, signal jump, double parked, double parking, illegal parking
    illegally, wrong parking, parked wrongly, blocking my, blocked my, blocking me
    on the pavement, on the sidewalk, on the footpath, bus lane, while driving, stunts
    almost hit, nearly hit, racing, honking, disabled spot, disabled bay, two bays, two spaces
    texting, mutahawer, a red light, the red light, through red, running red, running a red
    running the red, crossing red, emergency lane
    متهور, تهور, طايش, مسرع, سرعة جنونية, سرعة زايدة, قطع إشارة, قاطع إشارة, كسر الإشارة
    تجاوز إشارة, طاف الإشارة, تجاوز, تفحيط, فحط, عكس السير, عكس الاتجاه, عاكس, عكس, كتف الطريق
    خمس بالسيارة, صف ثاني, صف تاني, وقوف خاطئ, واقف غلط, صافف غلط, راكن غلط, موقف غلط, مسكر علي
    سكر علي, ساد علي, قافل علي, وهو يسوق, وهو سايق, أثناء القيادة, يسابق, بيسابق, صدم`,
  someone: `someone, somebody, driver, guy, man, lady, idiot, a car, this car, another car
    a truck, a van, a taxi, motorist, people, wa7ed, wahed, taxi
    واحد, شخص, سائق, سايق, سواق, حدا, ريال, زلمة, دريول, ناس, شباب, تاكسي`,
  hazard: `pothole, pot hole, manhole, sinkhole, streetlight, street light, street lamp
    lamp post, light pole, debris, waterlogging, water logging, waterlogged, oil spill
    road damage, fallen tree, public issue, road issue, road problem, speed bump, speed hump
    dead animal, open drain, 7ofra, 7ufra, hofra, flooded road, flooded street, lamppost
    حفرة, حفر, حفريات, جورة, بالوعة, بلاعة, منهول, عمود إنارة, عمود نور, أعمدة إنارة, إنارة شارع
    ليت شارع, تجمع مياه, هبوط, شجرة طايحة, حيوان نافق`,
  roadPart: `road, street, highway, szr, signal, traffic light, sign, signboard, signage
    pavement, sidewalk, footpath, kerb, curb, barrier, guardrail, bridge, tunnel, underpass, lane
    marking, crossing, zebra, drain, asphalt, bump, hump, roundabout, junction, intersection
    bus stop, bus shelter, parking meter, parking machine, pay machine, ticket machine, share3
    shari3, ishara, eshara, lamp outside
    شارع, شوارع, طريق, طرق, إشارة, سيجنال, إنارة, ليت, رصيف, أرصفة, لافتة, يافطة, لوحة إرشادية
    لوحة مرور, حاجز, جسر, كوبري, نفق, مطب, دوار, تقاطع, أسفلت, زفت, عمود, ممر مشاة, موقف باص
    محطة باص, جهاز مواقف, جهاز دفع, ماكينة دفع, عداد مواقف`,
  fault: `broken, broke, damaged, damage, not working, isnt working, doesnt work, stopped working
    out of order, faulty, fault, defect, cracked, crack, hole, flooded, flooding, flood, fallen
    fell, missing, faded, flickering, blinking, stuck, leaking, leak, blocked, blocking, clogged
    overflowing, dark, is out, are out, is off, are off, is down, bent, loose, problem, issue
    sand, garbage, rubbish, water, repair, fix, hazard, dead, knocked, dangerous, unsafe
    not changing, kharban, kharbana, 5arban, bayez, bayza, sira, kharab, hasnt worked
    خربان, عطلان, معطل, متعطل, عطل, مكسور, مكسر, متكسر, بايظ, تالف, تلف, خلل, طافي, مطفي, مطفأ
    مبند, طايح, ساقط, واقع, غرقان, غارق, مسدود, مشكلة, ضرر, أضرار, تشقق, ممسوح, مياه, ماي, رمل
    رمال, ظلام, ضلمة, صيانة, ما يشتغل, ما تشتغل, لا تعمل, لا يعمل, مش شغال, مو شغال, مب شغال
    ما عم تشتغل, خطر, مقطوع, مخلوع, عطلة`,
};

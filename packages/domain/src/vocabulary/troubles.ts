export const troubles = {
  emergency: `emergency, accident, injured, injury, injuries, ambulance, bleeding, unconscious
    not breathing, heart attack, on fire, caught fire, a fire, car crash, a crash, i crashed
    crashed into, crashed my, car crashed, collision, collided, run over, ran over, is hurt
    are hurt, got hurt, im hurt, people hurt, badly hurt, hit by a car, hit a pedestrian
    hit a man, hit a child, hit my car, overturned, flipped over, trapped, sos, 999, 7adeth
    7ades, hadsa, collapsed, hes not moving, shes not moving, fainted, passed out, acident
    accidant, accidnet, accedent, emergancy, emergncy, emrgency, ambulence, injurd
    حادث, حادثة, حوادث, طوارئ, طارئ, إسعاف, مصاب, إصابة, جريح, جرحى, نزيف, ينزف, حريق, حريقة
    تحترق, احترقت, ولعت, دهس, اندهس, انقلبت, اتقلبت, تصادم, اصطدام, اصطدمت, مغمى, أغمي, النجدة
    الحقوني, دعمني, صدمني, خبطني, اندعمت, انصاب, اتعور, متعور, أكسدنت`,

  fine: `fine, fines, fien, penalty, penalties, violation, offence, offense, challan, multa
    traffic ticket, speeding ticket, unpaid ticket, outstanding ticket, parking tickets
    any tickets, radar, mukhalafa, mokhalfa, mukhalafat, mokhalfat, m5alfe, mo5alfa, gharama
    tickets on my, pay ticket, pay my ticket, fins
    مخالفة, مخالفات, مخلفات, غرامة, رادار, فاين, ضبط سير, مخالفت`,
  /** Said only of a fine that one has been given. */
  fined: `fined, ticketed, got a ticket, got a parking ticket, get a ticket, get a parking ticket
    gave me a ticket, given a ticket, received a ticket, received a parking ticket
    pay my parking ticket, ticket on my windscreen, ticket on my windshield
    ticket on the windscreen, ticket on the windshield, ticket on my car, got flashed, flashed me
    flashed by, speed camera, caught speeding, penalised, penalized, on my windshield
    on my windscreen, under my wiper, camera caught, camera flashed, ticket on the car
    ticket on my window, came back to a ticket, found a ticket, speed trap, wrote me up
    خالفوني, خالفني, خالفتوني, تخالفت, اتخالفت, انخالفت, خولفت, أتخالف, غرموني, تغرمت, اتغرمت
    صورني, فلشني, صادني, مخالفيني, جتني مخالفة, جاتني مخالفة, إجتني مخالفة, جاتلي مخالفة
    يتني مخالفة, فلش, ورقة على قزاز, ورقة على زجاج, ورقة على جام, ورقة على إزاز`,
  blackPoints: `black point, traffic points, penalty points, demerit, points on my licence
    points on my license
    نقاط سوداء, نقاط سودا, نقاط سود, نقط سودا, نقاط مرورية, نقاط المرور, بلاك بوينت`,
  owing: `owe, owed, outstanding, unpaid, dues, do i owe
    مستحقات, مستحق, متأخرات`,
  complaint: `complain, complaint
    شكوى, اشتكي`,
  dispute: `dispute, appeal, contest, challenge, object, objection, unfair, unfairly, unjust
    wrongly, grievance, not my fault
    اعتراض, اعترض, تظلم, طعن, ظلم, مظلوم, ظالمة`,

  mistake: `wrong, mistake, mistakenly, by accident, accidentally, incorrect, mistyped, typo
    mixed up, ghalat, 8alat, doesnt match, does not match, not the right, isnt right, not correct
    isnt correct
    غلط, غلطان, خطأ, خاطئ, أخطأت, لخبطت, اتلخبطت, خربطت, تلخبطت, غير صحيح, مش صح, مو صح, سهوا
    خاطئا, مو صحيح, مش صحيح, مب صح, مش مظبوط, مو مضبوط`,
  refund: `refund, money back, reimburse, reimbursement, chargeback, return my money, give back
    reverse the charge, reverse the payment, get it back
    استرداد, استرد, مسترد, استرجاع, استرجع, رجع فلوس, رجعولي, رجعلي, إرجاع, رجع مبلغ, رجع مصاري
    فلوسي ترجع, رد المبلغ, رد فلوس, إعادة المبلغ, عايز فلوسي, أبغى فلوسي, أبي فلوسي, أبا فلوسي
    بدي مصرياتي, بدي فلوسي, ريفند, تعويض, استعادة أموال, استعادة مبلغ, استعادة فلوس`,
  twice: `twice, two times, 2 times, three times, double, duplicate, two charges, two payments
    maretein, martein, two debits, two identical, identical payments, identical charges, 2 charges
    2 payments, 2 debits
    مرتين, مرتان, مكرر, مزدوج, دبل, تكرر`,
  overcharged: `overcharged, over charged, charged too much, charged me too much, charged extra
    charged me extra, charged more, charged me more, wrong amount, wrong charge, wrongly charged
    charged wrongly, unknown charge, took my money, money is gone, for no reason
    unknown deduction, why was i charged, why did you charge
    خصم زيادة, خصم زائد, خصم خاطئ, خصم غلط, خصم بالغلط, مبلغ غلط, مبلغ زيادة, مبلغ خاطئ, بدون سبب
    فلوس زيادة, ليش خصمتوا, ليش انخصم, ليه اتخصم`,
  notArrived: `not arrived, not arrive, hasnt arrived, didnt arrive, never arrived, not received
    didnt receive, havent received, never received, not showing, isnt showing, doesnt show
    didnt show, not reflected, not reflecting, not credited, not added, wasnt added, not updated
    didnt update, didnt change, hasnt changed, never came, didnt come, never got, got nothing
    nothing happened, not there, still the same
    ما وصل, ماوصل, موصلش, ما وصلش, ماوصلش, موصلتش, لم يصل, لم تصل, ما نزل, منزلش, ما نزلش, ما دخل
    ما انضاف, لم يضف, لم يظهر, ما ظهر, ما بين, ما تغير, ما زاد, ما استلمت, لم أستلم, ما انشحن
    لم يتم`,
  failed: `failed, failing, fails, error, didnt start, not start, never started, didnt activate
    not activated, didnt go through, not go through, didnt work, did not work, no session
    crashing, crashes, freezes
    فشل, ما اشتغل, ما تفعل, لم تبدأ, لم يبدأ, ما بدأ, ما بلش, مشتغلش, ما زبط, ما ضبط, معلق, يعلق
    بيهنج`,
  held: `on hold, a hold, the hold, this hold, that hold, hold on my card, held, pre authorisation, pre authorization, amount blocked
    blocked amount, blocked on my card
    مبلغ محجوز, حجز مبلغ, حجزتوا, فلوس محجوزة, مبلغ معلق`,
};

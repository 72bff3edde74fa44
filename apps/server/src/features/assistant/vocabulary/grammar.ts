export const grammar = {
  my: `my, mine, our, ko, mera, meri, taba3i, beta3i, 3endi
    تبعي, تبعتي, بتاعي, بتاعتي, حقي, حقتي, مالي, مالتي, الخاص بي, الخاصة بي, عندي, لدي, ركنتي
    موقفي`,
  want: `want, wanna, need, would like, wish, gusto, kailangan, chahiye, abi, aba, abgha, abghi
    abga, badi, baddi, bade, bdi, biddi, bidi, 3ayez, 3ayz, 3awez, 3ayza, ayez, areed, oreed
    lazem, i have to, have to, id like, afford, needs
    أريد, أرغب, أود, أحتاج, محتاج, أبا, أبي, أبغى, أبغي, بغيت, نبا, نبي, نبغى, ودي, بدي, بدنا
    عايز, عاوز, حاب, حابب, لازم, أحتاج إلى, بحاجة إلى, بحاجة, نحتاج, ابغا, بغى, تبا, بدي ضل, يباله
    يبالها, بدها, محتاجة, تحتاج, يحتاج`,
  /** Cancels the one thing that follows. */
  not: `not, dont, do not, instead of, rather than, hindi, mesh, mish, msh, mu, mub, mob
    مش, مو, مب, موب, ليس, وليس, مهو, بدال, بدلا من, بدل ما`,
  /** Cancels a verb that follows. Before anything else it only marks a correction. */
  no: `no, la, la2
    لا`,
  /** Cancels the rest of its clause. */
  refusal: `dont want, do not want, dont wanna, dont need, do not need, no need, not interested
    not looking, not trying, never mind, nevermind, forget, ma badi, ma baddi, ma abi, ma aba
    mesh 3ayez, mish 3ayez, not going to, wont be
    ما أبا, ما أبي, ما أبغى, ما أريد, لا أريد, لا أرغب, لا أحتاج, ما أحتاج, مابا, مابي, مابغى
    ما بدي, مابدي, مش عايز, مش عاوز, مش محتاج, بلاش, لا داعي, ما في داعي`,
  /** Starts a new clause. */
  but: `but, just, only, instead, rather, sorry, actually, i mean, i meant, wait, oops, make it
    bas, make that, scratch that, though, although, however, yet
    لكن, بس, بل, فقط, قصدي, أقصد, عفوا, آسف, سوري, ولكن, مع إني, مع أن, رغم`,

  /** Takes back the value or the account before it. */
  correction: `no, nope, sorry, actually, i mean, i meant, wait, oops, make it, make that, rather
    scratch that, change it to, change that to, on second thought, la, la2
    لا, لأ, بل, قصدي, أقصد, عفوا, آسف, سوري, خليها, خليه, خلها, خله, خليهم`,
  /** Starts a clause that follows from the last. */
  so: `so, then, now, therefore, anyway, also
    لذلك, لذا, ثم, بعدين, فلذلك`,
  /** Starts a clause that gives a reason, and asks for nothing. */
  because: `because, coz, cuz, cause, so that, so i can, in order to, before
    عشان, علشان, مشان, منشان, لأن, لأني, لأنه, لكي, كي, قبل ما, قبل أن, قبل لا`,
  /** A fine later in its clause is one that has not been given. */
  avoid: `avoid, before, dont get, not get, not to get, wont get, without getting, dont wanna get
    or ill, or i will, afraid, worried, scared, risk
    عشان ما, علشان ما, مشان ما, حتى لا, حتى ما, كي لا, قبل ما, قبل لا, قبل أن, خايف, أخاف, تجنب
    تفادي, أتفادى, بلا, بدون`,
  /** Says that something did not happen. */
  negative: `didnt, hasnt, havent, wasnt, isnt, doesnt, never, nothing, only got, still zero
    no parking, cant see, dont see, have no, got no, theres no, but no
    لم, ولم, وما, بس ما, لكن ما, مفيش, مزادش, محصلش, مظهرش, متفعلش, مبدأش, ومافي, وما في, ومفيش`,
  or: `or, maybe, either, perhaps, aw, wala, walla
    أو, ولا, أم, يمكن, والا`,
  /** A question about the assistant itself. */
  areYou: `are you, r u, am i talking, am i speaking, am i chatting, is this a
    هل أنت, إنت, إنتي`,
  can: `can i, can you, can u, could you, could i, how do i, how can i, how to, let me, please
    pls, plz, kindly
    ممكن, كيف, إزاي, شلون, أقدر, بقدر, فيني, لو سمحت, أرجو`,

  hour: `hour, hr, hrs, h, oras, ghanta, ghante, sa3a, sa3at, se3a, saa
    ساعة, ساعات`,
  allDay: `all day, whole day, full day
    يوم كامل, طول اليوم, طوال اليوم`,
  twoHours: `sa3ten, sa3tein, sa3tain, sa3teen, sa3tayn
    ساعتين, ساعتان`,
  minute: `minute, min, mins, mnt, m, minuto, da2i2a, daqiqa, dagiga, da2ee2a, deqiqa
    دقيقة, دقائق, دقايق, د`,
  half: `half, kalahating, aadha, adha, nos, noss, nus, nuss
    نص, نصف`,
  quarter: `quarter, rob3, rub3
    ربع`,
  currency: `aed, dirham, dhs, dh, derham, bucks
    درهم, دراهم, درهما, درهمين`,
  /** Passed over between a negation and its object, and within a number. */
  article: `a, an, the, and, of, to, for, in, w, wa, el, al, il, n, plus
    و, ال, ب, ل, في, على`,

  /** Understood, but says nothing about what is wanted. */
  filler: `i, im, ive, id, ill, me, we, us, you, your, u, ur, it, its, is, are, am, was, were, be
    been, do, does, did, have, has, had, can, could, would, will, should, may, must, cant, cannot
    can not, not able, unable, able, what, whats, which, who, why, how, this, that, these, those
    there, on, at, by, with, from, into, onto, about, as, or, so, if, up, off, out, all, some
    also, too, again, now, right now, today, tonight, tomorrow, soon, already, then, get, got, go
    going, give, let, make, take, tell, know, use, try, like, do it, please, pls, plz, kindly
    sir, madam, bro, boss, dear, bhai, yaar, habibi, ok, okay, yes, yeah, asap, urgent, urgently
    quick, quickly, needful, online, details, info, page, screen, number, sale, parks, month
    week, day, year, next, morning, evening, monday, tuesday, wednesday, thursday, friday
    saturday, sunday, january, february, march, april, june, july, august, september, october
    november, december, dubai, po, pa, ng, sa, ang, na, ba, mag, paano, yung, naman, hai, ka, ki
    ke, karna, karo, kaise, mein, mujhe, kya, he, she, they, him, her, his, them, their, hes
    shes, thats, theres, being, having, didnt, doesnt, isnt, wont, havent, hasnt, wasnt, shall
    might, than, because, coz, since, while, before, after, until, till, during, through, over
    under, outside, inside, behind, beside, opposite, front, back, down, away, very, really
    quite, almost, nearly, maybe, probably, even, ever, never, always, anymore, much, many
    little, bit, few, each, every, both, other, same, own, something, anything, everything
    nothing, anyone, thing, stuff, way, say, said, ask, told, think, guess, hope, wonder, forgot
    remember, keep, come, came, went, look, seem, work, sure, possible, good, big, small, long
    ago, later, early, last night, weekend, afternoon, night, wife, husband, father, mother, dad
    mum, mom, son, daughter, brother, sister, friend, family, home, meeting, police, drive
    driving, myself, whether, regarding, humbly, same day, kuya, ate, lang, ako, ito, din, rin
    nasa, pwede, paki, hey there, man, local park, zabeel park, safa park, creek park
    mushrif park, mamzar park, beach park, mall, souk, airport, beach, marina, downtown, deira
    karama, satwa, barsha, jumeirah, jlt, jbr, quoz, qusais, nahda, mirdif, rigga, garhoud
    bur dubai, business bay, city centre, city center, area, side, kif, keef, kaif, shu, sho
    shlon, ezay, ezzay, momken, mumkin, ana, 3ala, 3an, lel, bel, yalla, my father, my mother
    my dad, my mum, my mom, my wife, my husband, my son, my daughter, my brother, my sister
    my parents, my friend, date, remind, visit, in person, official, queue, user, claim, safe
    deposit box, start over, i have to, have to, i left, building, first, face, emirati, all year
    jebel ali, heading, right, currently, cheapest, cheap, lodge, file, raise, submit, running
    writing, total, credit card, debit card, from my phone, on my phone, can i, can you, can u
    could you, could i, how do i, how can i, how to, let me, im fine, i am fine, is fine
    its fine, thats fine, are fine, be fine, was fine, all fine, ok fine, fine thanks
    fine thank you, works fine, doing fine, feel fine, like last time, as last time, as usual
    like usual, like yesterday, no problem, no idea, no one, no longer, i am, am i, one of
    this one, that one, sort, sort out, but still, lol, hmm, oh, mate, fine by me, fine with
    i dont know, traffic, gonna, werent, useless, dont remember, cant remember, dont know
    not sure, inspector, member, rental, bot, chatbot, is enough, is good, is ok, is okay
    should i, may i, clock, less, abu dhabi, sharjah, noticed, realised, realized, cop
    application, gone, everythings, getting nowhere
    أنا, إحنا, أنت, هو, هي, هذا, هذه, هاد, هاي, هذي, ده, دي, من, عن, إلى, مع, عند, حق, مال, لي
    لنا, له, إلي, عليه, عنه, فيها, به, بها, أن, إن, إني, أو, هل, ما, ماذا, شو, إيش, وش, شنو, إيه
    كيف, كيفية, شلون, إزاي, ليش, ليه, لماذا, طريقة, ممكن, يمكن, أقدر, بقدر, فيني, أستطيع, لو سمحت
    من فضلك, رجاء, أرجو, بليز, يا, لو, طيب, يلا, أخوي, الحين, هلق, هلأ, هسا, دلوقتي, الآن, اليوم
    النهارده, باجر, بكرة, غدا, بسرعة, ضروري, اللي, الذي, التي, كل, جميع, أي, شي, تم, قد, عم, راح
    رح, بعد, قبل, أعمل, عمل, أسوي, سوي, أعرف, معرفة, أعطيني, عطني, هات, خبرني, قول, أسألك, أسأل
    لمدة, إعادة, عشان, علشان, رقم, شهر, أسبوع, يوم, سنة, دبي, أروح, توقفت, كان, كنت, صارلي, يكون
    لأن, لأني, إذا, لما, حتى, لين, ثم, يعني, والله, مرة, كثير, كتير, وايد, قوي, جدا, شوي, شوية
    تقريبا, دايما, هنا, هون, هني, أمام, قدام, جدام, خلف, ورا, تحت, فوق, داخل, برا, بين, خلال, منذ
    عليها, عليك, منه, منها, معي, معايا, عندكم, لكم, أنه, إنو, كذا, كده, هيك, نفس, بعض, حاجة, شيء
    موضوع, بخصوص, بشأن, نسيت, ناسي, أتذكر, أدري, عارف, ياريت, يرجى, تكرم, حضرتك, سيادتكم, الله
    يخليك, حبيبي, باشا, معلم, أبوي, والدي, والدتي, أمي, زوجتي, مرتي, مراتي, زوجي, ولدي, ابني
    بنتي, أخي, البيت, الدوام, الشغل, اجتماع, شرطي, شرطة, الصبح, الليل, كبير, صغير, السبت, الأحد
    الجمعة, الخميس, الجاي, المقبل, قيادة, سواقة, مول, سوق, مطار, مارينا, ديرة, الكرامة, السطوة
    البرشاء, جميرا, القوز, القصيص, النهدة, مردف, الرقة, القرهود, إمكاني, رسمي, بكرا, أجي, آجي
    أزور, زيارة, شخصيا, الفريج, الحي, الحارة, تاريخ, مدرسة, مسجد, بناية, عمارة, طلب, بحط, ارفع
    عمره, عمرها, جدي, جدتي, ينفع, من الموبايل, من التلفون, من الجوال, مني, عني, مين, إنكم, صح
    تمام, زين, أوكي, خلاص, هسه, الحينه, توني, لسا, أصلا, ياخي, يعطيك, زي, مثل, متل, مرورية
    ما أعرف, ما أدري, مش عارف, مفتش, بوت, وأنا, أبوظبي, أبو ظبي, الشارقة, مختلف, اختار, بعدني
    بتاع, بتاعة, تبع, وصفة, وصف`,
};

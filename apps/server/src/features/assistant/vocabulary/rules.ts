import type { ActionName } from '@city/domain';

/**
 * The first rule that fits decides. A pattern lists what a message must hold: `a|b` is either
 * concept, `!a` forbids one, and `~2` allows at most two unknown words, which keeps loose patterns
 * from claiming other people's requests. `duration`, `amount` and `zoneCode` are values that were
 * found. Several actions mean that it is unsure, and none that the request is not ours.
 */
export const RULES: [actions: ActionName | ActionName[], ...patterns: string[]][] = [
  [
    'permit.apply',
    'foreign permit parking|resident|determination|senior want|apply !commercial !renew',
  ],
  [
    [],
    'foreign !zoneCode !fareCard !toll !parking !parked !hazard !misconduct !kiosk !serviceCentre !drivingSchool !vehicleTest !copy !eyeTest !notifications',
  ],

  [
    'report.list',
    'report|reported status ~3',
    'reported ~2',
    'reported hazard|roadPart|misconduct',
    'report my where|howMuch|when ~1',
    'report show|past|history|where !hazard !misconduct !fault !violation !new !someone ~0',
  ],
  [
    'report.new',
    'hazard ~7',
    'misconduct report|someone|vehicle|roadPart',
    'misconduct ~1',
    'roadPart fault !duration !availability !extend ~4',
    'report violation|roadPart|someone|vehicle|parked|parking ~5',
    'someone parked|violation ~5',
  ],

  [
    'locations',
    'drivingSchool|serviceCentre|kiosk !amount ~5',
    'tollGate !amount !recharge !money !balance !low ~5',
    'toll gate !recharge',
    'eyeTest where|near|office|spot|authority ~4',
    'eyeTest !end !status !renew ~2',
    'eyeTest renew requirements|howMuch|cost',
    'testCentre where|near|map',
    'authority where|near|office !parking !vehicleTest ~2',
    'office where|near|want !parking !vehicleTest !test ~0',
  ],

  [
    'documents',
    'receipt !history ~2',
    'receipt parking|toll|fareCard|permit|licence|vehicleTest',
    'copy permit|licence|registration !renew !apply ~5',
  ],
  [['test.book', 'documents'], 'registration renew !test !vehicleTest !show'],

  [
    'permit.list',
    'permit status|renew|cancel|expired|extend|remaining|current|remove|end ~4',
    'permit show !apply !new !requirements !cost ~3',
  ],
  [
    'permit.apply',
    'permit apply|new|cost|requirements|howMuch|documents ~2',
    'permit apply|new|cost|requirements|want parking|determination|senior|resident|commercial',
  ],
  [
    'permit.list',
    'permit my|booked !want !determination !senior !vehicle ~1',
    'permit my !want !vehicle ~0',
  ],
  [
    'permit.apply',
    'permit parking|determination|senior|resident|commercial ~4',
    'permit ~1',
    'parking determination|senior|resident apply|card|pass|requirements',
    'parking resident !my !where !near !duration ~1',
    'parking senior|determination !where !near !duration ~2',
  ],

  [
    'licence.renew',
    'licence renew|extend ~5',
    'licence expired|remaining|end|low|current !show ~4',
    'licence cost|howMuch|change ~1',
    'eyeTest renew',
  ],
  [
    'documents',
    'licence show|apply my',
    'licence show|my|where|when|app|want !apply !new !report ~3',
    'registration !test !vehicleTest !add !new ~2',
    'registration show|vehicle !test !vehicleTest !add !new ~5',
  ],

  [
    'test.list',
    'booked vehicleTest',
    'vehicleTest cancel|reschedule|change|status|history',
    'vehicleTest pass !book !want',
    'vehicleTest when|show my|appointment !availability !cost',
    'test booked|cancel|reschedule|change|pass|status ~2',
    'test when|show my|appointment !availability !cost !vehicle ~1',
    'test when my|appointment ~1',
    'vehicle pass ~0',
  ],
  ['locations', 'vehicleTest near !book !appointment'],
  [
    'test.book',
    'vehicleTest book|appointment|vehicle|cost|howMuch|registration',
    'vehicleTest ~2',
    'test vehicle|registration ~5',
    'vehicle book|appointment !parking !booked !cancel !when ~1',
    'test|testCentre book|appointment|cost|howMuch|want ~1',
  ],

  [
    'history',
    'payments|paid history|past ~3',
    'history|paid|payments fareCard|toll !amount !recharge !link !add',
    'history|past recharge fareCard|toll !amount !want',
    'history parking !duration !vehicle',
    'paid howMuch|show|where|copy !remaining !zone ~1',
    'payments my|show|want|copy !start !duration !zoneCode !change !cancel ~0',
    'parking session past !extend',
  ],

  [
    'accounts',
    'remove|cancel fareCard|toll',
    'cancel|remove link ~1',
    'linked account|card|fareCard|toll !link ~2',
    'points my|howMuch|show|balance|fareCard|parking ~2',
    'points ~0',
  ],
  ['account.link', 'link fareCard|toll', 'link transit card'],
  [
    'accounts',
    'fareCard|toll howMuch remaining',
    'fareCard|toll howMuch|show balance|remaining|money|low !recharge !add',
  ],
  [
    'fareCard.recharge',
    'fareCard recharge|amount|pay !parking',
    'fareCard recharge',
    'fareCard add|extend|more money|balance|currency',
    'fareCard low',
    'transit recharge ~2',
    'transit card|balance amount|low',
  ],
  [
    'toll.recharge',
    'toll|tollGate recharge|amount|pay ~6',
    'toll|tollGate add|extend|more money|balance|currency',
    'toll|tollGate low ~3',
  ],
  [
    'account.link',
    'fareCard|toll add !parking ~4',
    'fareCard|toll new app',
    'link account|card !when ~0',
  ],
  [
    'accounts',
    'fareCard|toll balance|howMuch|remaining|money|show|account !parking !cost ~4',
    'balance !recharge !add !amount ~0',
  ],

  [
    'parking.session',
    'parked where|current !zoneCode !duration !parking ~1',
    'parking|parked remaining !pay !recharge !extend !more !add !availability !spot !where ~5',
  ],
  [
    'parking.extend',
    'parking|parked extend|renew',
    'parking remaining|expired|low duration !howMuch !when !pay !zoneCode',
    'parking|parked|session more|add|recharge duration|time !zoneCode !start !new ~5',
    'extend session|duration|time ~1',
    'extend !cost !vehicle !card !balance !money !amount ~0',
    'more duration|time ~1',
    'add duration !parking !zoneCode ~0',
  ],
  [
    'parking.session',
    'parking when my',
    'end vehicle !cancel !add ~0',
    'parking end|cancel|expired|current|status !duration !zoneCode !availability !where !near !map !pay ~4',
    'session end|remaining|current|show|expired ~0',
    'remaining time|minute|hour !pay ~0',
    'howMuch minute booked|remaining ~0',
  ],
  [
    'parking.start',
    'parking|parked duration|zoneCode !availability !where',
    'parking|parked pay|start !map ~6',
    'zoneCode duration|pay|start|zone|session !availability ~2',
    'parking session|book|new !my !show ~2',
  ],
  [
    'parking.map',
    'parking where|availability|map|spot|zone|isThere|near !foreign ~5',
    'parking availability|spot|near|where ~3',
    'zone|zoneCode map|availability|near|show|where ~2',
    'spot availability ~1',
    'spot where ~0',
    'spot apply|vehicle ~0',
    'spot vehicle where|want|isThere|near !fault ~2',
    'map ~0',
  ],
  ['parking.session', 'parking my show|session|time !vehicle ~1', 'parking my !vehicle !want ~0'],
  [
    'parking.start',
    'parking|parked vehicle|cost|howMuch|want|add|payments|app|apply|currency ~3',
    'parked ~1',
  ],
  ['parking.map', 'parking show ~2'],

  [
    'vehicle.add',
    'vehicle|plate add|link ~4',
    'vehicle extend ~0',
    'vehicle|plate new app|account|settings',
    'vehicle|plate new|more !start !where !cost ~1',
  ],
  [
    'settings',
    'signOut ~2',
    'language change|app|settings|languageName ~2',
    'language ~0',
    'languageName change|app|want ~0',
    'languageName app ~2',
    'contact change|add|booked|new|settings ~2',
    'notifications change|end|cancel|settings ~1',
    'notifications ~0',
    'account remove|end|cancel ~1',
    'settings ~0',
    'settings change|app|show ~1',
  ],
  [
    'documents',
    'documents !requirements ~0',
    'documents my ~1',
    'documents my|vehicle show|copy|where ~2',
  ],
  ['history', 'history !vehicle ~0', 'payments ~0'],
  ['report.new', 'report ~0', 'report fault|new|apply ~1'],
  ['test.list', 'booked ~0', 'appointment cancel|reschedule|when|change ~0'],
  ['accounts', 'account show ~0', 'card|transit balance !recharge ~0'],
];

/** A subject with nothing said about it. It may finish the last message; else these apply. */
export const FRAGMENT_RULES: typeof RULES = [
  [['fareCard.recharge', 'accounts', 'account.link'], 'fareCard'],
  [['toll.recharge', 'accounts', 'account.link'], 'toll ~3'],
  [['fareCard.recharge', 'toll.recharge'], 'recharge ~1', 'add balance|money ~0'],
  [['parking.start', 'parking.map', 'parking.session'], 'parking|zoneCode !foreign ~2'],
  [['licence.renew', 'documents'], 'licence ~2'],
  [['licence.renew', 'permit.list'], 'renew ~0'],
  [['test.book', 'test.list'], 'test|appointment|book ~0'],
  [['vehicle.add', 'test.book', 'documents'], 'vehicle|plate ~0'],
  [['report.new', 'report.list'], 'report|violation ~2'],
];

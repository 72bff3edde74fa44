import type { ServiceKey } from '@city/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgePlus from 'lucide-react-native/icons/badge-plus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import IdCard from 'lucide-react-native/icons/id-card';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Glyph } from '../../ui/index.ts';

export const ENTRANCES: Record<ServiceKey, { icon: Glyph; link: string }> = {
  payForParking: { icon: CircleParking, link: '/parking/start' },
  parkingMap: { icon: MapIcon, link: '/parking' },
  parkingSessions: { icon: Timer, link: '/parking/sessions' },
  permits: { icon: BadgeCheck, link: '/permits' },
  applyForPermit: { icon: BadgePlus, link: '/permits/apply' },
  fareCardRecharge: { icon: CreditCard, link: '/accounts/fare-card/recharge' },
  tollRecharge: { icon: Route, link: '/accounts/toll/recharge' },
  accounts: { icon: Wallet, link: '/accounts' },
  rewards: { icon: Gift, link: '/rewards' },
  renewLicence: { icon: IdCard, link: '/licence' },
  bookVehicleTest: { icon: CalendarPlus, link: '/vehicle-tests/book' },
  vehicleTests: { icon: QrCode, link: '/vehicle-tests' },
  locations: { icon: MapPin, link: '/locations' },
  reportViolation: { icon: Siren, link: '/reports/new?type=violation' },
  reportIssue: { icon: TrafficCone, link: '/reports/new?type=issue' },
  reports: { icon: ClipboardList, link: '/reports' },
  documents: { icon: FileText, link: '/documents' },
  history: { icon: ListIcon, link: '/history' },
  vehicles: { icon: CarFront, link: '/vehicles' },
};

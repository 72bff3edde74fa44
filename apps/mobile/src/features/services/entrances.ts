import type { ServiceKey } from '@city/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import MapIcon from 'lucide-react-native/icons/map';
import Timer from 'lucide-react-native/icons/timer';
import type { Glyph } from '../../ui/index.ts';

export const ENTRANCES: Record<ServiceKey, { icon: Glyph; link: string }> = {
  payForParking: { icon: CircleParking, link: '/parking/start' },
  parkingMap: { icon: MapIcon, link: '/parking' },
  parkingSessions: { icon: Timer, link: '/parking/sessions' },
  vehicles: { icon: CarFront, link: '/vehicles' },
};

import { defineService, oneOf } from '../define-service.ts';
import { LOCATION_CATEGORIES } from './rules.ts';

export const locations = defineService({
  screens: {
    '/locations': ['category'],
  },
  entrances: {
    locations: {
      group: 'driving',
      concepts: [
        'serviceCentre',
        'office',
        'tollGate',
        'kiosk',
        'eyeTest',
        'drivingSchool',
        'testCentre',
        'near',
        'map',
      ],
      onlyShows: true,
      name: { en: 'Locations', ar: 'المواقع' },
      summary: {
        en: 'Centres, kiosks, toll gates and schools',
        ar: 'المراكز والأكشاك والبوابات والمعاهد',
      },
    },
  },
  actions: {
    locations: {
      category: oneOf(LOCATION_CATEGORIES),
    },
  },
  auditActions: {
    locationImported: { en: 'Imported a location', ar: 'استيراد موقع' },
    locationRemoved: { en: 'Removed a location', ar: 'حذف موقع' },
  },
});

import { defineService } from '../define-service.ts';

export const rewards = defineService({
  screens: {
    '/rewards': [],
  },
  entrances: {
    rewards: {
      group: 'accounts',
      onlyShows: true,
      name: { en: 'My points', ar: 'نقاطي' },
      summary: { en: 'The rewards that parking has earned', ar: 'مكافآتك عن دفع رسوم المواقف' },
    },
  },
});

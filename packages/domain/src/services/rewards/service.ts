import { defineService } from '../define-service.ts';

export const rewards = defineService({
  screens: {
    '/rewards': [],
  },
  entrances: {
    rewards: {
      group: 'accounts',
      concepts: ['points', 'earn'],
      onlyShows: true,
      name: { en: 'My points', ar: 'نقاطي' },
      summary: {
        en: 'Turn what parking has earned into nol credit',
        ar: 'حوّل نقاط المواقف إلى رصيد نول',
      },
    },
  },
  fees: {
    pointValueFils: {
      unit: 'fils',
      initial: null,
      min: 1,
      name: { en: 'nol credit for one point', ar: 'رصيد نول مقابل النقطة الواحدة' },
    },
    leastRewardFils: {
      unit: 'fils',
      initial: 500,
      min: 1,
      name: { en: 'Least reward', ar: 'الحد الأدنى للمكافأة' },
    },
  },
  actions: { rewards: {} },
});

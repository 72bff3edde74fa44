import { defineService } from '../define-service.ts';

export const vehicles = defineService({
  screens: {
    '/vehicles': [],
    '/vehicles/add': [],
    '/vehicles/:id': [],
  },
  entrances: {
    vehicles: {
      group: 'driving',
      concepts: ['vehicle', 'plate', 'add', 'remove'],
      name: { en: 'My vehicles', ar: 'مركباتي' },
      summary: { en: 'Add, name or remove a plate', ar: 'إضافة لوحة أو تسميتها أو إزالتها' },
    },
  },
  actions: { 'vehicle.add': {} },
  documentKinds: ['registration'],
});

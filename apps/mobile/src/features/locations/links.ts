import type { LocationCategory } from '@city/domain';

export const locationsLink = (category: LocationCategory) => `/locations?category=${category}`;

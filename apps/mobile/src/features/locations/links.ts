import { linkTo, type LocationCategory } from '@city/domain';

export const locationsLink = (category: LocationCategory) => linkTo('/locations', { category });

import { linkTo } from '@city/domain';

export const BOOK_LINK = linkTo('/vehicle-tests/book');
export const bookVehicleLink = (vehicleId: string) =>
  linkTo('/vehicle-tests/book', { vehicle: vehicleId });
export const passLink = (id: string) => linkTo('/vehicle-tests/:id', { id });

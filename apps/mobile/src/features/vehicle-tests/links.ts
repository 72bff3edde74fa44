export const BOOK_LINK = '/vehicle-tests/book';
export const bookVehicleLink = (vehicleId: string) => `${BOOK_LINK}?vehicle=${vehicleId}`;
export const passLink = (id: string) => `/vehicle-tests/${id}`;

export const LICENCE_LINK = '/licence';
export const renewalLink = (id: string) => `${LICENCE_LINK}/renewals/${id}`;

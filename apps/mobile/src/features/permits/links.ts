export const APPLY_LINK = '/permits/apply';
export const draftLink = (id: string) => `${APPLY_LINK}?draft=${id}`;
export const permitLink = (id: string) => `/permits/${id}`;

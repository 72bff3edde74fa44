import { linkTo } from '@city/domain';

export const APPLY_LINK = linkTo('/permits/apply');
export const draftLink = (id: string) => linkTo('/permits/apply', { draft: id });
export const permitLink = (id: string) => linkTo('/permits/:id', { id });
export const vehiclesLink = (id: string) => linkTo('/permits/vehicles/:id', { id });

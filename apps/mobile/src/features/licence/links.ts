import { linkTo } from '@city/domain';

export const LICENCE_LINK = linkTo('/licence');
export const renewalLink = (id: string) => linkTo('/licence/renewals/:id', { id });

import { linkTo } from '@city/domain';

export const REPORTS_LINK = linkTo('/reports');
export const editLink = (id: string) => linkTo('/reports/new', { edit: id });
export const reportLink = (id: string) => linkTo('/reports/:id', { id });

export const REPORTS_LINK = '/reports';
export const NEW_REPORT_LINK = '/reports/new';
export const editLink = (id: string) => `${NEW_REPORT_LINK}?edit=${id}`;
export const reportLink = (id: string) => `/reports/${id}`;

export const REPORTS_LINK = '/reports';
export const editLink = (id: string) => `/reports/new?edit=${id}`;
export const reportLink = (id: string) => `/reports/${id}`;

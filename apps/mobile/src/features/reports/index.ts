export { NewReportScreen } from './new-report-screen.tsx';
export { outboxSlice } from './outbox.ts';
export { ReportScreen } from './report-screen.tsx';
export { ReportsScreen } from './reports-screen.tsx';
export { SignOutWarning, UnsentAlert } from './unsent-alerts.tsx';
export { useReportSender } from './use-report-sender.ts';

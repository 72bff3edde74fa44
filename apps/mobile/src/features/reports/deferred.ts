export { NewReportScreen } from './new-report-screen.tsx';
export { ReportScreen } from './report-screen.tsx';
export { ReportsScreen } from './reports-screen.tsx';
export { useReportSender } from './use-report-sender.ts';

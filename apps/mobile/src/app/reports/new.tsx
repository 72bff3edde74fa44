export { NewReportScreen as default } from '../../features/reports/new-report-screen.tsx';

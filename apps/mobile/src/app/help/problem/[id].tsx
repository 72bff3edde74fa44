export { ProblemScreen as default } from '../../../features/help/problem-screen.tsx';

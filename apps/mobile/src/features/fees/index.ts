export { useFeesQuery } from './queries.ts';

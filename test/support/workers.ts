import { availableParallelism } from 'node:os';

/** One for each core, but few enough to stay within PostgreSQL's default of 100 connections. */
export const WORKERS = Math.min(availableParallelism(), 6);

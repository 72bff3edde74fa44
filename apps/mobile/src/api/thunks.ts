import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import type { Device } from '../device/index.ts';
import type { Storage } from '../storage/index.ts';
import type { Client } from './client.ts';
import type { Connection } from './connection.ts';
import type { KnownValueParts } from './known-values.ts';

export interface Services {
  client: Client;
  connection: Connection;
  device: Device;
  parts: KnownValueParts;
  storage: Storage;
}

/** `State` is the part of the store that the thunk reads. */
export type Thunk<Result = void, State = unknown> = ThunkAction<
  Promise<Result>,
  State,
  Services,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<never, Services, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

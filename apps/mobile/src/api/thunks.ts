import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import type { Device } from '../device/index.ts';
import type { Storage } from '../storage/index.ts';
import type { Client } from './client.ts';
import type { Connection } from './connection.ts';

export interface Services {
  client: Client;
  connection: Connection;
  device: Device;
  storage: Storage;
}

/** `State` is the part of the store that the thunk reads. */
export type Thunk<Result = void, State = unknown> = ThunkAction<
  Promise<Result>,
  State,
  Services,
  UnknownAction
>;

export const useAppDispatch =
  useDispatch.withTypes<ThunkDispatch<never, Services, UnknownAction>>();

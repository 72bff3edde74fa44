import { SECOND_MS } from '@city/domain';
import axios from 'axios';
import { addNetworkStateListener } from 'expo-network';

export interface Network {
  /** Whether anything answers there, with whatever status. */
  reaches(url: string): Promise<boolean>;
  /** The system joined or left a network, which says nothing of what that network carries. */
  onChange(listener: () => void): { remove(): void };
}

export const network: Network = {
  reaches: (url) =>
    axios.get(url, { timeout: 10 * SECOND_MS, validateStatus: () => true }).then(
      () => true,
      () => false,
    ),
  onChange: addNetworkStateListener,
};

import type { Profile } from '@city/contract';
import { createContext, use } from 'react';

export const ProfileContext = createContext<Profile | undefined>(undefined);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('Only a screen behind the ProfileGate has a profile');
  return profile;
}

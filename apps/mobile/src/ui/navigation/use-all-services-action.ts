import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import type { Action } from '../controls/buttons.tsx';

/** The way on from a screen that has nothing to show. */
export const useAllServicesAction = (): Action => ({
  label: useTexts(commonTexts).allServices,
  onPress: () => router.dismissTo(linkTo('/services')),
});

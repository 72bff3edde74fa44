import { defineTexts } from '@city/domain';
import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';
import Download from 'lucide-react-native/icons/download';
import { useState, type PropsWithChildren } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { asFailure, useFailureText, type Failure } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, EmptyState, Screen } from '../../ui/index.ts';

const texts = defineTexts({
  en: {
    title: 'Update the app',
    update: 'Get the update',
    later: 'See what is saved on this device',
  },
  ar: { title: 'حدّث التطبيق', update: 'الحصول على التحديث', later: 'عرض المحفوظ على هذا الجهاز' },
});

export const updateSlice = createSlice({
  name: 'update',
  initialState: null as Extract<Failure, { code: 'updateRequired' }> | null,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(isRejectedWithValue, (demand, { payload }) => {
      const failure = asFailure(payload);
      return failure.code === 'updateRequired' ? failure : demand;
    }),
  selectors: { demand: (demand) => demand },
});

/** It can be passed, since a saved licence or a running countdown needs no server. */
export function UpdateGate({ children }: PropsWithChildren) {
  const t = useTexts(texts);
  const explain = useFailureText();
  const demand = useSelector(updateSlice.selectors.demand);
  const [isPutOff, setIsPutOff] = useState(false);
  if (!demand || isPutOff) return children;

  const { updateUrl } = demand.params;
  const footer = (
    <>
      <Button kind="secondary" label={t.later} onPress={() => setIsPutOff(true)} />
      {updateUrl ? <Button label={t.update} onPress={() => Linking.openURL(updateUrl)} /> : null}
    </>
  );
  return (
    <Screen kind="gate" footer={footer}>
      <EmptyState icon={Download} title={t.title} hint={explain(demand)} />
    </Screen>
  );
}

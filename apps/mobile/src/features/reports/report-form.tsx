import {
  CATEGORIES_OF_REPORT,
  descriptionLength,
  MAX_DESCRIPTION_LENGTH,
  REPORT_CATEGORY_NAMES,
  SECOND_MS,
  type ReportCategory,
} from '@city/domain';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type PropsWithChildren } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useAppDispatch, useIsOffline, useNow } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import {
  AfterPaint,
  Button,
  Chips,
  Column,
  Notice,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../ui/index.ts';
import { PlateFields } from '../vehicles/form-parts.ts';
import { formTexts } from './form-texts.ts';
import { reportLink } from './links.ts';
import { queueReport } from './outbox.ts';
import { PhotosField } from './photos-field.tsx';
import { PlaceField } from './place-field.tsx';
import { TimeSeenRow } from './time-seen-row.tsx';
import { madeAtOf, recordOf, type Answers, type UnsentReport } from './unsent-report.ts';
import { useReportForm } from './use-report-form.ts';

/** The children are shown above the fields. */
export function ReportForm({ report, children }: PropsWithChildren<{ report: UnsentReport }>) {
  const t = useTexts(formTexts);
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const form = useReportForm(report);
  const { control, handleSubmit } = form;
  const { errors, isSubmitting } = form.formState;
  const { value: category, onChange } = useController({ control, name: 'category' }).field;
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const problem = (errors.category ?? errors.point ?? errors.seenAt ?? errors.root)?.message;

  const submit = (answers: Answers) =>
    dispatch(queueReport({ ...report, answers })).then(
      () => router.dismissTo(reportLink(report.id)),
      () => form.setError('root', { message: t.notStored }),
    );

  const footer = (
    <>
      {problem ? <Notice tone="bad" text={problem} /> : null}
      <Button
        label={isOffline ? t.submitLater : t.submit}
        isBusy={isSubmitting || isAddingPhotos}
        onPress={handleSubmit(submit)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={t.titles[report.type]} footer={footer}>
        {children}
        <Notice tone="primary" icon={Phone} text={t.emergency} />
        <Section title={t.category}>
          <Chips<ReportCategory>
            label={t.category}
            options={CATEGORIES_OF_REPORT[report.type]}
            nameOf={(option) => REPORT_CATEGORY_NAMES[option][locale]}
            value={category}
            onChange={onChange}
          />
        </Section>
        <AfterPaint>
          <Section title={t.place}>
            <PlaceField />
          </Section>
          {report.type === 'violation' && <SightingFields report={report} />}
          <Section title={t.photos}>
            <PhotosField
              folder={recordOf(report).key}
              isBusy={isAddingPhotos}
              onBusy={setIsAddingPhotos}
            />
          </Section>
          <Column gap={4} style={{ marginTop: 8 }}>
            <TextField
              control={control}
              name="description"
              label={t.description}
              multiline
              style={{ minHeight: 112, paddingVertical: 12, verticalAlign: 'top' }}
            />
            <Counter />
          </Column>
        </AfterPaint>
      </Screen>
    </FormProvider>
  );
}

function SightingFields({ report }: { report: UnsentReport }) {
  const t = useTexts(formTexts);
  const { value, onChange } = useController<Answers, 'hasPlate'>({ name: 'hasPlate' }).field;
  const now = useNow(SECOND_MS);
  return (
    <RowGroup>
      <TimeSeenRow latest={madeAtOf(report, now)} />
      <Column style={value && { paddingBottom: 12 }}>
        <SwitchRow title={t.hasPlate} isOn={value} onChange={onChange} />
        {value && <PlateFields />}
      </Column>
    </RowGroup>
  );
}

function Counter() {
  const t = useTexts(formTexts);
  const length = descriptionLength(useWatch<Answers, 'description'>({ name: 'description' }));
  return (
    <Text
      variant="caption"
      color={length > MAX_DESCRIPTION_LENGTH ? 'bad' : 'muted'}
      style={{ alignSelf: 'flex-end' }}
    >
      {t.counter(length)}
    </Text>
  );
}

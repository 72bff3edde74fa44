import {
  DAY_MS,
  fitsDescription,
  lacksDescription,
  MAX_DESCRIPTION_LENGTH,
  MAX_VIOLATION_AGE_DAYS,
  msBetween,
} from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { mixed, object, string } from 'yup';
import { serverNow, useAppDispatch, useFailureText } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { textRule } from '../../ui/forms/index.ts';
import { usePlateRules } from '../vehicles/form-parts.ts';
import { formTexts } from './form-texts.ts';
import { amendReport, keepReport, useOutbox } from './outbox.ts';
import { hasSubstance, madeAtOf, type Answers, type UnsentReport } from './unsent-report.ts';

function useResolver(report: UnsentReport): Resolver<Answers> {
  const t = useTexts(formTexts);
  const explain = useFailureText();
  const plateRules = usePlateRules();
  const required = explain({ code: 'descriptionRequired' });
  const tooLong = explain({
    code: 'descriptionTooLong',
    params: { maxLength: MAX_DESCRIPTION_LENGTH },
  });

  const tooOld = explain({ code: 'seenTooLongAgo', params: { maxDays: MAX_VIOLATION_AGE_DAYS } });
  const isRecent = (seenAt: string) =>
    report.type !== 'violation' ||
    msBetween(seenAt, madeAtOf(report, serverNow())) <= MAX_VIOLATION_AGE_DAYS * DAY_MS;

  return (answers, ...rest) => {
    const schema = object({
      category: string().required(t.missing.category),
      point: mixed().required(t.missing.point),
      seenAt: textRule(`${tooOld} ${t.moveTime}`, isRecent),
      description: textRule(required, (typed) => !lacksDescription(answers.category, typed)).test(
        'length',
        tooLong,
        fitsDescription,
      ),
    }).shape(answers.hasPlate ? plateRules : {});
    return (yupResolver(schema) as unknown as Resolver<Answers>)(answers, ...rest);
  };
}

/** Each change is stored, so neither leaving the screen nor a killed app loses the form. */
export function useReportForm(report: UnsentReport) {
  const dispatch = useAppDispatch();
  const isKept = report.id in useOutbox().reports;
  const form = useForm<Answers>({ resolver: useResolver(report), defaultValues: report.answers });

  const keep = useEffectEvent((answers: Answers) => {
    if (isKept) void dispatch(amendReport(report.id, { answers }));
    else if (answers.category || hasSubstance(answers))
      void dispatch(keepReport({ ...report, answers }));
  });
  const text = JSON.stringify(useWatch({ control: form.control }));
  useEffect(() => keep(JSON.parse(text) as Answers), [text]);

  return form;
}

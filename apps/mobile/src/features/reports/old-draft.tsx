import { ownDirection, REPORT_CATEGORY_NAMES } from '@city/domain';
// oxlint-disable-next-line no-restricted-imports -- It is read at a tap.
import { serverNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Button, Card, Screen, Text } from '../../ui/index.ts';
import { Photos } from '../files/index.ts';
import { formTexts } from './form-texts.ts';
import { PlacePreview } from './pin-map.tsx';
import { recordOf, type Draft } from './unsent-report.ts';

interface Props {
  draft: Draft;
  onGoOn: (draft: Draft) => void;
  onStartAgain: () => unknown;
}

/** Only the reporter knows whether a draft from earlier is about what they have come to report. */
export function OldDraft({ draft, onGoOn, onStartAgain }: Props) {
  const t = useTexts(formTexts);
  const locale = useLocale();
  const { dateTime } = useFormat();
  const { category, description, seenAt, point, photoIds } = draft.answers;

  const goOnFromHere = () => {
    const now = serverNow().toISOString();
    onGoOn({ ...draft, answers: { ...draft.answers, point: undefined, seenAt: now } });
  };
  const footer = (
    <>
      <Button kind="secondary" label={t.sameEvent} onPress={() => onGoOn(draft)} />
      <Button kind="secondary" label={t.hereAndNow} onPress={goOnFromHere} />
    </>
  );

  return (
    <Screen title={t.titles[draft.type]} footer={footer}>
      <Card style={{ gap: 4 }}>
        <Text variant="heading">{t.unfinished}</Text>
        <Text color="muted">
          {[dateTime(seenAt), category && REPORT_CATEGORY_NAMES[category][locale]]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {description ? <Text>{ownDirection(description)}</Text> : null}
      </Card>
      {point && <PlacePreview point={point} />}
      <Photos ids={photoIds} folder={recordOf(draft).key} />
      <Button kind="quietDanger" label={t.startAgain} onPress={onStartAgain} />
    </Screen>
  );
}

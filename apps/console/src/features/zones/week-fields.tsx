import { useTexts } from '@city/client';
import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES, type WeeklySchedule } from '@city/domain';
import { Checkbox } from '@mantine/core';
import { commonTexts, wholeNumberField } from '../../ui/index.ts';
import { HoursEditor } from './hours-editor.tsx';
import { isComplete, rowsToSchedule, scheduleToRows, USUAL_HOURS } from './hours-rows.ts';
import { texts } from './texts.ts';

export const toWeek = (schedule: WeeklySchedule | null) => ({
  isAlwaysPaid: !schedule,
  rows: schedule ? scheduleToRows(schedule) : [USUAL_HOURS],
});

/** A schedule as it is typed. */
type Week = ReturnType<typeof toWeek>;

export const isWeek = ({ isAlwaysPaid, rows }: Week) => isAlwaysPaid || rows.every(isComplete);
export const toSchedule = ({ isAlwaysPaid, rows }: Week) =>
  isAlwaysPaid ? null : rowsToSchedule(rows);

export function useLongestStayRule() {
  const { between } = useTexts(commonTexts);
  return (typed: string) => {
    const minutes = wholeNumberField.read(typed);
    return minutes >= PARKING_STEP_MINUTES && minutes <= LONGEST_STAY_MINUTES
      ? null
      : between(String(PARKING_STEP_MINUTES), String(LONGEST_STAY_MINUTES));
  };
}

export function WeekFields({ week, onChange }: { week: Week; onChange: (week: Week) => void }) {
  const t = useTexts(texts);
  return (
    <>
      <Checkbox
        label={t.always}
        checked={week.isAlwaysPaid}
        onChange={({ target }) => onChange({ ...week, isAlwaysPaid: target.checked })}
      />
      {!week.isAlwaysPaid && (
        <HoursEditor
          kind="week"
          rows={week.rows}
          onChange={(rows) => onChange({ ...week, rows })}
        />
      )}
    </>
  );
}

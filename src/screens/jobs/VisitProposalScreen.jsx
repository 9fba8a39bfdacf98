import { z } from 'zod';

import { useProposeVisit } from '../../api/jobs';
import { DateField, FieldRow, FormScreen, Intro, TimeField, useZodForm } from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { addToDate, getToday, toInstant } from '../../utils/dates';
import { dateSchema, timeSchema } from '../../utils/schemas';

// The server counts its limit of 90 days from this instant, so the 90th day is only partly allowed.
const MAX_LEAD_TIME = { days: 89 };

const schema = z
  .object({ date: dateSchema, startTime: timeSchema, endTime: timeSchema })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ['endTime'],
    message: 'The visit must end after it starts.',
  })
  .transform(({ date, startTime, endTime }) => ({
    starts_at: toInstant(date, startTime),
    ends_at: toInstant(date, endTime),
  }));

export function VisitProposalScreen({ route, navigation }) {
  const { jobId } = route.params;
  const id = useStableId();
  const proposeVisit = useProposeVisit(jobId);
  const today = getToday();
  const form = useZodForm(schema, {
    date: addToDate(today, { days: 1 }),
    startTime: '09:00',
    endTime: '12:00',
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Propose this time"
      successMessage="Your proposal was sent."
      onSubmit={values => proposeVisit.mutateAsync({ id, ...values })}
      onSuccess={() => navigation.popTo('JobDetail', { jobId })}
      fieldNames={{ starts_at: 'startTime', ends_at: 'endTime' }}
    >
      <Intro
        title="When suits you?"
        message="The other side accepts or proposes another time. You both get a reminder the day before."
      />
      <DateField
        name="date"
        label="Day"
        hint="Times are Nigerian time."
        minimumDate={today}
        maximumDate={addToDate(today, MAX_LEAD_TIME)}
      />
      <FieldRow>
        <TimeField name="startTime" label="From" />
        <TimeField name="endTime" label="Until" />
      </FieldRow>
    </FormScreen>
  );
}

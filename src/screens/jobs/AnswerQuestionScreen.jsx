import { z } from 'zod';

import { useAnswerQuestion, useJob } from '../../api/jobs';
import { AppText, FormScreen, Notice, PhotoField, TextField, useZodForm } from '../../components';
import { createPhotoIdsSchema, createTextSchema } from '../../utils/schemas';

const schema = z.object({
  answer: createTextSchema('Type your answer.', 1000),
  photo_id: createPhotoIdsSchema({ minCount: 0 }).transform(([photoId]) => photoId),
});

export function AnswerQuestionScreen({ route, navigation }) {
  const { jobId, questionId } = route.params;
  const question = useJob(jobId).data?.questions.find(({ id }) => id === questionId);
  const answerQuestion = useAnswerQuestion(questionId);
  const form = useZodForm(schema, { answer: '', photo_id: [] });
  return (
    <FormScreen
      form={form}
      autosaveKey={`answer:${questionId}`}
      draftListing={{ label: 'Answer to a question', subject: question?.text }}
      submitLabel="Send answer"
      successMessage="Your answer was sent."
      onSubmit={answerQuestion.mutateAsync}
      onSuccess={() => navigation.popTo('JobDetail', { jobId })}
    >
      {question && <AppText variant="heading">{question.text}</AppText>}
      <Notice
        icon="eye-outline"
        message="Every artisan who can quote on this job will see your answer. Leave out your address and phone number."
      />
      <TextField name="answer" label="Your answer" multiline />
      <PhotoField name="photo_id" label="Photo (optional)" />
    </FormScreen>
  );
}

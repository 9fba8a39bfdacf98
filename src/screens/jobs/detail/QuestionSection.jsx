import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { useAskQuestion } from '../../../api/jobs';
import { useCurrentUser } from '../../../auth/SessionContext';
import {
  AppText,
  Button,
  Card,
  Column,
  FormSheet,
  PhotoStrip,
  Section,
  StatusPill,
  TextField,
  useZodForm,
} from '../../../components';
import { useStableId } from '../../../hooks/useStableId';
import { formatRelativeTime } from '../../../utils/dates';
import { createTextSchema } from '../../../utils/schemas';
import { joinParts } from '../../../utils/text';
import { isAllowed } from './jobFacts';

const questionSchema = z.object({ text: createTextSchema('Type your question.', 500) });

export function QuestionSection({ job }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canAsk = isAllowed(job, 'ask_question');
  if (job.questions.length === 0 && !canAsk) {
    return null;
  }
  return (
    <Section title="Questions">
      {job.questions.map(question => (
        <QuestionCard key={question.id} question={question} job={job} />
      ))}
      {canAsk && (
        <Button
          label="Ask a question"
          icon="comment-question-outline"
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <QuestionSheet jobId={job.id} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}

function QuestionCard({ question, job }) {
  const user = useCurrentUser();
  const { asker = { name: 'Another artisan' } } = question;
  return (
    <Card gap="sm">
      <Column gap="none">
        <AppText variant="bodyStrong">{question.text}</AppText>
        <AppText variant="caption">
          {joinParts(
            asker.id === user.id ? 'You' : asker.name,
            formatRelativeTime(question.created_at),
          )}
        </AppText>
      </Column>
      <Answer question={question} job={job} />
    </Card>
  );
}

function Answer({ question, job }) {
  const navigation = useNavigation();
  if (question.answered_at) {
    return (
      <>
        <AppText>{question.answer}</AppText>
        {question.answer_photo && <PhotoStrip photos={[question.answer_photo]} />}
      </>
    );
  }
  if (!isAllowed(job, 'answer_question')) {
    return <StatusPill label="No answer yet" />;
  }
  const openForm = () =>
    navigation.navigate('AnswerQuestion', { jobId: job.id, questionId: question.id });
  return <Button label="Answer" variant="tinted" isCompact onPress={openForm} />;
}

function QuestionSheet({ jobId, onClose }) {
  const id = useStableId();
  const askQuestion = useAskQuestion(jobId);
  const form = useZodForm(questionSchema, { text: '' });
  return (
    <FormSheet
      title="Ask the client"
      form={form}
      submitLabel="Send question"
      onSubmit={values => askQuestion.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <TextField
        name="text"
        label="Your question"
        hint="Once it is answered, other artisans see it too, without your name."
        multiline
      />
    </FormSheet>
  );
}

import { z } from 'zod';

import { useCreateReview } from '../../api/reviews';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  FormScreen,
  TextField,
  useZodForm,
} from '../../components';
import { createOptionalTextSchema } from '../../utils/schemas';
import { StarsField } from './StarsField';

const schema = z.object({
  stars: z.number().min(1, 'Tap a star to rate.'),
  text: createOptionalTextSchema(1000),
});

export function RateScreen({ route, navigation }) {
  const { refType, refId, subjectName } = route.params;
  const createReview = useCreateReview(refType, refId);
  const form = useZodForm(schema, { stars: 0, text: '' });

  return (
    <FormScreen
      form={form}
      headerRight={<Button label="Later" variant="text" isCompact onPress={navigation.goBack} />}
      submitLabel="Send rating"
      onSubmit={createReview.mutateAsync}
      successMessage="Thank you for your rating."
      onSuccess={() => navigation.goBack()}
    >
      <Card>
        <Column gap="sm" align="center">
          <Avatar name={subjectName} size={64} />
          <AppText role="heading" variant="heading" align="center">
            {`How did it go with ${subjectName}?`}
          </AppText>
        </Column>
        <StarsField name="stars" />
      </Card>
      <TextField
        name="text"
        label="Review (optional)"
        placeholder="What went well? What could be better?"
        hint="Shown with your name. You cannot edit it later."
        multiline
      />
    </FormScreen>
  );
}

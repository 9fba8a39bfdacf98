import { z } from 'zod';

import { useSignUp } from '../../api/auth';
import {
  ChoiceListField,
  EmailField,
  FormScreen,
  PasswordField,
  useZodForm,
} from '../../components';
import { ROLE_OPTIONS } from '../../utils/roles';
import { emailSchema, newPasswordSchema } from '../../utils/schemas';

const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  roles: z.array(z.string()).min(1, 'Choose at least one.'),
});

export function SignUpScreen({ navigation }) {
  const form = useZodForm(signUpSchema, { email: '', password: '', roles: [] });
  const signUp = useSignUp();
  return (
    <FormScreen
      form={form}
      submitLabel="Continue"
      retryLabel="Resend code"
      isGuarded={false}
      onSubmit={signUp.mutateAsync}
      onSuccess={(signup, { email }) =>
        navigation.navigate('VerifyEmail', { signupId: signup.signup_id, email })
      }
    >
      <EmailField name="email" label="Email" nextName="password" />
      <PasswordField name="password" label="Password" placeholder="At least 8 characters" isNew />
      <ChoiceListField
        name="roles"
        label="I am a… (choose all that apply)"
        options={ROLE_OPTIONS}
        isMultiple
      />
    </FormScreen>
  );
}

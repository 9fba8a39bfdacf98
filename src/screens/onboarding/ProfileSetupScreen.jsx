import { useState } from 'react';

import { useCurrentUser, useSession } from '../../auth/SessionContext';
import { Button, Intro } from '../../components';
import { isProfessionalRole } from '../../utils/roles';
import { ProfileForm } from './ProfileForm';
import { ServiceAreaForm } from './ServiceAreaForm';

/** Asks a new user for their name and phone, then for a profile for each professional role. */
export function ProfileSetupScreen({ onFinish }) {
  const { signOut } = useSession();
  const kinds = useCurrentUser().roles.filter(isProfessionalRole);
  const [stepIndex, setStepIndex] = useState(0);
  const stepCount = kinds.length + 1;

  function completeStep() {
    if (stepIndex + 1 < stepCount) {
      setStepIndex(stepIndex + 1);
    } else {
      onFinish();
    }
  }

  const stepProps = {
    subtitle: stepCount > 1 ? `Step ${stepIndex + 1} of ${stepCount}` : undefined,
    isGuarded: false,
    onSuccess: completeStep,
  };
  if (stepIndex === 0) {
    return (
      <ProfileForm
        title="Set up your profile"
        submitLabel="Continue"
        headerRight={<Button label="Sign out" variant="text" isCompact onPress={signOut} />}
        {...stepProps}
      >
        <Intro title="Welcome to Ulofix" message="Your account is ready. Tell us who you are." />
      </ProfileForm>
    );
  }
  const kind = kinds[stepIndex - 1];
  return (
    <ServiceAreaForm
      key={kind}
      kind={kind}
      headerRight={<Button label="Later" variant="text" isCompact onPress={completeStep} />}
      {...stepProps}
    />
  );
}

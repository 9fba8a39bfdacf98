import { z } from 'zod';

import { useSaveProfessionalProfile } from '../../api/account';
import { useCurrentUser } from '../../auth/SessionContext';
import { FormScreen, useZodForm } from '../../components';
import { documentIdsSchema, IdDocumentsField } from './IdDocumentsField';
import { VerificationStatusCard } from './VerificationStatusCard';

const resubmissionSchema = z.object({ document_ids: documentIdsSchema });

/** Shows why `profile` was rejected and sends new ID documents with its other details unchanged. */
export function ResubmissionForm({ profile, children }) {
  const { kind, trades, business_name, lat, lng, radius_km } = profile;
  const form = useZodForm(resubmissionSchema, { document_ids: [] });
  const saveProfile = useSaveProfessionalProfile(useCurrentUser(), kind);
  return (
    <FormScreen
      form={form}
      submitLabel="Send for verification"
      onSubmit={values =>
        saveProfile.mutateAsync({ trades, business_name, lat, lng, radius_km, ...values })
      }
    >
      <VerificationStatusCard kind={kind} />
      <IdDocumentsField />
      {children}
    </FormScreen>
  );
}

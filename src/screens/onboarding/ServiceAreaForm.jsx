import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSaveProfessionalProfile } from '../../api/account';
import { useCurrentUser } from '../../auth/SessionContext';
import {
  ChipsField,
  EMPTY_LOCATION,
  FormScreen,
  IntegerField,
  LocationField,
  TextField,
  toLocationValue,
  useZodForm,
} from '../../components';
import { findProfessionalProfile } from '../../utils/roles';
import { createIntegerSchema, createLocationSchema, createTextSchema } from '../../utils/schemas';
import { TRADE_OPTIONS } from '../../utils/trades';
import { documentIdsSchema, IdDocumentsField } from './IdDocumentsField';
import { NAME_CHANGE_HINT, PROFESSIONAL_COPY } from './professionalCopy';

const DEFAULT_RADIUS_KM = 10;

const radiusSchema = createIntegerSchema({ min: 1, max: 50 });
const areaSchema = z.object({
  location: createLocationSchema({ isAddressRequired: false }),
  radius_km: radiusSchema,
});
const SCHEMAS = {
  artisan: areaSchema.extend({ trades: z.array(z.string()).min(1, 'Choose at least one trade.') }),
  supplier: areaSchema.extend({
    business_name: createTextSchema('Enter your business name.', 120),
  }),
};

/** Creates or changes a professional profile. Only a new profile asks for ID documents. */
export function ServiceAreaForm({ kind, ...screenProps }) {
  const user = useCurrentUser();
  const profile = findProfessionalProfile(user, kind);
  const schema = profile
    ? SCHEMAS[kind]
    : SCHEMAS[kind].extend({ document_ids: documentIdsSchema });
  const form = useZodForm(schema, buildDefaultValues(profile));
  const radiusText = useWatch({ control: form.control, name: 'radius_km' });
  const saveProfile = useSaveProfessionalProfile(user, kind);
  const copy = PROFESSIONAL_COPY[kind];

  return (
    <FormScreen
      title={copy.profileTitle}
      form={form}
      // Opening the camera for the ID photo is when a phone with little memory kills the app.
      autosaveKey={profile ? undefined : `newProfile:${kind}`}
      // Profile setup also shows this form, and its route is gone once setup ends.
      draftListing={{ label: copy.profileTitle, route: { name: 'ServiceArea', params: { kind } } }}
      submitLabel={profile ? 'Save' : 'Send for verification'}
      onSubmit={({ location: { lat, lng }, ...values }) =>
        saveProfile.mutateAsync({ ...values, lat, lng })
      }
      fieldNames={{ lat: 'location', lng: 'location' }}
      {...screenProps}
    >
      {kind === 'artisan' ? (
        <ChipsField name="trades" label="What work do you do?" options={TRADE_OPTIONS} isMultiple />
      ) : (
        <TextField
          name="business_name"
          label="Business name"
          hint={profile?.verification === 'verified' ? NAME_CHANGE_HINT : undefined}
          autoCapitalize="words"
          nextName="location"
        />
      )}
      <LocationField
        name="location"
        label={copy.locationLabel}
        placeholder="Area and city, like Yaba, Lagos"
        radiusKm={radiusSchema.safeParse(radiusText).data}
      />
      <IntegerField
        name="radius_km"
        label={copy.radiusLabel}
        hint={`From 1 to 50. You see ${copy.workNoun} within this distance.`}
      />
      {!profile && <IdDocumentsField />}
    </FormScreen>
  );
}

function buildDefaultValues(profile) {
  return {
    trades: profile?.trades ?? [],
    business_name: profile?.business_name ?? '',
    location: profile
      ? toLocationValue({ ...profile, address: profile.area_name })
      : EMPTY_LOCATION,
    radius_km: String(profile?.radius_km ?? DEFAULT_RADIUS_KM),
    document_ids: [],
  };
}

import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useCreateProperty, useProperty, useUpdateProperty } from '../../api/properties';
import { useActiveRole } from '../../auth/SessionContext';
import {
  EMPTY_LOCATION,
  FormScreen,
  LocationField,
  QueryGate,
  SegmentedField,
  TextField,
  toLocationValue,
  useZodForm,
} from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { isPortfolioRole } from '../../utils/roles';
import { createLocationSchema, createOptionalTextSchema } from '../../utils/schemas';

const FIELD_NAMES = {
  address: 'location',
  lat: 'location',
  lng: 'location',
  offplatform_owner_name: 'ownerName',
};

const OWNER_OPTIONS = [
  { value: 'self', label: 'I own it' },
  { value: 'offplatform', label: 'I manage it' },
];

const propertySchema = z
  .object({
    location: createLocationSchema(),
    name: createOptionalTextSchema(120),
    owner: z.string(),
    ownerName: createOptionalTextSchema(120),
  })
  .refine(({ owner, ownerName }) => owner === 'self' || ownerName !== '', {
    path: ['ownerName'],
    error: "Enter the owner's name.",
  })
  .transform(({ location, name, owner, ownerName }) => ({
    ...location,
    name,
    offplatform_owner_name: owner === 'self' ? undefined : ownerName,
  }));

export function PropertyFormScreen({ route }) {
  const propertyId = route.params?.propertyId;
  return propertyId ? <StoredPropertyGate propertyId={propertyId} /> : <NewPropertyForm />;
}

function NewPropertyForm() {
  const navigation = useNavigation();
  const { activeRole } = useActiveRole();
  const id = useStableId();
  const create = useCreateProperty();
  const form = useZodForm(propertySchema, {
    location: EMPTY_LOCATION,
    name: '',
    owner: activeRole === 'manager' ? 'offplatform' : 'self',
    ownerName: '',
  });
  return (
    <FormScreen
      title="Add a property"
      form={form}
      fieldNames={FIELD_NAMES}
      submitLabel="Save property"
      onSubmit={values => create.mutateAsync({ id, ...values })}
      onSuccess={property => navigation.replace('PropertyDetail', { propertyId: property.id })}
    >
      <PropertyFields canChooseOwner={isPortfolioRole(activeRole)} />
    </FormScreen>
  );
}

function StoredPropertyGate({ propertyId }) {
  const query = useProperty(propertyId);
  return (
    <QueryGate query={query}>{property => <EditPropertyForm property={property} />}</QueryGate>
  );
}

function EditPropertyForm({ property }) {
  const navigation = useNavigation();
  const update = useUpdateProperty(property.id);
  const form = useZodForm(propertySchema, {
    location: toLocationValue(property),
    name: property.name ?? '',
    owner: property.offplatform_owner_name ? 'offplatform' : 'self',
    ownerName: property.offplatform_owner_name ?? '',
  });
  return (
    <FormScreen
      title="Edit property"
      form={form}
      fieldNames={FIELD_NAMES}
      submitLabel="Save changes"
      successMessage="Property saved."
      onSubmit={update.mutateAsync}
      onSuccess={() => navigation.goBack()}
    >
      <PropertyFields canChooseOwner={false} />
    </FormScreen>
  );
}

function PropertyFields({ canChooseOwner }) {
  const owner = useWatch({ name: 'owner' });
  return (
    <>
      <LocationField name="location" />
      <TextField
        name="name"
        label="Name (optional)"
        placeholder="Such as Palm Court"
        autoCapitalize="words"
      />
      {canChooseOwner && (
        <SegmentedField name="owner" label="Whose is it?" options={OWNER_OPTIONS} />
      )}
      {owner === 'offplatform' && (
        <TextField
          name="ownerName"
          label="Owner's name"
          hint="They need no account. You can invite them later."
          autoCapitalize="words"
          submitsForm
        />
      )}
    </>
  );
}

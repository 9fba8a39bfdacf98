import { useFormContext, useWatch } from 'react-hook-form';

import { useProperties } from '../../api/properties';
import { FilterChips, toLocationValue } from '../../components';
import { getPropertyTitle } from '../portfolio/propertyCopy';

/** The first page of the user's properties, offered while the location field `name` is empty. */
export function SavedAddressChips({ name }) {
  const { setValue } = useFormContext();
  const { data: properties = [] } = useProperties();
  const isEmpty = useWatch({ name, compute: location => location.address === '' });
  if (!isEmpty || properties.length === 0) {
    return null;
  }

  const options = properties.map(property => ({
    value: property.id,
    label: getPropertyTitle(property),
    icon: 'home-outline',
  }));

  function selectProperty(propertyId) {
    const property = properties.find(({ id }) => id === propertyId);
    setValue(name, toLocationValue(property), { shouldDirty: true, shouldValidate: true });
  }

  return <FilterChips options={options} onChange={selectProperty} />;
}

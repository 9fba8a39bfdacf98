import { useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useLeases } from '../../api/leases';
import { useProperties } from '../../api/properties';
import { ChoiceRow, FieldFrame, LocationField, RowGroup } from '../../components';
import { joinParts } from '../../utils/text';
import { PropertySheet } from './PropertySheet';

const TYPED_ADDRESS = {};

/**
 * Where the issue is: a rented home, a property, or else the form's `location`.
 * `site` is `{ propertyId, unitId, label }`, `TYPED_ADDRESS`, or null until one is chosen.
 */
export function SiteField() {
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name: 'site' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: leases = [] } = useLeases('own');
  const { data: properties = [] } = useProperties();
  const tenancies = leases.filter(lease => lease.allowed_actions.includes('report_issue'));
  const [defaultTenancy] = tenancies;
  const site = field.value;

  useEffect(() => {
    const { address, point } = getValues('location');
    if (!site && defaultTenancy && !address && !point) {
      field.onChange(toTenancySite(defaultTenancy));
    }
  }, [site, defaultTenancy, field, getValues]);

  const isAddress = !site?.propertyId;
  const selectedTenancy = tenancies.find(lease => lease.unit_id === site?.unitId);
  const isProperty = !isAddress && !selectedTenancy;
  const hasPropertyOption = isProperty || properties.length > 0;

  return (
    <>
      {(hasPropertyOption || tenancies.length > 0) && (
        <FieldFrame
          label="Where is it?"
          hint={selectedTenancy && 'Your landlord or manager approves it first.'}
          error={fieldState.error}
          focusRef={field.ref}
        >
          <RowGroup>
            {tenancies.map(lease => (
              <ChoiceRow
                key={lease.id}
                role="radio"
                title={joinParts('My home', lease.unit_label)}
                subtitle={lease.address}
                isSelected={lease === selectedTenancy}
                onPress={() => field.onChange(toTenancySite(lease))}
              />
            ))}
            {hasPropertyOption && (
              <ChoiceRow
                role="radio"
                title={isProperty ? site.label : 'One of my properties'}
                subtitle={isProperty && properties.length > 0 && 'Tap to change'}
                isSelected={isProperty}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
            <ChoiceRow
              role="radio"
              title="Another address"
              isSelected={isAddress}
              onPress={() => field.onChange(TYPED_ADDRESS)}
            />
          </RowGroup>
        </FieldFrame>
      )}
      {isAddress && (
        <LocationField name="location" hint="Artisans see only the area until you pay." />
      )}
      {isSheetOpen && (
        <PropertySheet onSelect={field.onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function toTenancySite(lease) {
  return {
    propertyId: lease.property_id,
    unitId: lease.unit_id,
    label: joinParts(lease.unit_label, lease.address),
  };
}

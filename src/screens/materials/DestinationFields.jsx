import { useWatch } from 'react-hook-form';

import { useJobs } from '../../api/jobs';
import { useActiveRole } from '../../auth/SessionContext';
import { IconLabel, LocationField, Notice, SelectField } from '../../components';
import { ADDRESS_DESTINATION } from './materialRequestForm';
import { SavedAddressChips } from './SavedAddressChips';

/** Where a request is delivered: an address, or one of the user's active jobs. */
export function DestinationFields({ isJobFixed }) {
  const destination = useWatch({ name: 'destination' });
  return (
    <>
      {!isJobFixed && <JobSelectField destination={destination} />}
      {destination === ADDRESS_DESTINATION ? (
        <>
          <SavedAddressChips name="location" />
          <LocationField name="location" label="Delivery address" />
        </>
      ) : (
        <Notice icon="toolbox-outline" message="Suppliers will quote for delivery to the job." />
      )}
      <IconLabel icon="lock-outline" label="Suppliers see only the area until an order is paid." />
    </>
  );
}

function JobSelectField({ destination }) {
  const { activeRole } = useActiveRole();
  const { data: jobs = [] } = useJobs({
    side: activeRole === 'artisan' ? 'professional' : 'client',
    state: 'active',
  });
  const options = [
    { value: ADDRESS_DESTINATION, label: 'An address' },
    ...jobs.map(job => ({ value: job.id, label: `Job: ${job.title}` })),
  ];
  // A restored draft may name a job that has since finished.
  const hasChoice = jobs.length > 0 || destination !== ADDRESS_DESTINATION;
  return hasChoice && <SelectField name="destination" label="Deliver to" options={options} />;
}

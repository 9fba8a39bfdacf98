import { z } from 'zod';

import { EMPTY_LOCATION } from '../../components';
import {
  createLocationSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../../utils/schemas';
import { TRADES } from '../../utils/trades';

export const MAX_PHOTO_COUNT = 8;

export const URGENCY_OPTIONS = [
  { value: 'low', label: 'Can wait' },
  { value: 'normal', label: 'Normal' },
  { value: 'urgent', label: 'Urgent' },
];

/** The form field for each API field whose name differs. */
export const FIELD_NAMES = {
  address: 'location',
  photo_ids: 'photoCount',
  property_id: 'site',
  unit_id: 'site',
};

// The server geocodes an address that has no point, which lets one be typed offline.
const addressSchema = createLocationSchema({ isPointRequired: false });

/** Outputs a `CreateJobRequest` without its id and photos. */
export const reportSchema = z
  .object({
    category: z.string().min(1, 'Choose the kind of repair.'),
    title: createTextSchema('Give the issue a short title.', 120),
    description: createOptionalTextSchema(1000).refine(
      text => Array.from(text).length >= 20,
      'Describe the problem in at least 20 characters.',
    ),
    photoCount: z.number().min(1, 'Add at least one photo.'),
    site: z.custom(),
    location: z.custom(),
    urgency: z.string(),
    invitedArtisan: z.custom(),
  })
  .superRefine((values, context) => {
    const { error } = addressSchema.safeParse(values.location);
    if (error && !values.site?.propertyId) {
      context.addIssue({ code: 'custom', path: ['location'], message: error.issues[0].message });
    }
  })
  .transform(({ category, title, description, urgency, site, invitedArtisan, ...values }) => ({
    category,
    title,
    description,
    urgency,
    invited_artisan_id: invitedArtisan?.id,
    ...(site?.propertyId
      ? { property_id: site.propertyId, unit_id: site.unitId }
      : addressSchema.parse(values.location)),
  }));

export function buildDefaultValues({
  category,
  propertyId,
  unitId,
  locationLabel,
  invitedArtisan,
}) {
  return {
    category: category in TRADES ? category : '',
    title: '',
    description: '',
    site: propertyId
      ? { propertyId, unitId, label: locationLabel ?? 'The selected property' }
      : null,
    location: EMPTY_LOCATION,
    urgency: 'normal',
    invitedArtisan: invitedArtisan?.id ? invitedArtisan : null,
  };
}

export function hasReportContent(values) {
  return [values.title, values.description, values.location.address].some(
    text => text.trim() !== '',
  );
}

/** An unfinished report is resumed only if it agrees with everything that the route asks for. */
export function matchesRouteParams(values, { category, propertyId, unitId, invitedArtisan }) {
  return (
    (!category || values.category === category) &&
    (!propertyId || (values.site?.propertyId === propertyId && values.site.unitId === unitId)) &&
    (!invitedArtisan || values.invitedArtisan?.id === invitedArtisan.id)
  );
}

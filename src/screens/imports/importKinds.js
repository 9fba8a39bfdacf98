import { formatCount } from '../../utils/text';

export const IMPORT_KINDS = {
  portfolio: {
    title: 'Import properties',
    headline: 'Bring in your spreadsheet',
    message: 'Use one row for each unit. You check every row before anything is saved or sent.',
    columns: [
      {
        icon: 'map-marker-outline',
        title: 'Address',
        subtitle: 'Needed on every row. Include the area, like Yaba or Wuse 2.',
      },
      {
        icon: 'home-city-outline',
        title: 'Property name, Owner, Unit',
        subtitle: 'Leave Owner empty if the property is yours.',
      },
      {
        icon: 'file-sign',
        title: 'Rent, Rent cycle, Start date, End date',
        subtitle: 'For a unit that is let. Put the day first in dates, like 31/01/2027.',
      },
      {
        icon: 'account-cash-outline',
        title: 'Tenant name, Tenant email, Rent paid so far',
        subtitle: 'We invite tenants who have an email. Unpaid rent shows as arrears.',
      },
    ],
  },
  catalog: {
    title: 'Import catalogue',
    headline: 'Bring in your price list',
    message: 'Use one row for each item. You check every row before anything is saved.',
    columns: [
      {
        icon: 'package-variant-closed',
        title: 'Name, Unit',
        subtitle: 'Like Cement 50kg and bag.',
      },
      {
        icon: 'tag-outline',
        title: 'Price, Stock',
        subtitle:
          'Like ₦9,500 and 120. They replace the price and stock of an item that you already list.',
      },
    ],
  },
};

/** `2 properties, 5 units and 4 leases`, or an empty string when the import changes nothing. */
export function formatChanges(result) {
  const parts = [
    [result.property_count, 'property', 'properties'],
    [result.unit_count, 'unit'],
    [result.lease_count, 'lease'],
    [result.catalog_item_count, 'item'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, singular, plural]) => formatCount(count, singular, plural));
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

export function buildConfirmation(preview) {
  const invitations =
    preview.invitation_count > 0
      ? `We will email an invitation to ${formatCount(preview.invitation_count, 'tenant')}.`
      : 'No invitations will be sent.';
  return {
    title: `Import ${formatChanges(preview)}?`,
    message:
      preview.catalog_item_count > 0
        ? 'Quotes that you have already sent keep their prices.'
        : invitations,
    confirmLabel: preview.invitation_count > 0 ? 'Import and invite' : 'Yes, import',
  };
}

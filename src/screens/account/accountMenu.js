import { isPortfolioRole, isProfessionalRole } from '../../utils/roles';

/** Returns the Account tab's sections for `role`: every destination that the role has no tab for. */
export function buildAccountMenu(role, userId) {
  const isProfessional = isProfessionalRole(role);
  const hasPortfolio = isPortfolioRole(role);
  const sections = [
    isProfessional && {
      title: 'My business',
      tone: 'primary',
      items: [
        {
          title: 'Public profile and reviews',
          icon: 'star-outline',
          routeName: 'ProfessionalProfile',
          params: { userId, kind: role },
        },
        { title: 'Earnings', icon: 'chart-bar', routeName: 'EarningsReport' },
      ],
    },
    hasPortfolio && {
      title: 'Portfolio',
      tone: 'primary',
      items: [
        { title: 'Approvals', icon: 'clipboard-check-outline', routeName: 'Approvals' },
        { title: 'Team and managers', icon: 'account-group-outline', routeName: 'Team' },
        { title: 'Reports', icon: 'chart-bar', routeName: 'PortfolioReport' },
        { title: 'Owner statements', icon: 'file-document-outline', routeName: 'OwnerStatements' },
      ],
    },
    {
      title: 'Money',
      tone: 'escrow',
      items: [
        role !== 'artisan' && { title: 'Wallet', icon: 'wallet-outline', routeName: 'Wallet' },
        { title: 'History and receipts', icon: 'receipt-text-outline', routeName: 'History' },
      ],
    },
    {
      title: 'Repairs and materials',
      tone: 'info',
      items: [
        isProfessional && {
          title: 'Repairs I asked for',
          icon: 'toolbox-outline',
          routeName: 'JobList',
          params: { side: 'client' },
        },
        role !== 'client' && {
          title: 'Buy materials',
          icon: 'cart-outline',
          routeName: 'MaterialList',
        },
        { title: 'Favourites', icon: 'heart-outline', routeName: 'Favourites' },
        { title: 'Drafts', icon: 'cloud-upload-outline', routeName: 'Drafts' },
      ],
    },
    {
      title: 'My home',
      tone: 'success',
      items: [
        !hasPortfolio && {
          title: 'Saved properties',
          icon: 'home-city-outline',
          routeName: 'PropertyList',
        },
        {
          title: 'My tenancy',
          icon: 'key-outline',
          routeName: 'LeaseList',
          params: { filter: 'own' },
        },
        { title: 'Invitations', icon: 'email-outline', routeName: 'Invitations' },
      ],
    },
  ];
  return sections
    .filter(Boolean)
    .map(section => ({ ...section, items: section.items.filter(Boolean) }));
}

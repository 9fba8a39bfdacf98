/** `icon` is the filled icon; the inactive tab shows its `-outline` variant. */
export const TABS = {
  HomeTab: { title: 'Home', icon: 'home', path: 'home' },
  JobsTab: { title: 'Jobs', icon: 'toolbox', path: 'jobs' },
  MaterialsTab: { title: 'Materials', icon: 'cart', path: 'materials' },
  PortfolioTab: { title: 'Portfolio', icon: 'office-building', path: 'portfolio' },
  NearbyTab: { title: 'Nearby', icon: 'map-marker-radius', path: 'nearby' },
  MyJobsTab: { title: 'My jobs', icon: 'toolbox', path: 'my-jobs' },
  WalletTab: { title: 'Wallet', icon: 'wallet', path: 'wallet' },
  RequestsTab: { title: 'Requests', icon: 'clipboard-text', path: 'requests' },
  OrdersTab: { title: 'Orders', icon: 'truck', path: 'orders' },
  CatalogTab: { title: 'Catalogue', icon: 'storefront', path: 'catalog' },
  MessagesTab: { title: 'Messages', icon: 'message-text', path: 'messages' },
  AccountTab: { title: 'Account', icon: 'account', path: 'account' },
};

const PORTFOLIO_TAB_NAMES = ['HomeTab', 'PortfolioTab', 'JobsTab', 'MessagesTab', 'AccountTab'];

export const TAB_NAMES_BY_ROLE = {
  client: ['HomeTab', 'JobsTab', 'MaterialsTab', 'MessagesTab', 'AccountTab'],
  landlord: PORTFOLIO_TAB_NAMES,
  manager: PORTFOLIO_TAB_NAMES,
  artisan: ['NearbyTab', 'MyJobsTab', 'WalletTab', 'MessagesTab', 'AccountTab'],
  supplier: ['RequestsTab', 'OrdersTab', 'CatalogTab', 'MessagesTab', 'AccountTab'],
};

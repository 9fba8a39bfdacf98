import { PropertyDetailScreen } from './PropertyDetailScreen';
import { PropertyFormScreen } from './PropertyFormScreen';
import { PortfolioScreen, PropertyListScreen } from './PropertyListScreen';
import { UnitDetailScreen } from './UnitDetailScreen';

export const stackRoutes = [
  { name: 'PropertyList', component: PropertyListScreen, title: 'Properties', path: 'properties' },
  { name: 'PropertyForm', component: PropertyFormScreen, title: 'Property', path: 'property-form' },
  {
    name: 'PropertyDetail',
    component: PropertyDetailScreen,
    title: 'Property',
    path: 'properties/:propertyId',
  },
  { name: 'UnitDetail', component: UnitDetailScreen, title: 'Unit', path: 'units/:unitId' },
];

export const tabComponents = { PortfolioTab: PortfolioScreen };

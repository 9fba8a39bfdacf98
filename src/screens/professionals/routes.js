import { FavouritesScreen } from './FavouritesScreen';
import { ProfessionalProfileScreen } from './ProfessionalProfileScreen';
import { ReviewListScreen } from './ReviewListScreen';

export const stackRoutes = [
  {
    name: 'ProfessionalProfile',
    component: ProfessionalProfileScreen,
    title: 'Profile',
    path: 'professionals/:userId/:kind',
  },
  {
    name: 'ReviewList',
    component: ReviewListScreen,
    title: 'Reviews',
    path: 'professionals/:userId/:kind/reviews',
  },
  { name: 'Favourites', component: FavouritesScreen, title: 'Favourites', path: 'favourites' },
];

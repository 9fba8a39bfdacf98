import { EditProfileScreen } from './EditProfileScreen';
import { ServiceAreaScreen } from './ServiceAreaScreen';
import { VerificationScreen } from './VerificationScreen';

export const stackRoutes = [
  { name: 'EditProfile', component: EditProfileScreen, title: 'Edit profile', path: 'profile' },
  {
    name: 'ServiceArea',
    component: ServiceAreaScreen,
    title: 'Service area',
    path: 'service-area/:kind(artisan|supplier)',
  },
  {
    name: 'Verification',
    component: VerificationScreen,
    title: 'Verification',
    path: 'verification/:kind(artisan|supplier)',
  },
];

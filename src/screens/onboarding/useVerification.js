import { useCurrentUser } from '../../auth/SessionContext';
import { findProfessionalProfile } from '../../utils/roles';
import { PROFESSIONAL_COPY } from './professionalCopy';

/** Returns the user's profile of that kind, its `status`, and the words that describe the status. */
export function useVerification(kind) {
  const profile = findProfessionalProfile(useCurrentUser(), kind);
  const status = profile?.verification ?? 'missing';
  const descriptions = describeStatuses(
    PROFESSIONAL_COPY[kind].workNoun,
    profile?.rejection_reason,
  );
  return { profile, status, isVerified: status === 'verified', ...descriptions[status] };
}

function describeStatuses(workNoun, rejectionReason) {
  return {
    missing: {
      label: 'Not started',
      icon: 'card-account-details-outline',
      tone: 'primary',
      title: `Get verified to see ${workNoun}`,
      message: 'Tell us where you work and add a photo of your ID.',
      actionLabel: 'Get verified',
      routeName: 'ServiceArea',
    },
    pending: {
      label: 'In review',
      icon: 'timer-sand',
      tone: 'warning',
      title: 'We are checking your ID',
      message: `Nearby ${workNoun} appear once you are verified. We will notify you.`,
      actionLabel: 'See what you sent',
      routeName: 'Verification',
    },
    rejected: {
      label: 'Not approved',
      icon: 'alert-decagram-outline',
      tone: 'danger',
      title: 'We could not verify you',
      message: rejectionReason,
      actionLabel: 'Send your ID again',
      routeName: 'Verification',
    },
    verified: {
      label: 'Verified',
      icon: 'check-decagram',
      tone: 'success',
      title: 'You are verified',
      message: `You can quote on nearby ${workNoun}, and clients see your Verified badge.`,
      routeName: 'Verification',
    },
  };
}

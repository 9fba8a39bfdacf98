import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components';
import { useReleaseConfirmation } from './useReleaseConfirmation';

const RATE_LABELS = {
  job: { client: 'Rate the artisan', professional: 'Rate the client' },
  order: { client: 'Rate the supplier', professional: 'Rate the buyer' },
};

/** `onConfirm` is the confirm request of the job or the order. Other props go to the `Button`. */
export function ReleaseButton({ escrow, onConfirm, ...buttonProps }) {
  const confirmRelease = useReleaseConfirmation();
  return <Button onPress={() => confirmRelease({ escrow, onConfirm })} {...buttonProps} />;
}

/** Lets a viewer on `side` rate the other side of `escrow`. */
export function RateButton({ escrow, side }) {
  const navigation = useNavigation();
  const subject = side === 'client' ? escrow.payee : escrow.payer;
  const params = { refType: escrow.ref_type, refId: escrow.ref_id, subjectName: subject.name };
  return (
    <Button
      label={RATE_LABELS[escrow.ref_type][side]}
      icon="star-outline"
      onPress={() => navigation.navigate('Rate', params)}
    />
  );
}

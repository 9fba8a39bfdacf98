import { useNavigation } from '@react-navigation/native';

import { useConfirmation, useToast } from '../../components';
import { formatNaira } from '../../utils/money';

const TITLES = { job: 'Is the work done?', order: 'Did everything arrive?' };

/**
 * Returns a function that asks the user to release `escrow`, calls `onConfirm` (the job's or
 * order's confirm request) and opens the rating screen.
 */
export function useReleaseConfirmation() {
  const confirm = useConfirmation();
  const navigation = useNavigation();
  const toast = useToast();

  function openRating(escrow) {
    toast.showSuccess(`${formatNaira(escrow.balance_kobo)} was released.`);
    navigation.navigate('Rate', {
      refType: escrow.ref_type,
      refId: escrow.ref_id,
      subjectName: escrow.payee.name,
    });
  }

  return ({ escrow, onConfirm }) =>
    confirm({
      title: TITLES[escrow.ref_type],
      message: 'Check first. You cannot undo this or raise a dispute afterwards.',
      amountKobo: escrow.balance_kobo,
      recipientName: escrow.payee.name,
      confirmLabel: 'Release payment',
      onConfirm,
      onSuccess: () => openRating(escrow),
    });
}

import { useNavigation } from '@react-navigation/native';

import { useStartPayment } from '../../api/escrows';
import { useConfirmation, useToast } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';

const COPY_BY_PURPOSE = {
  quote: {
    title: 'Accept this quote?',
    message: 'Ulofix holds the money. The artisan gets it when the work is confirmed as done.',
  },
  change_order: {
    title: 'Pay for the extra work?',
    message: 'This is added to the money held for the job until the work is confirmed as done.',
  },
  supplier_quote: {
    title: 'Place this order?',
    message: 'Ulofix holds the money. The supplier gets it when you confirm the delivery.',
  },
};

/** Returns a function that opens a gateway's payment page in the browser. */
export function useOpenPaymentPage() {
  const { system } = usePlatform();
  const toast = useToast();
  return async url => {
    try {
      await system.openUrl(url);
    } catch (error) {
      toast.showError(error);
    }
  };
}

/**
 * Returns a function that asks the user, accepts the offer `sourceId` and opens its checkout.
 * `purpose` is `quote`, `change_order` or `supplier_quote`. `title` and `message` are optional.
 */
export function usePaymentConfirmation() {
  const confirm = useConfirmation();
  const navigation = useNavigation();
  const startPayment = useStartPayment();
  const openPaymentPage = useOpenPaymentPage();

  function openCheckout({ id, checkout }) {
    navigation.navigate('Checkout', { escrowId: id });
    if (checkout?.checkout_url && checkout.charge_status === 'pending') {
      openPaymentPage(checkout.checkout_url);
    }
  }

  return ({ purpose, sourceId, amountKobo, recipientName, ...copy }) =>
    confirm({
      ...COPY_BY_PURPOSE[purpose],
      ...copy,
      amountKobo,
      recipientName,
      recipientPrefix: 'held in escrow for',
      confirmLabel: 'Pay into escrow',
      onConfirm: () => startPayment.mutateAsync({ purpose, sourceId }),
      onSuccess: openCheckout,
    });
}

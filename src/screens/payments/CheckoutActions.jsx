import { useNavigation } from '@react-navigation/native';

import { Button, Row, useToast } from '../../components';
import { getCheckoutStage } from './checkoutStages';
import { getWorkRoute } from './escrowCopy';
import { useOpenPaymentPage, usePaymentConfirmation } from './usePaymentConfirmation';

/** The footer of the checkout screen: the next step at each stage. */
export function CheckoutActions({ escrow }) {
  const navigation = useNavigation();
  const openPaymentPage = useOpenPaymentPage();
  const { checkout } = escrow;
  const workRoute = getWorkRoute(escrow);

  switch (getCheckoutStage(escrow)) {
    case 'paid':
      return (
        <Button
          label={workRoute.label}
          onPress={() => navigation.popTo(workRoute.name, workRoute.params)}
        />
      );
    case 'closed':
      return (
        <Row>
          <Button
            label="Open wallet"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('Wallet')}
          />
          <RetryButton escrow={escrow} label="Start again" isFlexible />
        </Row>
      );
    case 'bankTransfer':
      return <TransferSentButton />;
    case 'paymentPage':
      return (
        <Button label="Open payment page" onPress={() => openPaymentPage(checkout.checkout_url)} />
      );
    case 'processing':
      return <RetryButton escrow={escrow} label="Taking too long? Try again" variant="text" />;
    default:
      return <RetryButton escrow={escrow} />;
  }
}

function RetryButton({ escrow, ...buttonProps }) {
  const confirmPayment = usePaymentConfirmation();
  const { checkout } = escrow;
  const referenceWarning = checkout.bank_transfer
    ? 'You will get a new reference, so do not use the old one. '
    : '';

  function retryPayment() {
    confirmPayment({
      title: 'Try the payment again?',
      message: `${referenceWarning}If an earlier attempt also goes through, the extra money goes to your Ulofix wallet.`,
      purpose: checkout.purpose,
      sourceId: checkout.source_id,
      amountKobo: checkout.amount_kobo,
      recipientName: escrow.payee.name,
    });
  }

  return <Button label="Try again" onPress={retryPayment} {...buttonProps} />;
}

function TransferSentButton() {
  const navigation = useNavigation();
  const toast = useToast();

  function leaveCheckout() {
    toast.showInfo('We will notify you when the transfer arrives.');
    navigation.goBack();
  }

  return <Button label="I have sent the money" onPress={leaveCheckout} />;
}

import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  IconButton,
  Intro,
  Notice,
  Row,
  RowGroup,
  useToast,
} from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { formatAmountInput, formatNaira } from '../../utils/money';
import { CHECKOUT_STAGES } from './checkoutStages';

/** What the payer enters in their bank app, ready to copy or to send to whoever pays for them. */
export function BankTransferCard({ checkout }) {
  const { system } = usePlatform();
  const toast = useToast();
  const transfer = checkout.bank_transfer;
  return (
    <>
      <Intro
        title="Pay by bank transfer"
        message={`Send the exact amount by ${formatDateTime(checkout.expires_at)}, with the reference as the narration.`}
      />
      {checkout.charge_status === 'succeeded' && <Notice {...CHECKOUT_STAGES.wrongAmount} />}
      <RowGroup>
        <CopyRow
          label="Account number"
          value={transfer.account_number}
          note={`${transfer.bank_name} · ${transfer.account_name}`}
        />
        <CopyRow
          label="Amount"
          value={formatNaira(checkout.amount_kobo)}
          // A bank app's amount field takes no currency sign or commas.
          clipboardText={formatAmountInput(checkout.amount_kobo).replace(/,/g, '')}
        />
        <CopyRow label="Reference" value={transfer.reference} />
      </RowGroup>
      <Notice
        tone="escrow"
        icon="clock-outline"
        message="Already sent this amount with this reference? Do not send it again."
      />
      <Button
        label="Share these details"
        icon="share-variant-outline"
        variant="secondary"
        onPress={() => system.shareText(formatInstructions(checkout)).catch(toast.showError)}
      />
    </>
  );
}

function CopyRow({ label, value, note, clipboardText = value }) {
  const { system } = usePlatform();
  const toast = useToast();

  function copyValue() {
    system.copyText(clipboardText);
    toast.showSuccess(`${label} copied.`);
  }

  return (
    <Row style={styles.row}>
      <Column gap="none" isFlexible>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="heading" selectable>
          {value}
        </AppText>
        {Boolean(note) && <AppText variant="label">{note}</AppText>}
      </Column>
      <IconButton icon="content-copy" label={`Copy ${label.toLowerCase()}`} onPress={copyValue} />
    </Row>
  );
}

function formatInstructions(checkout) {
  const transfer = checkout.bank_transfer;
  return [
    'Ulofix escrow payment',
    `Bank: ${transfer.bank_name}`,
    `Account name: ${transfer.account_name}`,
    `Account number: ${transfer.account_number}`,
    `Exact amount: ${formatNaira(checkout.amount_kobo)}`,
    `Narration: ${transfer.reference}`,
    `Pay by: ${formatDateTime(checkout.expires_at)} (Lagos time)`,
  ].join('\n');
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});

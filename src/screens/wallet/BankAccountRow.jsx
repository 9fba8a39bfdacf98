import { AppText, ListRow, RowGroup } from '../../components';

/** Shows the saved `account`, or invites the user to add one. */
export function BankAccountRow({ account, onPress }) {
  return (
    <RowGroup>
      {account ? (
        <ListRow
          icon="bank-outline"
          tone="escrow"
          title={account.account_name}
          subtitle={account.bank_name}
          onPress={onPress}
        >
          <AppText variant="caption">{account.account_number}</AppText>
        </ListRow>
      ) : (
        <ListRow
          icon="bank-plus"
          title="Add a bank account"
          subtitle="You need one to receive your money."
          onPress={onPress}
        />
      )}
    </RowGroup>
  );
}

DROP TABLE reviews, dispute_statements, disputes, pending_payouts, bank_accounts, wallet_transactions,
    payment_webhooks, gateway_transactions, charges, checkouts, escrows, ledger_transfers, ledger_accounts;

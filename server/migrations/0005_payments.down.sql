DROP TABLE reviews, disputes, wallet_transactions, checkouts, escrows, ledger_transfers, ledger_accounts;

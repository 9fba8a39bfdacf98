-- Each account belongs to a user or to a funded escrow.
SELECT format('%s %s: the account has no owner', kind, ledger_accounts.id) AS problem
FROM ledger_accounts
LEFT JOIN users ON kind = 'wallet' AND users.id = ledger_accounts.id
LEFT JOIN escrows ON kind = 'escrow' AND escrows.id = ledger_accounts.id AND funded_at IS NOT NULL
WHERE users.id IS NULL AND escrows.id IS NULL

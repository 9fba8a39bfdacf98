-- The history that a user sees adds up to their balance.
WITH histories AS (
    SELECT user_id AS id, sum(CASE kind WHEN 'withdrawal' THEN -amount_kobo ELSE amount_kobo END) AS total_kobo
    FROM wallet_transactions WHERE status <> 'failed' GROUP BY user_id
)
SELECT format('wallet %s: balance_kobo is %s, but its history sums to %s',
    id, COALESCE(balance_kobo, 0), COALESCE(total_kobo, 0)) AS problem
FROM (SELECT * FROM ledger_accounts WHERE kind = 'wallet') AS wallets FULL JOIN histories USING (id)
WHERE COALESCE(balance_kobo, 0) <> COALESCE(total_kobo, 0)

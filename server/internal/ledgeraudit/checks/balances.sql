-- Each balance is the sum of its transfers.
WITH movements AS (
    SELECT destination_id AS id, amount_kobo FROM ledger_transfers
    UNION ALL
    SELECT source_id, -amount_kobo FROM ledger_transfers
), totals AS (
    SELECT id, sum(amount_kobo) AS total_kobo FROM movements GROUP BY id
)
SELECT format('%s %s: balance_kobo is %s, but its transfers sum to %s',
    kind, id, balance_kobo, COALESCE(total_kobo, 0)) AS problem
FROM ledger_accounts LEFT JOIN totals USING (id)
WHERE balance_kobo <> COALESCE(total_kobo, 0) OR balance_kobo < 0

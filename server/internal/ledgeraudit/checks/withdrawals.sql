-- Each withdrawal debited its user's wallet once, each failed one was reversed once, and no other money went out.
WITH expected AS (
    SELECT 'withdrawal:' || id AS idempotency_key, user_id, amount_kobo FROM wallet_transactions WHERE kind = 'withdrawal'
    UNION ALL
    SELECT 'withdrawal_reversal:' || id, user_id, amount_kobo FROM wallet_transactions WHERE status = 'failed'
), posted AS (
    SELECT idempotency_key, COALESCE(source_id, destination_id) AS user_id, amount_kobo
    FROM ledger_transfers WHERE destination_id IS NULL OR kind = 'withdrawal_reversal'
)
SELECT format('transfer %s: the withdrawal requires %s kobo, but the ledger has %s',
    idempotency_key, COALESCE(expected.amount_kobo, 0), COALESCE(posted.amount_kobo, 0)) AS problem
FROM expected FULL JOIN posted USING (idempotency_key, user_id)
WHERE expected.amount_kobo IS DISTINCT FROM posted.amount_kobo

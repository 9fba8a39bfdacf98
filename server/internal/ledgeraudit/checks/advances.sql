-- Each paid advance has one transfer of its amount from its job's escrow, and no other advance has one.
WITH expected AS (
    SELECT 'advance:' || advances.id AS idempotency_key, escrow_id AS source_id, amount_kobo
    FROM advances JOIN jobs ON jobs.id = job_id WHERE advances.status = 'paid'
), posted AS (
    SELECT * FROM ledger_transfers WHERE kind = 'advance'
)
SELECT format('transfer %s: the advance paid %s kobo, but the ledger has %s',
    idempotency_key, COALESCE(expected.amount_kobo, 0), COALESCE(posted.amount_kobo, 0)) AS problem
FROM expected FULL JOIN posted USING (idempotency_key, source_id)
WHERE expected.amount_kobo IS DISTINCT FROM posted.amount_kobo

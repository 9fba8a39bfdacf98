-- Every kobo of a gateway transaction went into its checkout's escrows or its payer's wallet, and no other money came in.
WITH candidates AS (
    SELECT gateway_transactions.id, candidate.*
    FROM gateway_transactions
    JOIN charges ON charges.id = charge_id
    JOIN checkouts ON checkouts.id = checkout_id
    CROSS JOIN LATERAL (VALUES
        ('deposit:' || gateway_transactions.id || ':job', checkouts.escrow_id),
        ('deposit:' || gateway_transactions.id || ':order', COALESCE(supplier_escrow_id, checkouts.escrow_id)),
        ('deposit:' || gateway_transactions.id || ':refund', payer_id)
    ) AS candidate (idempotency_key, destination_id)
), inflows AS (
    SELECT candidates.id, idempotency_key, amount_kobo
    FROM ledger_transfers LEFT JOIN candidates USING (idempotency_key, destination_id)
    WHERE source_id IS NULL AND kind <> 'withdrawal_reversal'
)
SELECT format('transfer %s: amount_kobo %s has no gateway transaction', idempotency_key, amount_kobo) AS problem
FROM inflows WHERE id IS NULL
UNION ALL
SELECT format('gateway transaction %s: amount_kobo is %s, but the ledger has %s', id, amount_kobo, COALESCE(posted_kobo, 0))
FROM gateway_transactions
LEFT JOIN (SELECT id, sum(amount_kobo) AS posted_kobo FROM inflows GROUP BY id) AS totals USING (id)
WHERE amount_kobo <> COALESCE(posted_kobo, 0)

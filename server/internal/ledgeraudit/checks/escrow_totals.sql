-- An escrow's totals equal what came from the gateway, went to its payee and went back to its payer.
WITH inflows AS (
    SELECT destination_id AS id, sum(amount_kobo) AS deposited_kobo
    FROM ledger_transfers WHERE kind = 'deposit' AND source_id IS NULL GROUP BY destination_id
), outflows AS (
    SELECT escrows.id,
        sum(transfers.amount_kobo) FILTER (WHERE destination_id = payee_id AND kind IN ('advance', 'release')) AS payee_kobo,
        sum(transfers.amount_kobo) FILTER (WHERE destination_id = payer_id AND kind = 'refund') AS payer_kobo
    FROM escrows JOIN ledger_transfers AS transfers ON source_id = escrows.id GROUP BY escrows.id
), comparisons AS (
    SELECT id,
        ARRAY[funded_kobo, released_kobo, refunded_kobo, funded_kobo - released_kobo - refunded_kobo] AS stored,
        array_replace(ARRAY[deposited_kobo, payee_kobo, payer_kobo, balance_kobo], NULL, 0)::bigint[] AS posted
    FROM (SELECT *, CASE WHEN funded_at IS NULL THEN 0 ELSE amount_kobo END AS funded_kobo FROM escrows) AS escrows
    LEFT JOIN inflows USING (id)
    LEFT JOIN outflows USING (id)
    LEFT JOIN ledger_accounts USING (id)
)
SELECT format('escrow %s: {deposited, released, refunded, balance} is %s kobo, but the ledger has %s',
    id, stored, posted) AS problem
FROM comparisons WHERE stored <> posted

-- A payout is queued for each pending withdrawal, for its amount, and for no other.
SELECT format('withdrawal %s: %s kobo is pending, but %s is queued for payout',
    id, COALESCE(withdrawals.amount_kobo, 0), COALESCE(pending_payouts.amount_kobo, 0)) AS problem
FROM (SELECT * FROM wallet_transactions WHERE status = 'pending') AS withdrawals
FULL JOIN pending_payouts USING (id)
WHERE withdrawals.amount_kobo IS DISTINCT FROM pending_payouts.amount_kobo

-- An escrow holds money exactly while its status says so.
SELECT format('escrow %s: status %s disagrees with its funds', id, status) AS problem
FROM escrows
WHERE NOT CASE
    WHEN status IN ('pending_payment', 'expired') THEN funded_at IS NULL AND settled_at IS NULL
    WHEN status IN ('released', 'refunded') THEN settled_at IS NOT NULL AND released_kobo + refunded_kobo = amount_kobo
    ELSE funded_at IS NOT NULL AND settled_at IS NULL AND refunded_kobo = 0 AND released_kobo < amount_kobo
END

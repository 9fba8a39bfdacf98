DROP INDEX orders_search_index, jobs_search_index, suppliers_search_index, users_search_index,
    ledger_accounts_funded_index;
DROP FUNCTION remove_accents;
DROP EXTENSION unaccent;
DROP TABLE ledger_audits, bank_payouts, bank_credits, bank_charges;

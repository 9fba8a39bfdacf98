DROP TABLE change_orders, visits, questions;
ALTER TABLE jobs DROP CONSTRAINT jobs_escrow_id_fkey;
ALTER TABLE quotes DROP CONSTRAINT quotes_supplier_quote_id_fkey;

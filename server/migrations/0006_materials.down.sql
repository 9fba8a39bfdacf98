DROP TABLE orders, supplier_quotes, supplier_invitations, material_requests, catalog_items;

package order

import "ulofix/server/internal/apperror"

var (
	errRequestNotFound  = apperror.NewNotFound("material_request_not_found", "We could not find that request.")
	errQuoteNotFound    = apperror.NewNotFound("supplier_quote_not_found", "We could not find that quote.")
	errOrderNotFound    = apperror.NewNotFound("order_not_found", "We could not find that order.")
	errJobNotFound      = apperror.NewNotFound("job_not_found", "We could not find that job.")
	errSupplierNotFound = apperror.NewNotFound("supplier_not_found", "That supplier is not taking requests at the moment.")

	errNotBuyer       = apperror.NewForbidden("not_buyer", "Only the person who made this request can do that.")
	errNotQuoteAuthor = apperror.NewForbidden("not_quote_author", "Only the supplier can withdraw this quote.")
	errOwnRequest     = apperror.NewForbidden("own_request", "You cannot supply materials for your own request or job.")
	errJobNotAwarded  = apperror.NewForbidden("job_not_awarded", "You can order to this job's address only while the job is yours.")
	errActionDenied   = apperror.NewForbidden("not_permitted", "You cannot do that on this order.")

	errRequestClosed      = apperror.NewConflict("material_request_closed", "This request is no longer open.")
	errJobClosed          = apperror.NewConflict("job_closed", "This job has ended, so it needs no materials.")
	errQuoteUnavailable   = apperror.NewConflict("supplier_quote_unavailable", "The supplier's quote is no longer available.")
	errQuoteExpired       = apperror.NewConflict("supplier_quote_expired", "The supplier's quote has expired. Ask for a new one.")
	errNothingInStock     = apperror.NewConflict("nothing_in_stock", "Nothing on this quote is in stock, so it cannot be accepted.")
	errAlreadyQuoted      = apperror.NewConflict("already_quoted", "You have already quoted. Withdraw that quote to send a new one.")
	errPaymentInProgress  = apperror.NewConflict("payment_in_progress", "A payment for these materials is in progress. Try again when it has ended.")
	errOrderStatus        = apperror.NewConflict("wrong_order_status", "That cannot be done at this stage of the order.")
	errOrderDisputed      = apperror.NewConflict("escrow_disputed", "This order is on hold until the dispute is decided.")
	errTooManyRequests    = apperror.NewConflict("too_many_material_requests", "You have 50 open requests. Cancel one that you no longer need.")
	errTooManyQuotes      = apperror.NewConflict("quote_limit_reached", "This request already has 10 quotes.")
	errTooManyRevisions   = apperror.NewConflict("too_many_revisions", "You can quote on one request up to 10 times.")
	errTooManyInvitations = apperror.NewConflict("too_many_invitations", "You can invite up to 10 suppliers to one request.")

	errAddressRequired = apperror.NewInvalidField("address_required", "address", "Enter the delivery address.")
	errValidityRange   = apperror.NewInvalidField("invalid_valid_until", "valid_until", "Choose a date from today to 90 days ahead.")
	errTotalTooLarge   = apperror.NewInvalid("quote_total_too_large", "A quote can total up to ₦100,000,000.00.")
	errNotAttachable   = apperror.NewInvalidField("supplier_quote_not_found", "supplier_quote_id", "Choose a supplier's quote that you requested for delivery to this job.")
)

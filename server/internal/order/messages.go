package order

import (
	"fmt"

	"ulofix/server/api"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
)

func buildMessage(title, bodyFormat string, values ...any) notification.Content {
	return notification.Content{Title: title, Body: fmt.Sprintf(bodyFormat, values...)}
}

func buildPushMessage(title, bodyFormat string, values ...any) notification.Content {
	content := buildMessage(title, bodyFormat, values...)
	content.SendPush = true
	return content
}

func buildNearbyRequestMessage(request *Request) notification.Content {
	return buildMessage("New request near you", "%s, for delivery to %s.", request.Title, request.AreaName)
}

func buildInvitationMessage(request *Request) notification.Content {
	return buildPushMessage("A buyer asked for your quote", "%s, for delivery to %s.", request.Title, request.AreaName)
}

func buildStaleRequestMessage(request *Request) notification.Content {
	return buildMessage("Request closed", "Your request for %s has closed without an order. Make a new one if you still need it.", request.Title)
}

func buildQuoteSentMessage(request *Request, quote *Quote) notification.Content {
	if !quote.IsComplete {
		return buildPushMessage("New supplier quote", "A supplier quoted for %s. Check that it covers what you need.", request.Title)
	}
	return buildPushMessage("New supplier quote", "%s for %s.", money.FormatNaira(quote.TotalKobo), request.Title)
}

func buildQuoteEndedMessage(request *Request, status api.QuoteStatus) notification.Content {
	switch {
	case status == api.QuoteStatusExpired:
		return buildMessage("Supplier quote expired", "A quote for %s has expired.", request.Title)
	case request.IsDeliveredToJob:
		return buildPushMessage("Supplier quote withdrawn", "A quote for %s is no longer available. If it is part of your job quote, revise that.", request.Title)
	}
	return buildMessage("Supplier quote withdrawn", "A quote for %s is no longer available.", request.Title)
}

func buildQuoteDeclinedMessage(request *Request) notification.Content {
	if request.Status == api.MaterialRequestStatusCancelled {
		return buildMessage("Request cancelled", "The buyer no longer needs %s.", request.Title)
	}
	return buildMessage("Quote not chosen", "The buyer chose another quote for %s.", request.Title)
}

func buildNewOrderMessage(funds *escrow.Escrow) notification.Content {
	return buildPushMessage("New order to dispatch", "%s is held in escrow for %s.", money.FormatNaira(funds.AmountKobo), funds.Title)
}

func buildOrderPlacedMessage(funds *escrow.Escrow) notification.Content {
	return buildPushMessage("Order placed", "%s for %s is held until receipt is confirmed.", money.FormatNaira(funds.AmountKobo), funds.Title)
}

func buildDispatchedMessage(funds *escrow.Escrow) notification.Content {
	return buildPushMessage("Materials on the way", "The supplier has dispatched %s.", funds.Title)
}

func buildDeliveredMessage(funds *escrow.Escrow) notification.Content {
	return buildMessage("Materials delivered", "The supplier has delivered %s.", funds.Title)
}

func buildConfirmReceiptMessage(funds *escrow.Escrow) notification.Content {
	return buildPushMessage("Confirm receipt", "The supplier has delivered %s. Check it, then confirm to release %s.",
		funds.Title, money.FormatNaira(funds.AmountKobo))
}

func buildReceivedMessage(funds *escrow.Escrow) notification.Content {
	return buildMessage("Receipt confirmed", "The supplier has been paid for %s.", funds.Title)
}

func buildSupplierPaidMessage(funds *escrow.Escrow) notification.Content {
	return buildPushMessage("You have been paid", "%s for %s is in your wallet.", money.FormatNaira(funds.ReleasedKobo), funds.Title)
}

func buildCancelledMessage(funds *escrow.Escrow) notification.Content {
	return buildMessage("Order cancelled", "The supplier cancelled the order for %s.", funds.Title)
}

func buildRefundedMessage(funds *escrow.Escrow) notification.Content {
	return buildPushMessage("Order cancelled and refunded", "The supplier cancelled the order for %s. %s is in your wallet.",
		funds.Title, money.FormatNaira(funds.RefundedKobo))
}

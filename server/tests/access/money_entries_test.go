package access_test

import (
	"net/http"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

const monthLayout = "2006-01"

var moneyEntries = []entry{
	{"listEscrows", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"getEscrow", partiesOnly, func(f *fixture) request { return f.callAs(landlord, f.disputedJob.escrowID) }},
	{"getEscrow", partiesOnly, func(f *fixture) request { return f.callAs(hiredSupplier, f.receivedOrder.Escrow.ID) }},
	{"downloadReceipt", partiesOnly.with(http.StatusForbidden, tenant), func(f *fixture) request { return f.callAs(landlord, f.disputedJob.escrowID) }},
	{"downloadReceipt", partiesOnly, func(f *fixture) request { return f.callAs(hiredSupplier, f.receivedOrder.Escrow.ID) }},
	{"receivePaymentWebhook", adminOnly.with(http.StatusUnauthorized, admin), func(f *fixture) request {
		reference := f.createCharge()
		unsigned := f.callAs(anonymous).withBody(object{"reference": reference})
		unsigned.sendAsGateway = func() error { return f.server.Gateway.SendWebhook(f.t.Context(), reference) }
		return unsigned
	}},

	{"createDispute", partiesOnly, func(f *fixture) request {
		return f.callAs(tenant, f.createFundedJob().escrowID).withBody(reasonBody).withField("evidence_ids", array{f.photoIDs[tenant]})
	}},
	{"createDispute", partiesOnly, func(f *fixture) request {
		return f.callAs(hiredSupplier, f.createPaidOrder().Escrow.ID).withBody(reasonBody).withField("evidence_ids", array{f.photoIDs[hiredSupplier]})
	}},
	{"getDispute", partiesOnly, func(f *fixture) request { return f.callAs(tenant, f.disputeID) }},
	{"createDisputeStatement", partiesOnly, func(f *fixture) request {
		return f.callAs(hiredArtisan, f.createDispute()).
			withBody(object{"id": uuid.New(), "text": "The work is sound.", "evidence_ids": array{f.photoIDs[hiredArtisan]}})
	}},

	{"listBanks", anyUser, func(f *fixture) request { return f.callAs(hiredArtisan) }},
	{"getWallet", anyUser, func(f *fixture) request { return f.callAs(hiredArtisan) }},
	{"listWalletTransactions", anyUser, func(f *fixture) request { return f.callAs(hiredArtisan) }},
	{"saveBankAccount", ownAccount, func(f *fixture) request {
		return newRequest(f.createUser()).
			withBody(object{"bank_code": "058", "account_number": "0123456789", "account_name": "Ada Obi", "password": devserver.Password})
	}},
	{"createWithdrawal", ownAccount, func(f *fixture) request {
		return f.callAs(hiredArtisan).withBody(object{"id": uuid.New(), "amount_kobo": 100_000})
	}},

	{"getPortfolioReport", anyUser, func(f *fixture) request { return f.buildReportRequest(landlord) }},
	{"downloadPortfolioReport", anyUser, func(f *fixture) request { return f.buildReportRequest(landlord) }},
	{"getEarningsReport", anyUser, func(f *fixture) request { return f.buildReportRequest(hiredArtisan) }},
	{"downloadEarningsReport", anyUser, func(f *fixture) request { return f.buildReportRequest(hiredArtisan) }},
	{"listPropertyOwners", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"downloadOwnerStatement", teamOnly, func(f *fixture) request {
		return f.callAs(landlord).withQuery("property_id=%s&month=%s", f.propertyID, f.today.Format(monthLayout))
	}},
}

func (f *fixture) buildReportRequest(caller actor) request {
	return f.callAs(caller).withQuery("from=%s&to=%s", f.today.Format(monthLayout), f.today.AddMonths(1).Format(monthLayout))
}

// createCharge returns the reference of an unpaid charge.
func (f *fixture) createCharge() string {
	return *testserver.DecodeBody[api.Escrow](f.t, f.createQuotedRequest().AcceptQuote(f.t)).GatewayRef
}

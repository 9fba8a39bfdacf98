package access_test

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/payment/banktransfer"
	"ulofix/server/tests/testserver"
)

var adminEntries = []entry{
	{"signInAdmin", public, func(f *fixture) request {
		const password = "an admin's password"
		account, err := f.server.Services.Admins.CreateAdmin(f.t.Context(), generateEmail(), "Segun Ojo", password)
		require.NoError(f.t, err)
		return f.callAs(anonymous).withBody(object{"email": account.Email, "password": password})
	}},
	{"signOutAdmin", adminOnly, func(f *fixture) request { return newRequest(f.signInSecondAdmin()) }},
	{"getCurrentAdmin", adminOnly, buildAdminRequest},
	{"getDashboard", adminOnly, buildAdminRequest},
	{"listAuditEntries", adminOnly, buildAdminRequest},
	{"lookUpRecords", adminOnly, func(f *fixture) request { return f.callAs(admin).withQuery("search=Test") }},
	{"listLedgerTransfers", adminOnly, func(f *fixture) request { return f.callAs(admin).withQuery("account_id=%s", f.disputedJob.escrowID) }},

	{"listVerificationCases", adminOnly, buildAdminRequest},
	{"verifyProfessional", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createApplicant(), "artisan") }},
	{"rejectProfessional", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createApplicant(), "artisan").withBody(reasonBody) }},
	{"revokeProfessional", adminOnly, func(f *fixture) request {
		return f.callAs(admin, f.server.CreateArtisan(f.t).ID, "artisan").withBody(reasonBody)
	}},

	{"listAdvanceCases", adminOnly, buildAdminRequest},
	{"approveAdvance", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createAdvance()) }},
	{"rejectAdvance", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createAdvance()).withBody(reasonBody) }},

	{"listDisputes", adminOnly, buildAdminRequest},
	{"getEscrowCase", adminOnly, func(f *fixture) request { return f.callAs(admin, f.disputedJob.escrowID) }},
	{"listCaseMessages", adminOnly, func(f *fixture) request { return f.callAs(admin, f.disputedJob.escrowID) }},
	{"resolveDispute", adminOnly, func(f *fixture) request {
		return f.callAs(admin, f.createDispute()).withBody(object{"resolution_kobo_to_client": 100, "note": "Most of the work is sound."})
	}},
	{"listUnconfirmedEscrows", adminOnly, buildAdminRequest},
	{"releaseUnconfirmedEscrow", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createUnconfirmedEscrow()) }},
	{"disputeUnconfirmedEscrow", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createUnconfirmedEscrow()).withBody(reasonBody) }},

	{"listBankCredits", adminOnly, buildAdminRequest},
	{"recordBankCredit", adminOnly, func(f *fixture) request { return f.callAs(admin).withBody(buildCreditBody()) }},
	{"voidBankCredit", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createUnmatchedCredit()) }},
	{"matchBankCredit", adminOnly, func(f *fixture) request {
		return newRequest(f.signInSecondAdmin(), f.createUnmatchedCredit()).withBody(object{"reference": f.createBankCharge()})
	}},
	{"listBankPayouts", adminOnly, buildAdminRequest},
	{"claimPayout", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createPayout()) }},
	{"releasePayoutClaim", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createClaimedPayout()) }},
	{"markPayoutFailed", adminOnly, func(f *fixture) request { return f.callAs(admin, f.createClaimedPayout()).withBody(reasonBody) }},
	{"markPayoutPaid", adminOnly, func(f *fixture) request {
		return f.callAs(admin, f.createClaimedPayout()).withBody(object{"bank_transaction_id": "NIP0001"})
	}},
}

func buildAdminRequest(f *fixture) request { return f.callAs(admin) }

func (f *fixture) signInSecondAdmin() *testserver.User {
	return &testserver.User{Client: f.server.SignInSecondAdmin(f.t)}
}

func (f *fixture) createApplicant() uuid.UUID {
	return f.server.CreateUnverifiedProfessional(f.t, api.ProfessionalKindArtisan).ID
}

func (f *fixture) createAdvance() uuid.UUID {
	return f.postAction(hiredArtisan, "jobs", f.createFundedJob().jobID, "advances", object{"amount_kobo": 100})
}

// createUnconfirmedEscrow backdates one escrow, because moving the clock would age the whole fixture.
func (f *fixture) createUnconfirmedEscrow() uuid.UUID {
	escrowID, session := f.createDoneJob().escrowID, f.server.NewSession(f.t)
	require.NoError(f.t, session.Model(&escrow.Escrow{ID: escrowID}).Update("confirmation_requested_at", session.Now.Add(-escrow.ConfirmationPeriod)).Error)
	return escrowID
}

func buildCreditBody() object {
	return object{"bank_transaction_id": uuid.NewString(), "reference": "For plumbing", "amount_kobo": 100}
}

func (f *fixture) createUnmatchedCredit() uuid.UUID {
	return f.createRecord(admin, "/admin/bank-credits", buildCreditBody())
}

// createBankCharge and createPayout call the bank-transfer gateway directly, because the server runs on the fake.
func (f *fixture) createBankCharge() string {
	reference := f.createCharge()
	_, err := (&banktransfer.Gateway{DB: f.server.DB}).StartCharge(f.t.Context(), reference, uuid.Nil, supplierPriceKobo)
	require.NoError(f.t, err)
	return reference
}

func (f *fixture) createPayout() uuid.UUID {
	payoutID := uuid.New()
	_, err := (&banktransfer.Gateway{DB: f.server.DB}).Payout(f.t.Context(), payoutID.String(), api.BankAccount{AccountNumber: privateAccountNumber}, 100_000)
	require.NoError(f.t, err)
	return payoutID
}

func (f *fixture) createClaimedPayout() uuid.UUID {
	return f.postAction(admin, "admin/payouts", f.createPayout(), "claim", nil)
}

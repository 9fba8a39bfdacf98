package portfolio_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestRentDueDates(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	testCases := map[string]struct {
		cycle              api.RentCycle
		startDate, endDate string
		expected           []string
	}{
		"monthly rent clamps to the end of the month": {api.RentCycleMonthly, "2027-01-31", "2027-04-29", []string{"2027-01-31", "2027-02-28", "2027-03-31"}},
		"yearly rent clamps a leap day":               {api.RentCycleYearly, "2028-02-29", "2030-02-27", []string{"2028-02-29", "2029-02-28"}},
		"the last day starts no new period":           {api.RentCycleYearly, "2027-03-01", "2028-03-01", []string{"2027-03-01"}},
		"a lease of one day owes one period":          {api.RentCycleMonthly, "2027-03-01", "2027-03-01", []string{"2027-03-01"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture.unit = fixture.server.CreateUnit(t, fixture.landlord, fixture.property.ID)
			request := fixture.buildMonthlyRequest(t)
			request.RentCycle = testCase.cycle
			request.StartDate, request.EndDate = lo.Must(calendar.ParseDate(testCase.startDate)), lo.Must(calendar.ParseDate(testCase.endDate))

			dueDates := getLeaseDetail(t, fixture.landlord, fixture.createLease(t, request).ID).DueDates

			require.Equal(t, testCase.expected, lo.Map(dueDates, func(date calendar.Date, _ int) string { return date.String() }))
		})
	}
}

// Every start day of two years, one of them a leap year, against days before, in and after the lease.
const countPeriodMismatchesSQL = `
	SELECT count(*)
	FROM (SELECT DATE '2027-01-01' + day_index AS start_date FROM generate_series(0, 730) AS day_index) AS starts,
		unnest(ARRAY['monthly', 'yearly']) AS cycle,
		unnest(ARRAY[-400, -1, 0, 27, 28, 29, 30, 31, 59, 60, 364, 365, 366, 900]) AS elapsed_days
	WHERE count_rent_periods(start_date, start_date + 400, cycle, start_date + elapsed_days) <> (
		SELECT count(*) FROM generate_series(0, 14) AS period_index
		WHERE add_rent_periods(start_date, cycle, period_index) <= start_date + least(elapsed_days, 399))`

func TestPeriodCountAgreesWithListedDueDates(t *testing.T) {
	t.Parallel()
	var mismatchCount int64

	require.NoError(t, testserver.New(t).NewSession(t).Raw(countPeriodMismatchesSQL).Scan(&mismatchCount).Error)

	require.Zero(t, mismatchCount)
}

func TestArrearsOutliveTheLease(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	_, current := fixture.server.AddTenant(t, fixture.landlord, fixture.unit.ID)
	fixture.recordRent(t, current.ID, 900_000*money.Naira)

	ended := testserver.DecodeBody[api.Lease](t, fixture.endLease(t, current.ID, fixture.getToday(t)))

	require.Equal(t, api.LeaseStatusEnded, ended.Status)
	require.Equal(t, 300_000*money.Naira, ended.ArrearsKobo)
	require.Equal(t, 300_000*money.Naira, getProperty(t, fixture.landlord, fixture.property.ID).ArrearsKobo)
	require.Equal(t, []uuid.UUID{current.ID}, listIDs(t, fixture.landlord, "/leases?filter=rent_due"))
}

func TestRentIsTrackedForTenantWhoNeverJoins(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.StartDate = request.StartDate.AddMonths(-2)
	invited := fixture.createLease(t, request)

	fixture.recordRent(t, invited.ID, 120_000*money.Naira)

	require.Equal(t, 180_000*money.Naira, getLeaseDetail(t, fixture.landlord, invited.ID).Lease.ArrearsKobo)
}

func TestAdvancePaymentMovesNextDueDate(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.createLease(t, fixture.buildMonthlyRequest(t))

	fixture.recordRent(t, invited.ID, 300_000*money.Naira)

	actual := getLeaseDetail(t, fixture.landlord, invited.ID).Lease
	require.Zero(t, actual.ArrearsKobo)
	require.Equal(t, new(invited.StartDate.AddMonths(3)), actual.NextDueDate)
}

func TestConcurrentPaymentRetriesCountOnce(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, "ada@ulofix.test")
	request := fixture.buildPaymentRequest(t, testserver.YearlyRentKobo)

	responses := testserver.SendConcurrently(3, func(int) *testserver.Response { return postPayment(t, fixture.landlord, invited.ID, request) })

	require.Equal(t, 3, testserver.CountSuccesses(responses))
	require.Equal(t, testserver.YearlyRentKobo, getLeaseDetail(t, fixture.landlord, invited.ID).Lease.PaidKobo)
}

func TestPaymentIDCannotBeReusedForAnotherAmount(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, "ada@ulofix.test")
	request := fixture.buildPaymentRequest(t, 2*money.Naira)
	request.ID = fixture.recordRent(t, invited.ID, money.Naira).ID

	require.Equal(t, "id_conflict", postPayment(t, fixture.landlord, invited.ID, request).Error.Code)
}

func TestPaymentAboveRemainingRentIsRefused(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, "ada@ulofix.test")
	fixture.recordRent(t, invited.ID, 900_000*money.Naira)

	response := postPayment(t, fixture.landlord, invited.ID, fixture.buildPaymentRequest(t, 300_000*money.Naira+1))

	require.Equal(t, "Only ₦300,000.00 is left to pay on this lease.", response.GetFieldError("amount_kobo"))
	require.Len(t, getLeaseDetail(t, fixture.landlord, invited.ID).Payments, 1)
}

func TestPaymentDatedInFutureIsRefused(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildPaymentRequest(t, money.Naira)
	request.PaidOn = request.PaidOn.AddDays(2)

	response := postPayment(t, fixture.landlord, fixture.inviteTenant(t, "ada@ulofix.test").ID, request)

	require.Equal(t, "future_payment", response.Error.Code)
}

func TestVoidingTwiceRestoresArrearsOnce(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invited := fixture.inviteTenant(t, "ada@ulofix.test")
	fixture.recordRent(t, invited.ID, 900_000*money.Naira)
	path := fmt.Sprintf("/rent-payments/%s/void", fixture.recordRent(t, invited.ID, 300_000*money.Naira).ID)

	responses := testserver.SendConcurrently(2, func(int) *testserver.Response { return fixture.landlord.Post(t, path, nil) })

	require.Equal(t, 2, testserver.CountSuccesses(responses))
	require.Equal(t, 300_000*money.Naira, getLeaseDetail(t, fixture.landlord, invited.ID).Lease.ArrearsKobo)
}

func TestArrearsAsOfDateCountOnlyPaymentsMadeByThen(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.StartDate = request.StartDate.AddMonths(-3)
	invited := fixture.createLease(t, request)
	backdated := api.CreateRentPaymentRequest{ID: uuid.New(), AmountKobo: 40_000 * money.Naira, PaidOn: request.StartDate}
	postPayment(t, fixture.landlord, invited.ID, backdated).RequireSuccess(t)
	fixture.recordRent(t, invited.ID, 360_000*money.Naira)

	actual := lo.Must(lease.ListArrears(fixture.server.NewSession(t), database.UUIDArray{fixture.property.ID}, request.StartDate.AddMonths(1)))

	require.Len(t, actual, 1)
	require.Equal(t, 160_000*money.Naira, actual[0].ArrearsKobo)
}

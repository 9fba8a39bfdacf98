package lease

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

const maxPaymentsPerLease = 1000

var (
	errPaymentNotFound = apperror.NewNotFound("rent_payment_not_found", "We could not find that rent payment.")
	errFuturePayment   = apperror.NewInvalidField("future_payment", "paid_on", "Choose today or an earlier day.")
	errTooManyPayments = apperror.NewConflict("too_many_rent_payments", fmt.Sprintf("A lease can have up to %d payments.", maxPaymentsPerLease))
)

// RentPayment is rent that was paid outside the app. It moves no money in the ledger.
type RentPayment struct {
	ID            uuid.UUID
	LeaseID       uuid.UUID
	ReceiptNumber int64 `gorm:"->"`
	AmountKobo    money.Kobo
	PaidOn        calendar.Date
	Note          string
	RecordedBy    uuid.UUID
	VoidedAt      *time.Time
	CreatedAt     time.Time
}

// CreateRentPayment records a part, full or advance payment, up to the rent of the whole lease.
func (s *Service) CreateRentPayment(ctx context.Context, userID, leaseID uuid.UUID, request api.CreateRentPaymentRequest) (api.RentPayment, error) {
	payment := RentPayment{
		ID:         request.ID,
		LeaseID:    leaseID,
		AmountKobo: request.AmountKobo,
		PaidOn:     request.PaidOn,
		Note:       strings.TrimSpace(lo.FromPtr(request.Note)),
		RecordedBy: userID,
	}
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.RentPayment, error) {
		row, err := lockAuthorizedLease(tx, userID, leaseID, api.LeaseActionRecordPayment)
		if err != nil {
			return api.RentPayment{}, err
		}
		if err := recordPayment(tx, row, payment); err != nil {
			return api.RentPayment{}, err
		}
		stored, err := getPayment(tx, payment.ID)
		if err == nil && !payment.matchesStored(stored) {
			return api.RentPayment{}, apperror.ErrIDConflict
		}
		return stored, err
	})
}

func (p *RentPayment) matchesStored(stored api.RentPayment) bool {
	return p.LeaseID == stored.LeaseID && p.AmountKobo == stored.AmountKobo && p.PaidOn == stored.PaidOn &&
		p.Note == stored.Note && p.RecordedBy == stored.RecordedBy.ID
}

func recordPayment(tx *database.Session, row *leaseRow, payment RentPayment) error {
	if payment.PaidOn.After(tx.GetToday()) {
		return errFuturePayment
	}
	if isInserted, err := database.InsertIfAbsent(tx, &payment); err != nil || !isInserted {
		return err
	}
	totals, err := addToPaidTotal(tx, row.ID, payment.AmountKobo)
	if err != nil {
		return err
	}
	if totals.PaymentCount > maxPaymentsPerLease {
		return errTooManyPayments
	}
	if remainingKobo := max(totals.TermRentKobo-row.PaidKobo, 0); payment.AmountKobo > remainingKobo {
		message := fmt.Sprintf("Only %s is left to pay on this lease.", money.FormatNaira(remainingKobo))
		return apperror.NewInvalidField("rent_overpaid", "amount_kobo", message)
	}
	return row.notifyTenant(tx, "Your rent receipt is ready", fmt.Sprintf("%s was recorded for %s.", money.FormatNaira(payment.AmountKobo), row.formatUnit()))
}

// VoidRentPayment takes paymentID out of its lease's total. The payment stays listed, marked as voided.
func (s *Service) VoidRentPayment(ctx context.Context, userID, paymentID uuid.UUID) (api.RentPayment, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.RentPayment, error) {
		payment, _, err := DescribeRentPayment(tx, userID, paymentID)
		if err != nil {
			return api.RentPayment{}, err
		}
		row, err := lockAuthorizedLease(tx, userID, payment.LeaseID, api.LeaseActionRecordPayment)
		if err != nil {
			return api.RentPayment{}, err
		}
		payment.IsVoided = true
		return payment, voidPayment(tx, row, payment)
	})
}

func voidPayment(tx *database.Session, row *leaseRow, payment api.RentPayment) error {
	result := tx.Exec("UPDATE rent_payments SET voided_at = ? WHERE id = ? AND voided_at IS NULL", tx.Now, payment.ID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if _, err := addToPaidTotal(tx, row.ID, -payment.AmountKobo); err != nil {
		return err
	}
	body := fmt.Sprintf("Receipt %s for %s no longer counts towards your rent.", payment.ReceiptNumber, money.FormatNaira(payment.AmountKobo))
	return row.notifyTenant(tx, "A rent payment was voided", body)
}

type paymentTotals struct {
	TermRentKobo money.Kobo
	PaymentCount int
}

const addToPaidTotalSQL = `
	UPDATE leases SET paid_kobo = paid_kobo + ? WHERE id = ?
	RETURNING calculate_rent_due(leases, end_date) AS term_rent_kobo,
		(SELECT count(*) FROM rent_payments WHERE lease_id = leases.id) AS payment_count`

func addToPaidTotal(tx *database.Session, leaseID uuid.UUID, amountKobo money.Kobo) (*paymentTotals, error) {
	return database.GetRow[paymentTotals](tx.Raw(addToPaidTotalSQL, amountKobo, leaseID), ErrNotFound)
}

// insertOpeningPayments dates imported rent at the start of its lease, so that it does not inflate this month's statement.
func insertOpeningPayments(tx *database.Session, userID uuid.UUID, leases []Lease) error {
	today := tx.GetToday()
	payments := lo.FilterMap(leases, func(lease Lease, _ int) (RentPayment, bool) {
		return RentPayment{
			ID:         database.NewID(),
			LeaseID:    lease.ID,
			AmountKobo: lease.PaidKobo,
			PaidOn:     lo.Ternary(lease.StartDate.After(today), today, lease.StartDate),
			Note:       "Rent paid before the import",
			RecordedBy: userID,
		}, lease.PaidKobo > 0
	})
	return tx.CreateInBatches(payments, insertBatchSize).Error
}

// DescribeRentPayment returns paymentID and its lease to a user who may see that lease.
func DescribeRentPayment(session *database.Session, userID, paymentID uuid.UUID) (api.RentPayment, api.Lease, error) {
	payment, err := getPayment(session, paymentID)
	if err != nil {
		return api.RentPayment{}, api.Lease{}, err
	}
	lease, err := DescribeLease(session, userID, payment.LeaseID)
	if apperror.IsNotFound(err) {
		return api.RentPayment{}, api.Lease{}, errPaymentNotFound
	}
	return payment, lease, err
}

func getPayment(session *database.Session, paymentID uuid.UUID) (api.RentPayment, error) {
	payments, err := findPayments(session.Where("rent_payments.id = ?", paymentID))
	if err == nil && len(payments) == 0 {
		return api.RentPayment{}, errPaymentNotFound
	}
	return lo.FirstOrEmpty(payments), err
}

// FormatReceiptNumber returns RentPayment.ReceiptNumber as users see it.
func FormatReceiptNumber(receiptNumber int64) string { return fmt.Sprintf("RENT-%06d", receiptNumber) }

func findPayments(conditions *gorm.DB) ([]api.RentPayment, error) {
	type paymentRow struct {
		RentPayment
		RecorderName string
	}
	var rows []paymentRow
	err := conditions.Table("rent_payments").Select("rent_payments.*, users.name AS recorder_name").
		Joins("JOIN users ON users.id = recorded_by").Order("paid_on DESC, receipt_number DESC").Find(&rows).Error
	return lo.Map(rows, func(row paymentRow, _ int) api.RentPayment {
		return api.RentPayment{
			ID:            row.ID,
			LeaseID:       row.LeaseID,
			AmountKobo:    row.AmountKobo,
			PaidOn:        row.PaidOn,
			Note:          row.Note,
			ReceiptNumber: FormatReceiptNumber(row.ReceiptNumber),
			RecordedBy:    user.NewPerson(row.RecordedBy, row.RecorderName),
			IsVoided:      row.VoidedAt != nil,
		}
	}), err
}

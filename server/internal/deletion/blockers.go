package deletion

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/wallet"
)

const maxListedEscrows = 20

// A tenant who reported a job is a party to its escrow, whoever paid.
const isUnsettledForUserSQL = `
	status IN ('pending_payment', 'held', 'partially_released', 'disputed')
	AND (payer_id = @user_id OR payee_id = @user_id
		OR job_id = ANY(ARRAY(SELECT id FROM jobs WHERE occupant_id = @user_id AND requester_id = @user_id)))`

// listBlockers returns every reason why erasing userID now could strand money.
func listBlockers(session *database.Session, userID uuid.UUID, balances api.Wallet) ([]api.DeletionBlocker, error) {
	var escrows []escrow.Escrow
	err := session.Where(isUnsettledForUserSQL, sql.Named("user_id", userID)).Order("created_at").Limit(maxListedEscrows).Find(&escrows).Error
	if err != nil {
		return nil, fmt.Errorf("list unsettled escrows of user %s: %w", userID, err)
	}

	blockers := []api.DeletionBlocker{}
	for _, unsettled := range escrows {
		blockers = append(blockers, describeEscrowBlocker(unsettled))
	}
	return append(blockers, listWalletBlockers(balances)...), nil
}

func describeEscrowBlocker(unsettled escrow.Escrow) api.DeletionBlocker {
	blocker := api.DeletionBlocker{Link: new(deeplink.BuildRefLink(unsettled.RefType, unsettled.RefID))}
	amount := money.FormatNaira(unsettled.GetBalance())
	switch unsettled.Status {
	case api.EscrowStatusPendingPayment:
		blocker.Code, blocker.Message = "checkout_open", fmt.Sprintf("A payment for “%s” has been started and not finished.", unsettled.Title)
	case api.EscrowStatusDisputed:
		blocker.Code, blocker.Message = "escrow_disputed", fmt.Sprintf("%s for “%s” is in dispute.", amount, unsettled.Title)
	default:
		blocker.Code, blocker.Message = "escrow_held", fmt.Sprintf("%s is held in escrow for “%s”.", amount, unsettled.Title)
	}
	return blocker
}

func listWalletBlockers(balances api.Wallet) []api.DeletionBlocker {
	var blockers []api.DeletionBlocker
	if balances.PendingWithdrawalKobo > 0 {
		blockers = append(blockers, api.DeletionBlocker{
			Code:    "withdrawal_pending",
			Message: fmt.Sprintf("%s is still on its way to your bank.", money.FormatNaira(balances.PendingWithdrawalKobo)),
			Link:    new(deeplink.Wallet),
		})
	}
	if payoutError, isRefused := errors.AsType[*apperror.Error](wallet.CheckPayoutAllowed(balances)); isRefused && balances.BalanceKobo > 0 {
		blockers = append(blockers, api.DeletionBlocker{
			Code:    payoutError.Code,
			Message: fmt.Sprintf("We must first pay out the %s in your wallet. %s", money.FormatNaira(balances.BalanceKobo), payoutError.Message),
			Link:    new(deeplink.Wallet),
		})
	}
	return blockers
}

package order

import (
	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/professional"
)

const (
	maxSentQuotes        = 10
	maxQuotesPerSupplier = 10
)

// supplierAccess is the part that a supplier has in a request that they can see.
type supplierAccess struct {
	professional.Profile
	IsInvited     bool
	OwnQuoteCount int
	HasSentQuote  bool
	// IsJobClient means that the supplier is on the client's side of the request's job.
	IsJobClient bool
}

const supplierAccessSQL = `
	SELECT professional_profiles.*, own_quotes.*,
		EXISTS (SELECT FROM supplier_invitations WHERE request_id = @request_id AND supplier_id = @user_id) AS is_invited
	FROM professional_profiles, (
		SELECT count(*) AS own_quote_count, coalesce(bool_or(status = 'sent'), false) AS has_sent_quote
		FROM supplier_quotes WHERE request_id = @request_id AND supplier_id = @user_id
	) AS own_quotes
	WHERE user_id = @user_id AND kind = 'supplier'`

// getSupplierAccess returns errRequestNotFound unless userID has quoted on the request,
// or is a verified supplier who is in range or invited.
func (r *Request) getSupplierAccess(session *database.Session, userID uuid.UUID) (*supplierAccess, error) {
	query := session.Raw(supplierAccessSQL, map[string]any{"request_id": r.ID, "user_id": userID})
	access, err := database.GetRow[supplierAccess](query, errRequestNotFound)
	if err != nil {
		return nil, err
	}
	isInRange := access.CoversPoint(r.getMatchingPoint(), r.CreatedAt)
	isMatched := access.Verification == api.VerificationVerified && (isInRange || access.IsInvited)
	if !isMatched && access.OwnQuoteCount == 0 {
		return nil, errRequestNotFound
	}
	job, err := getJobAccess(session, r.JobID, userID)
	access.IsJobClient = job.isClient()
	return access, err
}

func (a *supplierAccess) authorizeQuote(request *Request) error {
	switch {
	case a.Verification != api.VerificationVerified:
		return professional.ErrNotVerified
	case a.UserID == request.BuyerID || a.IsJobClient:
		return errOwnRequest
	case !request.isOpen():
		return errRequestClosed
	case a.HasSentQuote:
		return errAlreadyQuoted
	case request.QuoteCount >= maxSentQuotes:
		return errTooManyQuotes
	case a.OwnQuoteCount >= maxQuotesPerSupplier:
		return errTooManyRevisions
	}
	return nil
}

// lockOwnOpenRequest locks requestID for a command that only its buyer may run, and only while it is open.
func lockOwnOpenRequest(tx *database.Session, userID, requestID uuid.UUID) (*Request, error) {
	request, err := lockRequest(tx, requestID)
	if err != nil {
		return nil, err
	}
	if userID != request.BuyerID {
		if _, err := request.getSupplierAccess(tx, userID); err != nil {
			return nil, err
		}
		return nil, errNotBuyer
	}
	if !request.isOpen() {
		return nil, errRequestClosed
	}
	return request, nil
}

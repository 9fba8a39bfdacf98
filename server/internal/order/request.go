package order

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/property"
)

// Request is a list of materials that a buyer wants priced.
// Its lock guards every change to its quotes and orders.
type Request struct {
	ID      uuid.UUID
	BuyerID uuid.UUID
	JobID   *uuid.UUID
	// PropertyID is the property of JobID.
	PropertyID *uuid.UUID
	Title      string
	Items      []api.MaterialItemInput `gorm:"serializer:json"`
	// IsDeliveredToJob means that Location is the job's, which the buyer may not be allowed to see.
	IsDeliveredToJob bool
	property.Location
	Status api.MaterialRequestStatus
	// QuoteCount is the number of sent quotes.
	QuoteCount int
	// OrderID is the funded order.
	OrderID              *uuid.UUID
	AreSuppliersNotified bool
	CreatedAt            time.Time
}

// TableName implements GORM's schema.Tabler.
func (Request) TableName() string { return "material_requests" }

var requestTransitions = map[api.MaterialRequestStatus][]api.MaterialRequestStatus{
	api.MaterialRequestStatusOpen: {api.MaterialRequestStatusQuoted, api.MaterialRequestStatusCancelled},
	api.MaterialRequestStatusQuoted: {
		api.MaterialRequestStatusOpen, api.MaterialRequestStatusQuoted,
		api.MaterialRequestStatusOrdered, api.MaterialRequestStatusCancelled,
	},
}

func getRequest(session *database.Session, requestID uuid.UUID) (*Request, error) {
	return database.GetRow[Request](session.Where("id = ?", requestID), errRequestNotFound)
}

// lockRequest locks the request's property and job, if it has them, and then the request.
// The job's lock guards a job checkout that also pays for one of the request's orders.
func lockRequest(tx *database.Session, requestID uuid.UUID) (*Request, error) {
	parents, err := database.GetRow[Request](tx.Select("job_id", "property_id").Where("id = ?", requestID), errRequestNotFound)
	if err != nil {
		return nil, err
	}
	if parents.PropertyID != nil {
		if _, err := property.LockPropertyForShare(tx, *parents.PropertyID); err != nil {
			return nil, err
		}
	}
	if parents.JobID != nil {
		if err := tx.Exec("SELECT FROM jobs WHERE id = ? FOR NO KEY UPDATE", *parents.JobID).Error; err != nil {
			return nil, fmt.Errorf("lock job %s: %w", *parents.JobID, err)
		}
	}
	return database.GetRow[Request](tx.Clauses(database.ForUpdate).Where("id = ?", requestID), errRequestNotFound)
}

func (r *Request) isOpen() bool {
	return r.Status == api.MaterialRequestStatusOpen || r.Status == api.MaterialRequestStatusQuoted
}

func (r *Request) getPoint() geo.Point { return geo.Point{Lat: r.Lat, Lng: r.Lng} }

// getMatchingPoint rounds a job's point, because an artisan who may not see it can copy it into new requests at will.
func (r *Request) getMatchingPoint() geo.Point {
	if r.IsDeliveredToJob {
		return geo.RoundPoint(r.getPoint())
	}
	return r.getPoint()
}

// setQuoteCount records the number of sent quotes, which decides between open and quoted.
func (r *Request) setQuoteCount(tx *database.Session, quoteCount int) error {
	status := api.MaterialRequestStatusQuoted
	if quoteCount == 0 {
		status = api.MaterialRequestStatusOpen
	}
	return r.changeStatus(tx, status, map[string]any{"quote_count": quoteCount})
}

// closeRequest moves the request to a final status, and declines the quotes that are still sent.
func (r *Request) closeRequest(tx *database.Session, status api.MaterialRequestStatus, orderID *uuid.UUID) error {
	if err := r.changeStatus(tx, status, map[string]any{"quote_count": 0, "order_id": orderID}); err != nil {
		return err
	}
	var supplierIDs []uuid.UUID
	err := tx.Raw("UPDATE supplier_quotes SET status = 'declined' WHERE request_id = ? AND status = 'sent' RETURNING supplier_id", r.ID).
		Scan(&supplierIDs).Error
	if err != nil {
		return fmt.Errorf("decline quotes of material request %s: %w", r.ID, err)
	}
	return r.notifyUsers(tx, buildQuoteDeclinedMessage(r), supplierIDs...)
}

func (r *Request) changeStatus(tx *database.Session, status api.MaterialRequestStatus, columns map[string]any) error {
	if !slices.Contains(requestTransitions[r.Status], status) {
		return errRequestClosed
	}
	columns["status"] = status
	if err := tx.Model(r).Updates(columns).Error; err != nil {
		return fmt.Errorf("mark material request %s as %s: %w", r.ID, status, err)
	}
	return nil
}

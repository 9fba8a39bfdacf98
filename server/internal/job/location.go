package job

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/property"
)

var (
	errLocationRequired = apperror.NewInvalidField("location_required", "address", "Choose a property or enter the address.")
	errPropertyRequired = apperror.NewInvalidField("property_required", "property_id", "Choose the property that this unit is in.")
)

// resolveLocation sets where the job is and who its occupant is.
func (j *Job) resolveLocation(tx *database.Session, request api.CreateJobRequest) error {
	switch {
	case request.PropertyID != nil:
		return j.resolveProperty(tx, *request.PropertyID, request.UnitID)
	case request.UnitID != nil:
		return errPropertyRequired
	case request.Address == nil:
		return errLocationRequired
	}
	location, err := property.ResolveLocation(*request.Address, request.Lat, request.Lng)
	j.Address, j.AreaName, j.Lat, j.Lng = location.Address, location.AreaName, location.Lat, location.Lng
	j.OccupantID = &j.RequesterID
	return err
}

// resolveProperty returns property.ErrNotFound unless the requester has access to propertyID
// or is the current tenant of unitID.
func (j *Job) resolveProperty(tx *database.Session, propertyID uuid.UUID, unitID *uuid.UUID) error {
	site, err := property.LockPropertyForShare(tx, propertyID)
	if err != nil {
		return err
	}
	access, hasAccess, err := property.FindAccess(tx, j.RequesterID, propertyID)
	if err != nil {
		return err
	}
	isUnitArchived := false
	if unitID != nil {
		unit, err := database.GetRow[property.Unit](tx.Where("id = ? AND property_id = ?", unitID, propertyID), property.ErrNotFound)
		if err != nil {
			return err
		}
		if j.OccupantID, err = lease.FindCurrentTenantID(tx, unit.ID); err != nil {
			return err
		}
		isUnitArchived = unit.ArchivedAt != nil
	}

	isTenant := isSameID(j.OccupantID, j.RequesterID)
	switch {
	case !hasAccess && !isTenant:
		return property.ErrNotFound
	case site.ArchivedAt != nil:
		return property.ErrArchived
	case isUnitArchived:
		return property.ErrUnitArchived
	case isTenant && !access.IsApprover:
		j.Status = api.JobStatusAwaitingOwnerApproval
	}
	j.PropertyID, j.UnitID = &propertyID, unitID
	j.Address, j.AreaName, j.Lat, j.Lng = site.Address, site.AreaName, site.Lat, site.Lng
	return nil
}

func (j *Job) hasRequestedLocation(request api.CreateJobRequest) bool {
	if request.PropertyID != nil {
		return isSameID(j.PropertyID, *request.PropertyID) && lo.FromPtr(j.UnitID) == lo.FromPtr(request.UnitID)
	}
	location, err := property.ResolveLocation(lo.FromPtr(request.Address), request.Lat, request.Lng)
	return err == nil && j.PropertyID == nil && j.Address == location.Address && j.Lat == location.Lat && j.Lng == location.Lng
}

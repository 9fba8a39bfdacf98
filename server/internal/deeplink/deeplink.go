// Package deeplink builds the ulofix:// links that open the app's screens.
package deeplink

import (
	"github.com/google/uuid"

	"ulofix/server/api"
)

const scheme = "ulofix://"

// Links to the screens that take no parameter.
const (
	Wallet          = scheme + "wallet"
	Approvals       = scheme + "approvals"
	Invitations     = scheme + "invitations"
	Team            = scheme + "team"
	AccountDeletion = scheme + "account-deletion"
)

// Resource is the path segment of a screen that shows one record.
type Resource string

// The resources that have a screen. The id of a Checkout link is that of the escrow.
const (
	Job             Resource = "jobs"
	Order           Resource = "orders"
	MaterialRequest Resource = "material-requests"
	Checkout        Resource = "checkouts"
	Dispute         Resource = "disputes"
	Thread          Resource = "threads"
	Lease           Resource = "leases"
	Property        Resource = "properties"
)

// BuildLink returns the link to the record id of resource.
func BuildLink(resource Resource, id uuid.UUID) string {
	return scheme + string(resource) + "/" + id.String()
}

// BuildRefLink returns the link to the job or order that an escrow refers to.
func BuildRefLink(refType api.RefType, refID uuid.UUID) string {
	if refType == api.RefTypeOrder {
		return BuildLink(Order, refID)
	}
	return BuildLink(Job, refID)
}

// BuildVerificationLink returns the link to the user's own verification status.
func BuildVerificationLink(kind api.ProfessionalKind) string {
	return scheme + "verification/" + string(kind)
}

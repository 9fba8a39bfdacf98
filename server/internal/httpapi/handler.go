// Package httpapi serves the operations of openapi.yaml. Each resource has a file of handlers,
// which pass the request to a service and hold no business rule.
package httpapi

import (
	"ulofix/server/internal/admin"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/backoffice"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/checkout"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deletion"
	"ulofix/server/internal/detail"
	"ulofix/server/internal/dispute"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/importer"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/job"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/media"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/order"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/property"
	"ulofix/server/internal/receipt"
	"ulofix/server/internal/report"
	"ulofix/server/internal/review"
	"ulofix/server/internal/team"
	"ulofix/server/internal/user"
	"ulofix/server/internal/wallet"
)

// Handler implements the generated server interface.
type Handler struct {
	DB            *database.DB
	Admins        *admin.Service
	Auth          *auth.Service
	BackOffice    *backoffice.Service
	Catalog       *catalog.Service
	Chat          *chat.Service
	Checkouts     *checkout.Service
	Deletions     *deletion.Service
	Details       *detail.Service
	Disputes      *dispute.Service
	Escrows       *escrow.Service
	Imports       *importer.Service
	Invitations   *invitation.Service
	Jobs          *job.Service
	Leases        *lease.Service
	Media         *media.Service
	Notifications *notification.Service
	Orders        *order.Service
	Professionals *professional.Service
	Properties    *property.Service
	Receipts      *receipt.Service
	Reports       *report.Service
	Reviews       *review.Service
	Teams         *team.Service
	Users         *user.Service
	Wallets       *wallet.Service
}

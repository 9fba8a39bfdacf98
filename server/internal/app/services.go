package app

import (
	"slices"

	"ulofix/server/internal/admin"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/backoffice"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/checkout"
	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deletion"
	"ulofix/server/internal/detail"
	"ulofix/server/internal/dispute"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/httpapi"
	"ulofix/server/internal/importer"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/job"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/mail"
	"ulofix/server/internal/media"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/order"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/property"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/receipt"
	"ulofix/server/internal/reminder"
	"ulofix/server/internal/report"
	"ulofix/server/internal/review"
	"ulofix/server/internal/task"
	"ulofix/server/internal/team"
	"ulofix/server/internal/user"
	"ulofix/server/internal/wallet"
)

func buildServices(db *database.DB, settings config.Config, dependencies Dependencies) *httpapi.Handler {
	gateway := dependencies.Gateway
	tokenSecret := []byte(settings.TokenSecret)
	signer := &media.Signer{Secret: []byte(settings.MediaURLSecret), PublicURL: settings.HTTP.PublicURL, Clock: dependencies.Clock}
	mediaService := &media.Service{DB: db, Signer: signer, Directory: settings.MediaDirectory}
	checkouts := &checkout.Service{DB: db, Gateway: gateway}
	wallets := &wallet.Service{DB: db, Gateway: gateway}

	return &httpapi.Handler{
		DB: db,
		Admins: &admin.Service{
			DB:         db,
			Tokens:     auth.TokenSigner{Secret: tokenSecret, Audience: "ulofix-admin"},
			BcryptCost: settings.BcryptCost,
		},
		Auth: &auth.Service{
			DB:         db,
			Mailer:     &mail.Sender{Settings: settings.SMTP},
			Tokens:     auth.TokenSigner{Secret: tokenSecret, Audience: "ulofix-app"},
			BcryptCost: settings.BcryptCost,
		},
		BackOffice:    &backoffice.Service{DB: db, Signer: signer, Gateway: gateway, Checkouts: checkouts, Wallets: wallets},
		Catalog:       &catalog.Service{DB: db, Signer: signer},
		Chat:          &chat.Service{DB: db, Signer: signer},
		Checkouts:     checkouts,
		Deletions:     &deletion.Service{DB: db, Media: mediaService},
		Details:       &detail.Service{DB: db, Signer: signer},
		Disputes:      &dispute.Service{DB: db, Signer: signer},
		Escrows:       &escrow.Service{DB: db},
		Imports:       &importer.Service{DB: db},
		Invitations:   &invitation.Service{DB: db},
		Jobs:          &job.Service{DB: db, Signer: signer},
		Leases:        &lease.Service{DB: db},
		Media:         mediaService,
		Notifications: &notification.Service{DB: db, Push: dependencies.PushSender},
		Orders:        &order.Service{DB: db, Signer: signer},
		Professionals: &professional.Service{DB: db, Signer: signer},
		Properties:    &property.Service{DB: db},
		Receipts:      &receipt.Service{DB: db},
		Reports:       &report.Service{DB: db, Media: mediaService},
		Reviews:       &review.Service{DB: db},
		Teams:         &team.Service{DB: db},
		Users:         &user.Service{DB: db},
		Wallets:       wallets,
	}
}

func listTasks(services *httpapi.Handler) []task.Definition {
	outbox := &mail.Outbox{DB: services.DB, Sender: services.Auth.Mailer}
	reminders := &reminder.Service{DB: services.DB}
	return slices.Concat(
		[]task.Definition{ratelimit.NewCleanupTask(services.DB)},
		services.Auth.ListTasks(),
		services.Checkouts.ListTasks(),
		services.Jobs.ListTasks(),
		services.Orders.ListTasks(),
		services.Leases.ListTasks(),
		services.Wallets.ListTasks(),
		reminders.ListTasks(),
		services.Deletions.ListTasks(),
		services.Media.ListTasks(),
		services.BackOffice.ListTasks(),
		// The outboxes are last, so one pass over this list also sends what the other tasks wrote.
		services.Notifications.ListTasks(),
		outbox.ListTasks(),
	)
}

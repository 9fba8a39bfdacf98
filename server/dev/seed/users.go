package seed

import (
	"regexp"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/money"
)

var codePattern = regexp.MustCompile(`\d{6}`)

type userIDs struct {
	client, tenant, landlord, manager, member uuid.UUID
	plumber, secondPlumber, electrician       uuid.UUID
	supplier, secondSupplier                  uuid.UUID
}

// createUsers creates the test logins that dev/README.md lists.
func (s *seeder) createUsers() {
	plumbing := []api.Trade{api.TradePlumbing, api.TradeRoofing, api.TradeBorehole}
	electrical := []api.Trade{api.TradeElectrical, api.TradeGenerator, api.TradeAirConditioning}
	s.users = userIDs{
		client:         s.createUser("client", "Adaeze Okafor", "0912 000 0101", api.RoleClient),
		tenant:         s.createUser("tenant", "Tolu Adébáyọ̀", "0912 000 0102", api.RoleClient),
		landlord:       s.createUser("landlord", "Folake Balogun", "+44 20 7946 0103", api.RoleLandlord),
		manager:        s.createUser("manager", "Chinedu Eze", "0912 000 0104", api.RoleManager, api.RoleClient),
		member:         s.createUser("member", "Halima Sani", "0912 000 0105", api.RoleManager),
		plumber:        s.createUser("artisan", "Emeka Nwosu", "0912 000 0106", api.RoleArtisan),
		secondPlumber:  s.createUser("artisan2", "Sikiru Lawal", "0912 000 0107", api.RoleArtisan),
		electrician:    s.createUser("electrician", "Musa Ibrahim", "0912 000 0108", api.RoleArtisan),
		supplier:       s.createUser("supplier", "Ngozi Umeh", "0912 000 0109", api.RoleSupplier),
		secondSupplier: s.createUser("supplier2", "Bayo Coker", "0912 000 0110", api.RoleSupplier),
	}
	s.createVerifiedProfile(s.users.plumber, api.ProfessionalKindArtisan, "Yaba", plumbing, nil)
	s.createVerifiedProfile(s.users.secondPlumber, api.ProfessionalKindArtisan, "Surulere", plumbing, nil)
	s.createVerifiedProfile(s.users.electrician, api.ProfessionalKindArtisan, "Gbagada", electrical, nil)
	s.createVerifiedProfile(s.users.supplier, api.ProfessionalKindSupplier, "Mushin", nil, new("Umeh Building Supplies"))
	s.createVerifiedProfile(s.users.secondSupplier, api.ProfessionalKindSupplier, "Surulere", nil, new("Coker & Sons Hardware"))

	pendingArtisanID := s.createUser("unverified", "Godwin Etim", "0912 000 0111", api.RoleArtisan)
	s.submitProfile(pendingArtisanID, api.ProfessionalKindArtisan, "Yaba", plumbing, nil)
	lo.Must0(s.Professionals.AddFavourite(s.ctx, s.users.client, s.users.plumber, api.ProfessionalKindArtisan))
	lo.Must0(s.Professionals.AddFavourite(s.ctx, s.users.client, s.users.supplier, api.ProfessionalKindSupplier))
}

func (s *seeder) createUser(login, name, phone string, roles ...api.Role) uuid.UUID {
	email := login + "@ulofix.test"
	signup := lo.Must(s.Auth.SignUp(s.ctx, api.SignUpRequest{Email: email, Password: devserver.Password, Roles: roles}))
	code := codePattern.FindString(s.server.Emails.ListEmails(email)[0].Subject)
	grant := lo.Must(s.Auth.VerifySignup(s.ctx, api.VerifySignupRequest{SignupID: signup.SignupID, Code: code}))
	lo.Must0(s.Professionals.UpdateUser(s.ctx, grant.UserID, api.UpdateUserRequest{Name: &name, Phone: &phone}))
	return grant.UserID
}

func (s *seeder) submitProfile(userID uuid.UUID, kind api.ProfessionalKind, area string, trades []api.Trade, businessName *string) {
	place := geo.GeocodeAddress(area + ", Lagos")[0]
	lo.Must(s.Professionals.SaveProfile(s.ctx, userID, kind, api.SaveProfessionalProfileRequest{
		Trades:       &trades,
		BusinessName: businessName,
		Lat:          place.Lat,
		Lng:          place.Lng,
		RadiusKm:     20,
		DocumentIDs:  &[]uuid.UUID{s.uploadImage(userID, api.MediaPurposeIDDocument, "id-card")},
	}))
}

func (s *seeder) createVerifiedProfile(userID uuid.UUID, kind api.ProfessionalKind, area string, trades []api.Trade, businessName *string) {
	s.submitProfile(userID, kind, area, trades, businessName)
	lo.Must(s.BackOffice.VerifyProfessional(s.ctx, s.adminID, userID, kind, nil))
}

func (s *seeder) createWithdrawal() {
	lo.Must(s.Wallets.SaveBankAccount(s.ctx, s.users.plumber, api.SaveBankAccountRequest{
		BankCode: "058", AccountNumber: "0123456789", AccountName: "Emeka Nwosu", Password: devserver.Password,
	}))
	withdrawal := lo.Must(s.Wallets.CreateWithdrawal(s.ctx, s.users.plumber, api.CreateWithdrawalRequest{ID: uuid.New(), AmountKobo: 40_000 * money.Naira}))
	lo.Must0(s.server.Gateway.MarkSucceeded(withdrawal.ID.String()))
	lo.Must0(s.Wallets.SyncWithdrawal(s.ctx, withdrawal.ID))
}

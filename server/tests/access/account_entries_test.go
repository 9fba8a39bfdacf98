package access_test

import (
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

const codeLength = 6

var accountEntries = []entry{
	{"getHealth", public, func(f *fixture) request { return f.callAs(anonymous) }},
	{"getReadiness", public, func(f *fixture) request { return f.callAs(anonymous) }},
	{"signUp", public, func(f *fixture) request { return f.callAs(anonymous).withBody(buildSignUpBody(generateEmail())) }},
	{"resendSignupCode", public, func(f *fixture) request {
		return f.callAs(anonymous).withBody(object{"signup_id": f.startSignup(generateEmail())})
	}},
	{"verifySignup", public, func(f *fixture) request {
		email := generateEmail()
		signupID := f.startSignup(email)
		return f.callAs(anonymous).withBody(object{"signup_id": signupID, "code": f.readLatestCode(email)})
	}},
	{"signIn", public, func(f *fixture) request {
		return f.callAs(anonymous).withBody(object{"email": f.createUser().Email, "password": devserver.Password})
	}},
	{"startPasswordReset", public, func(f *fixture) request { return f.callAs(anonymous).withBody(object{"email": f.createUser().Email}) }},
	{"completePasswordReset", public, func(f *fixture) request {
		email := f.createUser().Email
		f.server.Anonymous.Post(f.t, "/auth/password-reset", object{"email": email}).RequireSuccess(f.t)
		return f.callAs(anonymous).withBody(object{"email": email, "code": f.readLatestCode(email), "password": "a new password"})
	}},

	{"signOut", ownAccount, func(f *fixture) request { return newRequest(f.createUser()) }},
	{"getCurrentUser", anyUser, func(f *fixture) request { return f.callAs(hiredArtisan) }},
	{"updateCurrentUser", ownAccount, func(f *fixture) request { return newRequest(f.createUser()).withBody(object{"name": "Ada Obi"}) }},
	{"addRole", ownAccount, func(f *fixture) request { return newRequest(f.createUser()).withBody(object{"role": "landlord"}) }},
	{"changePassword", ownAccount, func(f *fixture) request {
		return newRequest(f.createUser()).withBody(object{"current_password": devserver.Password, "password": "a new password"})
	}},
	{"getDeletionStatus", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"requestDeletion", ownAccount, func(f *fixture) request {
		return newRequest(f.createUser()).withBody(object{"password": devserver.Password})
	}},
	{"cancelDeletion", ownAccount, func(f *fixture) request { return newRequest(f.createUser()) }},
	{"getHome", anyUser, func(f *fixture) request { return f.callAs(tenant).withQuery("role=client") }},
	{"getHome", anyUser, func(f *fixture) request { return f.callAs(landlord).withQuery("role=landlord") }},
	{"getHome", anyUser, func(f *fixture) request { return f.callAs(hiredArtisan).withQuery("role=artisan") }},
	{"getHome", anyUser, func(f *fixture) request { return f.callAs(hiredSupplier).withQuery("role=supplier") }},
	{"geocodeAddress", anyUser, func(f *fixture) request { return f.callAs(tenant).withQuery("address=Yaba") }},
	{"findNearestPlace", anyUser, func(f *fixture) request { return f.callAs(tenant).withQuery("lat=6.5&lng=3.4") }},

	{"uploadMedia", ownAccount, func(f *fixture) request {
		photo := lo.Must(f.server.Services.Media.ReadImage(f.photoIDs[tenant], api.MediaVariantFull))
		return request{caller: f.users[tenant], file: photo, formFields: map[string]string{"purpose": "photo"}}
	}},
	{"downloadMedia", public, func(f *fixture) request {
		signedURL := lo.Must(url.Parse(f.server.Services.Media.Signer.SignURL(f.photoIDs[tenant], api.MediaVariantFull)))
		return f.callAs(anonymous, f.photoIDs[tenant], "full").withQuery("%s", signedURL.RawQuery)
	}},

	{"saveProfessionalProfile", ownAccount, func(f *fixture) request {
		applicant := f.createUser()
		documentID := applicant.UploadImage(f.t, api.MediaPurposeIDDocument).ID
		return newRequest(applicant, "supplier").
			withBody(object{"business_name": "Kano Blocks", "lat": 12, "lng": 8.5, "radius_km": 5, "document_ids": array{documentID}})
	}},
	{"getProfessional", anyUser, func(f *fixture) request { return f.callAs(tenant, f.users[hiredArtisan].ID, "artisan") }},
	{"listProfessionalReviews", anyUser, func(f *fixture) request { return f.callAs(tenant, f.users[hiredArtisan].ID, "artisan") }},
	{"addFavourite", anyUser, func(f *fixture) request { return f.callAs(tenant, f.users[hiredSupplier].ID, "supplier") }},
	{"listFavourites", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"removeFavourite", anyUser, func(f *fixture) request { return f.callAs(tenant, f.users[hiredSupplier].ID, "supplier") }},

	{"listNotifications", anyUser, func(f *fixture) request { return f.callAs(landlord).withQuery("limit=100") }},
	{"getUnreadCounts", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"markAllNotificationsRead", ownAccount, func(f *fixture) request { return f.callAs(landlord) }},
	{"markNotificationRead", partiesOnly, func(f *fixture) request {
		inbox := testserver.DecodeBody[api.NotificationPage](f.t, f.users[landlord].Get(f.t, "/notifications"))
		return f.callAs(landlord, inbox.Items[0].ID)
	}},
	{"listThreads", anyUser, func(f *fixture) request { return f.callAs(tenant) }},
	{"getThread", partiesOnly, func(f *fixture) request { return f.callAs(tenant, f.disputedJob.escrowID) }},
	{"getThread", partiesOnly, func(f *fixture) request { return f.callAs(hiredSupplier, f.receivedOrder.Escrow.ID) }},
	{"listMessages", partiesOnly, func(f *fixture) request { return f.callAs(tenant, f.disputedJob.escrowID) }},
	{"createMessage", partiesOnly, func(f *fixture) request {
		return f.callAs(tenant, f.disputedJob.escrowID).withBody(object{"id": uuid.New(), "body": "Hello", "image_id": f.photoIDs[tenant]})
	}},
	{"markThreadRead", partiesOnly, func(f *fixture) request {
		return f.callAs(tenant, f.disputedJob.escrowID).withBody(object{"sequence_number": 1})
	}},
}

func buildSignUpBody(email string) object {
	return object{"email": email, "password": devserver.Password, "roles": array{"client"}}
}

func (f *fixture) startSignup(email string) uuid.UUID {
	return testserver.DecodeBody[api.Signup](f.t, f.server.Anonymous.Post(f.t, "/auth/signup", buildSignUpBody(email))).SignupID
}

func (f *fixture) readLatestCode(email string) string {
	return f.server.Emails.ListEmails(email)[0].Subject[:codeLength]
}

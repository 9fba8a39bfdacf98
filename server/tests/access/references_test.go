package access_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

// noError marks a reference that is open to every caller.
const noError = ""

// errorCodesByReference is the answer to another user's id in a body field. A key is a field's path,
// or an operation and a path where the answer differs between operations.
var errorCodesByReference = map[string]string{
	"id":                           "id_conflict",
	"photo_id":                     "media_not_found",
	"photo_ids.0":                  "media_not_found",
	"image_id":                     "media_not_found",
	"evidence_ids.0":               "media_not_found",
	"document_ids.0":               "media_not_found",
	"property_id":                  "property_not_found",
	"unit_id":                      "property_not_found",
	"manager_org_id":               "org_not_found",
	"job_id":                       "job_not_found",
	"supplier_quote_id":            "supplier_quote_not_found",
	"items.0.catalog_item_id":      "catalog_item_not_found",
	"inviteMember property_ids.0":  "property_not_managed",
	"updateMember property_ids.0":  "property_not_managed",
	"inviteManager property_ids.0": "property_not_owned",
	"updateManager property_ids.0": "property_not_owned",
	"invited_artisan_id":           "not_favourite",
	"inviteArtisan user_id":        "not_favourite",
	"verifySignup signup_id":       "signup_ended",
	// Any verified supplier can be invited, and a resent code goes only to the sign-up's own address.
	"invited_supplier_id":        noError,
	"inviteSupplier user_id":     noError,
	"resendSignupCode signup_id": noError,
}

func TestAnotherUsersIDInABodyIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherFixture := newFixture(t, server)
	newFixture(t, server).runForEachEntry(func(t *testing.T, f *fixture, row entry) {
		references := lo.Filter(row.getOperation().listBodyFields(), func(field bodyField, _ int) bool { return field.schema.Format == "uuid" })
		if len(references) == 0 {
			return
		}
		foreign := row.buildRequest(otherFixture.bindTo(t))
		requireAccepted(t, row, foreign)

		for _, field := range references {
			t.Run(field.path, func(t *testing.T) {
				require.NotNil(t, foreign.getField(field.path), "the entry's request must set every id")
				forged := row.buildRequest(f.bindTo(t)).withField(field.path, foreign.getField(field.path))

				response := row.getOperation().sendRequest(t, forged.caller, forged)

				require.Equal(t, getExpectedErrorCode(t, row.operationID, field.path), response.Error.Code)
			})
		}
	})
}

func getExpectedErrorCode(t *testing.T, operationID, path string) string {
	t.Helper()
	if code, found := errorCodesByReference[operationID+" "+path]; found {
		return code
	}
	require.Contains(t, errorCodesByReference, path)
	return errorCodesByReference[path]
}

func TestOwnIDDocumentCannotBeAttachedAsAPhoto(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)
	body := client.BuildJobRequest(t, testserver.JobOptions{})
	body.PhotoIDs[0] = client.UploadImage(t, api.MediaPurposeIDDocument).ID

	require.Equal(t, "media_not_found", client.Post(t, "/jobs", body).Error.Code)
}

func TestSignatureOfOwnPhotoOpensNoIDDocument(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	document := server.CreateUser(t, api.RoleArtisan).UploadImage(t, api.MediaPurposeIDDocument)
	photo := server.CreateUser(t, api.RoleClient).UploadImage(t, api.MediaPurposePhoto)

	forgedPath := strings.NewReplacer(server.URL, "", photo.ID.String(), document.ID.String()).Replace(photo.URL)

	require.Equal(t, http.StatusNotFound, server.Anonymous.Get(t, forgedPath).Status)
}

package accounts_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/tests/testserver"
)

func countMediaFiles(t *testing.T, server *testserver.Server) int {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.GetMediaDirectory(), "*", "*"))
	require.NoError(t, err)
	return len(paths)
}

func uploadUnattachedPhoto(t *testing.T, server *testserver.Server) api.Media {
	t.Helper()
	return server.CreateUser(t, api.RoleClient).UploadImage(t, api.MediaPurposePhoto)
}

func TestUploadRejectsFileAboveSizeLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusRequestEntityTooLarge, postPhoto(t, server, make([]byte, media.MaxUploadBytes+1)).Status)
}

func TestUploadRejectsEmptyFile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	requireFieldError(t, postPhoto(t, server, nil), "file")
}

func TestUploadRejectsMissingPurpose(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.CreateUser(t, api.RoleClient).PostFile(t, "/media", "image.png", encodeTransparentPNG(t), nil)

	requireFieldError(t, response, "purpose")
}

func TestUploadRejectsBodyThatIsNotMultipart(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusBadRequest, server.CreateUser(t, api.RoleClient).Post(t, "/media", map[string]string{"purpose": "photo"}).Status)
}

func TestUploadIsUnavailableWhileMediaDirectoryIsUnwritable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	// A file in place of the directory is unwritable even for root.
	require.NoError(t, os.Remove(server.GetMediaDirectory()))
	require.NoError(t, os.WriteFile(server.GetMediaDirectory(), nil, 0o600))

	require.Equal(t, http.StatusServiceUnavailable, postPhoto(t, server, encodeTransparentPNG(t)).Status)
}

func TestUserMayUploadFiveHundredFilesADay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	account.UploadPhoto(t)
	require.NoError(t, server.NewSession(t).Exec("UPDATE attempt_counters SET attempt_count = 499").Error)
	account.UploadPhoto(t)

	response := account.PostFile(t, "/media", "image.png", encodeTransparentPNG(t), map[string]string{"purpose": "photo"})

	require.Equal(t, "too_many_uploads", response.Error.Code)
}

func TestSignatureOfOneImageDoesNotOpenAnother(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, other := uploadUnattachedPhoto(t, server), uploadUnattachedPhoto(t, server)

	response := downloadImage(t, server, strings.Replace(own.URL, own.ID.String(), other.ID.String(), 1))

	require.Equal(t, http.StatusNotFound, response.Status)
}

func TestImageURLExpiresWithinTwoDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	uploaded := uploadUnattachedPhoto(t, server)

	server.Clock.Advance(48 * time.Hour)

	require.Equal(t, http.StatusNotFound, downloadImage(t, server, uploaded.URL).Status)
}

func TestImageIsCacheableOnlyPrivately(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := downloadImage(t, server, uploadUnattachedPhoto(t, server).URL)

	require.Equal(t, "private, max-age=86400, immutable", response.Header.Get("Cache-Control"))
}

func TestUnattachedUploadIsRemovedAfterOneDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	uploadUnattachedPhoto(t, server)
	server.AdvanceClock(t, media.UnattachedLifetime-time.Hour)
	require.Equal(t, 2, countMediaFiles(t, server))

	server.AdvanceClock(t, time.Hour)

	require.Zero(t, countMediaFiles(t, server))
	require.Zero(t, countRows(t, server, "media"))
}

func TestAttachedUploadIsKept(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateArtisan(t)

	server.AdvanceClock(t, 2*media.UnattachedLifetime)

	require.Equal(t, 2, countMediaFiles(t, server))
}

func TestDeleteUserMediaKeepsUploadsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan, otherUpload := server.CreateArtisan(t), uploadUnattachedPhoto(t, server)

	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Session) error {
		return server.Services.Media.DeleteUserMedia(tx, artisan.ID)
	}))

	require.Equal(t, 2, countMediaFiles(t, server))
	downloadImage(t, server, otherUpload.URL).RequireSuccess(t)
}

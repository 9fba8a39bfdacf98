package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// ErrNotFound reports an image that was removed, or a URL that is forged or has expired.
var ErrNotFound = apperror.NewNotFound("media_not_found", "That photo is no longer available.")

// ReadImage returns one variant of mediaID as a JPEG, or ErrNotFound. It does not check who may see it.
func (s *Service) ReadImage(mediaID uuid.UUID, variant api.MediaVariant) ([]byte, error) {
	content, err := os.ReadFile(s.buildFilePath(mediaID, variant))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, apperror.NewUnavailable("media_unavailable", "We could not load that photo. Please try again shortly.", err)
	}
	return content, nil
}

// ReadSignedImage is ReadImage for the holder of a signed URL.
func (s *Service) ReadSignedImage(mediaID uuid.UUID, variant api.MediaVariant, params api.DownloadMediaParams) ([]byte, error) {
	if !s.Signer.VerifySignature(mediaID, variant, params.Expires, params.Signature) {
		return nil, ErrNotFound
	}
	return s.ReadImage(mediaID, variant)
}

// writeFiles returns once the files and their directory entries are on disk.
// No URL names mediaID before then, so nobody can read a partial file.
func (s *Service) writeFiles(mediaID uuid.UUID, contentByVariant map[api.MediaVariant][]byte) error {
	shardDirectory := s.buildShardPath(mediaID)
	if err := os.MkdirAll(shardDirectory, directoryMode); err != nil {
		return err
	}
	for variant, content := range contentByVariant {
		if err := writeSyncedFile(s.buildFilePath(mediaID, variant), content); err != nil {
			return err
		}
	}
	return errors.Join(syncDirectory(shardDirectory), syncDirectory(s.Directory))
}

func (s *Service) removeFiles(mediaID uuid.UUID) error {
	for _, variant := range []api.MediaVariant{api.MediaVariantFull, api.MediaVariantThumbnail} {
		if err := os.Remove(s.buildFilePath(mediaID, variant)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func (s *Service) buildFilePath(mediaID uuid.UUID, variant api.MediaVariant) string {
	return filepath.Join(s.buildShardPath(mediaID), fmt.Sprintf("%s-%s.jpg", mediaID, variant))
}

// buildShardPath spreads files over 256 directories by the last byte of the id, which is random.
func (s *Service) buildShardPath(mediaID uuid.UUID) string {
	return filepath.Join(s.Directory, fmt.Sprintf("%02x", mediaID[len(mediaID)-1]))
}

func writeSyncedFile(path string, content []byte) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

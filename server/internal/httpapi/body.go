package httpapi

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/semaphore"

	"ulofix/server/internal/apperror"
)

const (
	// maxUnspooledBytes covers every JSON body and a photo that the app has resized.
	maxUnspooledBytes = 1 << 20
	bodyMemoryTimeout = time.Minute
)

// spooledBodyMemory bounds the large bodies that handlers hold at once.
var spooledBodyMemory = semaphore.NewWeighted(2 * maxBodyBytes)

// receiveBody reads a streamed request body before any handler runs. A large one waits
// in a temporary file, so neither many uploads nor slow ones occupy memory.
func receiveBody(c fiber.Ctx) error {
	request := c.Request()
	contentLength := request.Header.ContentLength()
	isChunked := contentLength < 0
	switch {
	case !request.IsBodyStream():
		return c.Next()
	case contentLength > maxBodyBytes:
		return errRequestTooLarge
	case isChunked || contentLength > maxUnspooledBytes:
		return spoolBody(c)
	default:
		request.Body()
		return c.Next()
	}
}

func spoolBody(c fiber.Ctx) error {
	file, err := os.CreateTemp("", "ulofix-body-")
	if err != nil {
		return newUploadUnavailableError(err)
	}
	defer file.Close()
	// An unlinked file stays usable, and leaves no ID document behind if the process is killed.
	if err := os.Remove(file.Name()); err != nil {
		return newUploadUnavailableError(err)
	}

	byteCount, err := io.Copy(file, io.LimitReader(c.Request().BodyStream(), maxBodyBytes+1))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return newUploadUnavailableError(err)
	}
	if err != nil {
		return errMalformedRequest
	}
	if byteCount > maxBodyBytes {
		return errRequestTooLarge
	}
	return serveSpooledBody(c, file, byteCount)
}

func serveSpooledBody(c fiber.Ctx, file *os.File, byteCount int64) error {
	ctx, cancel := context.WithTimeout(c.Context(), bodyMemoryTimeout)
	defer cancel()
	if err := spooledBodyMemory.Acquire(ctx, byteCount); err != nil {
		return newUploadUnavailableError(err)
	}
	defer spooledBodyMemory.Release(byteCount)

	body := make([]byte, byteCount)
	if _, err := file.ReadAt(body, 0); err != nil {
		return newUploadUnavailableError(err)
	}
	c.Request().SetBodyRaw(body)
	defer c.Request().ResetBody()
	return c.Next()
}

func newUploadUnavailableError(cause error) error {
	return apperror.NewUnavailable("upload_unavailable", "We could not receive your file. Please try again shortly.", cause)
}

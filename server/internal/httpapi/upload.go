package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"ulofix/server/internal/apperror"
)

const (
	filePartName = "file"
	maxPartCount = 8
	// maxFieldBytes fits the largest text part, the pins of a 5,000-row import.
	maxFieldBytes = 2 << 20
)

var errFileRequired = apperror.NewInvalidField("file_required", filePartName, "Choose a file that is not empty.")

// readUpload returns the part named "file", of at most maxBytes, and the other parts by name.
func readUpload(reader *multipart.Reader, maxBytes int64) (content []byte, fields map[string]string, err error) {
	fields = map[string]string{}
	for range maxPartCount {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			if len(content) == 0 {
				return nil, nil, errFileRequired
			}
			return content, fields, nil
		}
		if err != nil {
			return nil, nil, errMalformedRequest
		}

		if part.FormName() == filePartName {
			content, err = readPart(part, maxBytes)
		} else {
			var value []byte
			value, err = readPart(part, maxFieldBytes)
			fields[part.FormName()] = string(value)
		}
		if err != nil {
			return nil, nil, err
		}
	}
	return nil, nil, errMalformedRequest
}

func readPart(part io.Reader, maxBytes int64) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(part, maxBytes+1))
	if err != nil {
		return nil, errMalformedRequest
	}
	if int64(len(content)) > maxBytes {
		return nil, apperror.NewTooLarge("file_too_large", fmt.Sprintf("That file is too large. The limit is %d MB.", maxBytes>>20))
	}
	return content, nil
}

// Package job takes a repair from its report, through quotes, to completion.
package job

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB     *database.DB
	Signer *media.Signer
}

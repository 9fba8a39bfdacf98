// Package importer adds portfolios and catalogues from spreadsheets.
package importer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/semaphore"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/spreadsheet"
)

var (
	// importSlots bounds how many files one process holds unpacked.
	importSlots = semaphore.NewWeighted(2)
	uploadLimit = ratelimit.Limit{
		Name: "import_upload", MaxAttempts: 120, Window: time.Hour,
		ExceededError: apperror.NewRateLimited("import_limit_exceeded", "You have sent a lot of files. Try again in an hour."),
	}
	definitions = map[api.ImportKind]definition{api.ImportKindPortfolio: portfolioDefinition, api.ImportKindCatalog: catalogDefinition}
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}

// Upload is a file to import.
type Upload struct {
	Kind    api.ImportKind
	Content []byte
	// PinsJSON is empty, or an array of api.ImportPin.
	PinsJSON string
}

// definition is one kind of import.
type definition struct {
	columns []*spreadsheet.Column
	// exampleRows fill the template.
	exampleRows [][]string
	// buildPlan locks what the import would change, and compares table with it.
	buildPlan func(tx *database.Session, userID uuid.UUID, table *spreadsheet.Table, pins pinsByAddress) (*plan, error)
}

// plan is what an import would do. Preview and commit share it, so they cannot disagree.
type plan struct {
	result       api.ImportResult
	writeRecords func() error
}

// BuildTemplate returns a CSV file with the headings of kind and example rows.
func (s *Service) BuildTemplate(kind api.ImportKind) ([]byte, error) {
	headings := lo.Map(definitions[kind].columns, func(column *spreadsheet.Column, _ int) string { return column.Name })
	return spreadsheet.EncodeCSV(append([][]string{headings}, definitions[kind].exampleRows...))
}

// PreviewImport returns each row's result. It stores no record and sends nothing.
func (s *Service) PreviewImport(ctx context.Context, userID uuid.UUID, upload Upload) (api.ImportResult, error) {
	return s.runPlan(ctx, userID, upload, func(*plan) error { return nil })
}

// CommitImport stores every row, or none if any has a problem. Rows that are already stored are left as they are.
func (s *Service) CommitImport(ctx context.Context, userID uuid.UUID, upload Upload) (api.ImportResult, error) {
	return s.runPlan(ctx, userID, upload, func(planned *plan) error {
		if row, found := lo.Find(planned.result.Rows, hasProblems); found {
			problem := row.Problems[0]
			return apperror.NewInvalid("invalid_rows", fmt.Sprintf("Nothing was imported. Row %d, %s: %s", row.RowNumber, problem.Column, problem.Message))
		}
		return planned.writeRecords()
	})
}

func (s *Service) runPlan(ctx context.Context, userID uuid.UUID, upload Upload, applyPlan func(planned *plan) error) (api.ImportResult, error) {
	pins, err := parsePins(upload.PinsJSON)
	if err != nil {
		return api.ImportResult{}, err
	}
	if err := uploadLimit.RecordAttempt(s.DB.NewSession(ctx), userID.String()); err != nil {
		return api.ImportResult{}, err
	}
	if err := importSlots.Acquire(ctx, 1); err != nil {
		return api.ImportResult{}, apperror.NewUnavailable("import_unavailable", "We are busy with other imports. Try again in a minute.", err)
	}
	defer importSlots.Release(1)

	table, err := spreadsheet.ReadTable(upload.Content, definitions[upload.Kind].columns)
	if err != nil {
		return api.ImportResult{}, err
	}
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.ImportResult, error) {
		planned, err := definitions[upload.Kind].buildPlan(tx, userID, table, pins)
		if err != nil {
			return api.ImportResult{}, err
		}
		planned.result.IgnoredColumns = table.IgnoredHeadings
		planned.result.CanImport = lo.NoneBy(planned.result.Rows, hasProblems)
		return planned.result, applyPlan(planned)
	})
}

func hasProblems(row api.ImportRow) bool { return len(row.Problems) > 0 }

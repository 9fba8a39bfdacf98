package report

import (
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/money"
	"ulofix/server/internal/pdf"
)

// maxRepairCount keeps a statement near 2 MB, at two thumbnails a repair.
const maxRepairCount = 100

// listRepairsSQL describes each job as it stood at @end_at, so a past statement does not change as work goes on.
const listRepairsSQL = ownerScopeSQL + escrowMonthsSQL + `
	SELECT spend.*, jobs.property_id, jobs.title, jobs.category, coalesce(units.label, '') AS unit_label,
		artisans.name AS artisan_name, payers.name AS payer_name,
		CASE WHEN escrows.settled_at < @end_at THEN escrows.settled_at END AS settled_at, jobs.status,
		(SELECT json_agg(json_build_object('subject', subject, 'name', users.name) ORDER BY position, approvals.created_at) FROM (
			SELECT 1 AS position, 'issue' AS subject, actor_id, created_at FROM job_events WHERE job_id = jobs.id AND kind = 'approved'
			UNION ALL
			SELECT 2, 'quote', approved_by, created_at FROM quotes WHERE id = jobs.accepted_quote_id
			UNION ALL
			SELECT 3, 'extra work', approved_by, created_at FROM change_orders
			WHERE job_id = jobs.id AND status = 'accepted' AND created_at < @end_at
		) AS approvals JOIN users ON users.id = actor_id) AS approvals,
		jobs.photo_ids[1] AS before_photo_id,
		(SELECT photo_id FROM job_events WHERE job_id = jobs.id AND kind = 'progress' AND created_at < @end_at
			ORDER BY created_at DESC LIMIT 1) AS after_photo_id
	FROM (
		SELECT job_id, ` + spendColumnsSQL + ` FROM escrow_months
		GROUP BY job_id ORDER BY sum(released_kobo + balance_kobo) DESC, job_id LIMIT @max_repair_count
	) AS spend
	JOIN jobs ON jobs.id = spend.job_id
	JOIN escrows ON escrows.id = jobs.escrow_id
	JOIN users AS artisans ON artisans.id = escrows.payee_id
	JOIN users AS payers ON payers.id = escrows.payer_id
	LEFT JOIN units ON units.id = jobs.unit_id
	ORDER BY escrows.receipt_number`

type repair struct {
	api.Spend
	PropertyID                  uuid.UUID
	Title, Category, UnitLabel  string
	ArtisanName, PayerName      string
	Status                      api.JobStatus
	SettledAt                   *time.Time
	Approvals                   []approval `gorm:"serializer:json"`
	BeforePhotoID, AfterPhotoID *uuid.UUID

	photos []pdf.Photo
}

type approval struct {
	Subject, Name string
}

func (s *Service) listRepairs(session *database.Session, parameters map[string]any) ([]repair, error) {
	var repairs []repair
	if err := session.Raw(listRepairsSQL, parameters, sql.Named("max_repair_count", maxRepairCount)).Scan(&repairs).Error; err != nil {
		return nil, err
	}
	for index := range repairs {
		listed := &repairs[index]
		err := errors.Join(
			s.attachPhoto(listed, "Before", listed.BeforePhotoID),
			s.attachPhoto(listed, lo.Ternary(listed.isCompleted(), "After", "Latest progress"), listed.AfterPhotoID))
		if err != nil {
			return nil, err
		}
	}
	return repairs, nil
}

// attachPhoto skips a photo that was erased with its owner.
func (s *Service) attachPhoto(target *repair, caption string, photoID *uuid.UUID) error {
	if photoID == nil {
		return nil
	}
	content, err := s.Media.ReadImage(*photoID, api.MediaVariantThumbnail)
	if errors.Is(err, media.ErrNotFound) {
		return nil
	}
	target.photos = append(target.photos, pdf.Photo{Caption: caption, Content: content})
	return err
}

func (r *repair) isCompleted() bool { return r.SettledAt != nil && r.Status != api.JobStatusCancelled }

func (r *repair) buildCard(location string) pdf.Card {
	fields := []pdf.Field{
		{Label: "Status", Value: r.formatStatus()},
		{Label: "Artisan", Value: formatUserName(r.ArtisanName)},
		{Label: "Approved by", Value: r.formatApprovals()},
		{Label: "Paid by", Value: formatUserName(r.PayerName)},
	}
	for index, amountKobo := range listSpendAmounts(r.Spend) {
		if amountKobo > 0 {
			fields = append(fields, pdf.Field{Label: spendLabels[index], Value: money.FormatNaira(amountKobo)})
		}
	}
	return pdf.Card{Title: r.Title, Subtitle: formatCategory(r.Category) + " · " + location, Fields: fields, Photos: r.photos}
}

func (r *repair) formatStatus() string {
	if r.SettledAt == nil {
		return "Not yet completed"
	}
	return lo.Ternary(r.isCompleted(), "Completed on ", "Cancelled on ") + calendar.GetLagosDate(*r.SettledAt).FormatLong()
}

// formatApprovals names each approver once, as in "Ada Obi (issue, quote); Tunde Bello (extra work)".
func (r *repair) formatApprovals() string {
	groups := lo.PartitionBy(lo.Uniq(r.Approvals), func(given approval) string { return given.Name })
	phrases := lo.Map(groups, func(group []approval, _ int) string {
		subjects := lo.Map(group, func(given approval, _ int) string { return given.Subject })
		return fmt.Sprintf("%s (%s)", formatUserName(group[0].Name), strings.Join(subjects, ", "))
	})
	return lo.CoalesceOrEmpty(strings.Join(phrases, "; "), "No approval was needed")
}

package job

import (
	"context"
	"time"

	"ulofix/server/internal/task"
)

const notifyMatchedArtisansTask task.Name = "notify_matched_artisans"

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		{Name: notifyMatchedArtisansTask, Interval: time.Minute, Run: func(ctx context.Context) error {
			dueJobs := s.DB.NewSession(ctx).Model(&Job{}).Where("is_matching_due")
			return task.SweepRows(ctx, s.DB, dueJobs, "id", notifyMatchedArtisans)
		}},
		{Name: "expire_quotes", Interval: time.Minute, Run: func(ctx context.Context) error {
			return task.SweepRows(ctx, s.DB, selectLapsedQuotes(s.DB.NewSession(ctx)).Distinct(), "job_id", expireQuotes)
		}},
		{Name: "send_visit_reminders", Interval: 5 * time.Minute, Run: func(ctx context.Context) error {
			session := s.DB.NewSession(ctx)
			dueVisits := session.Model(&Visit{}).Where(isReminderDueSQL, session.Now).Distinct()
			return task.SweepRows(ctx, s.DB, dueVisits, "job_id", sendVisitReminders)
		}},
	}
}

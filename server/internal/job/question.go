package job

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/user"
)

const (
	maxQuestionsPerJob     = 50
	maxQuestionsPerArtisan = 5
)

var (
	errQuestionNotFound     = apperror.NewNotFound("question_not_found", "We could not find that question.")
	errAlreadyAnswered      = apperror.NewConflict("question_already_answered", "This question has already been answered.")
	errJobQuestionLimit     = apperror.NewConflict("question_limit_reached", fmt.Sprintf("This job already has %d questions.", maxQuestionsPerJob))
	errArtisanQuestionLimit = apperror.NewConflict("question_limit_reached", fmt.Sprintf("You can ask up to %d questions on one job.", maxQuestionsPerArtisan))
)

// Question is a matched artisan's question about an open job. Once it is answered,
// every artisan who sees the job sees it.
type Question struct {
	ID            uuid.UUID
	JobID         uuid.UUID
	AskerID       uuid.UUID
	Text          string
	Answer        *string
	AnswerPhotoID *uuid.UUID
	AnsweredBy    *uuid.UUID
	AnsweredAt    *time.Time
	CreatedAt     time.Time
}

// AskQuestion records a matched artisan's question about jobID. A replay changes nothing.
func (s *Service) AskQuestion(ctx context.Context, artisanID, jobID uuid.UUID, request api.CreateQuestionRequest) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		if _, err := user.LockActiveUser(tx, artisanID); err != nil {
			return err
		}
		view, err := lockView(tx, artisanID, jobID)
		if err != nil {
			return err
		}
		return view.insertQuestion(tx, &Question{
			ID:        database.ResolveID(request.ID),
			JobID:     jobID,
			AskerID:   artisanID,
			Text:      strings.TrimSpace(request.Text),
			CreatedAt: tx.Now,
		})
	})
}

func (v *View) insertQuestion(tx *database.Session, question *Question) error {
	if _, isReplay, err := findReplay(tx, question.ID, question.isReplayOf); err != nil || isReplay {
		return err
	}
	if err := v.authorizeAction(api.JobActionAskQuestion); err != nil {
		return err
	}
	ownQuestions := tx.Model(&Question{}).Where("job_id = ? AND asker_id = ?", v.ID, v.UserID)
	if err := checkRowLimit(ownQuestions, maxQuestionsPerArtisan, errArtisanQuestionLimit); err != nil {
		return err
	}
	if err := insertRow(tx, question); err != nil {
		return err
	}
	return v.publishChange(tx, v.UserID, notice{
		selectRecipients: selectClients,
		kind:             api.NotificationKindJob,
		title:            "An artisan has a question",
		body:             "your answer helps them to quote accurately.",
		sendPush:         true,
	})
}

func (q *Question) isReplayOf(stored *Question) bool {
	return q.JobID == stored.JobID && q.AskerID == stored.AskerID && q.Text == stored.Text
}

// AnswerQuestion answers questionID once, as anyone on the client's side, and returns its job's id.
func (s *Service) AnswerQuestion(ctx context.Context, userID, questionID uuid.UUID, request api.AnswerQuestionRequest) (uuid.UUID, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (uuid.UUID, error) {
		var question Question
		view, err := lockViewOfRow(tx, userID, questionID, &question, errQuestionNotFound)
		if err != nil {
			return uuid.Nil, err
		}
		return view.ID, view.saveAnswer(tx, &question, request)
	})
}

func (v *View) saveAnswer(tx *database.Session, question *Question, request api.AnswerQuestionRequest) error {
	if err := v.authorizeAction(api.JobActionAnswerQuestion); err != nil {
		return err
	}
	if question.AnsweredAt != nil {
		return errAlreadyAnswered
	}
	if request.PhotoID != nil {
		if err := media.AttachMedia(tx, v.UserID, api.MediaPurposePhoto, "photo_id", *request.PhotoID); err != nil {
			return err
		}
	}
	err := tx.Model(question).Updates(map[string]any{
		"answer":          strings.TrimSpace(request.Answer),
		"answer_photo_id": request.PhotoID,
		"answered_by":     v.UserID,
		"answered_at":     tx.Now,
	}).Error
	if err != nil {
		return fmt.Errorf("answer question %s: %w", question.ID, err)
	}
	return v.publishChange(tx, v.UserID, notice{
		selectRecipients: selectUsers(question.AskerID),
		kind:             api.NotificationKindJob,
		title:            "Your question was answered",
		body:             "open the job to read the answer.",
		sendPush:         true,
	})
}

func (v *View) checkQuestionLimit() error {
	if v.QuestionCount >= maxQuestionsPerJob {
		return errJobQuestionLimit
	}
	return nil
}

func (v *View) checkUnansweredQuestions() error {
	if v.UnansweredQuestionCount == 0 {
		return errAlreadyAnswered
	}
	return nil
}

type questionRow struct {
	Question
	AskerName string
}

// listQuestions gives an artisan their own questions, and those of others once answered and unnamed.
func (v *View) listQuestions(session *database.Session, signer *media.Signer) ([]api.Question, error) {
	if v.QuestionCount == 0 {
		return []api.Question{}, nil
	}
	var rows []questionRow
	err := session.Raw(`
		SELECT questions.*, users.name AS asker_name FROM questions JOIN users ON users.id = asker_id
		WHERE job_id = ? ORDER BY questions.created_at`, v.ID).Find(&rows).Error
	return lo.FilterMap(rows, func(row questionRow, _ int) (api.Question, bool) {
		question := api.Question{
			ID:          row.ID,
			Text:        row.Text,
			Answer:      row.Answer,
			AnswerPhoto: signer.SignOptionalMedia(row.AnswerPhotoID),
			AnsweredAt:  row.AnsweredAt,
			CreatedAt:   row.CreatedAt,
		}
		if v.isClientSide() || row.AskerID == v.UserID {
			question.Asker = new(user.NewPerson(row.AskerID, row.AskerName))
		}
		return question, question.Asker != nil || row.AnsweredAt != nil
	}), err
}

package jobs_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

var questionRequest = api.CreateQuestionRequest{Text: "Is the pipe PVC or metal?"}

func askQuestion(t *testing.T, opened *testserver.Job) api.Question {
	t.Helper()
	response := opened.Artisan.PostJobAction(t, opened.ID, "questions", questionRequest)
	return lo.LastOrEmpty(testserver.DecodeBody[api.JobDetail](t, response).Questions)
}

func answerQuestion(t *testing.T, caller *testserver.User, questionID uuid.UUID) *testserver.Response {
	t.Helper()
	request := api.AnswerQuestionRequest{Answer: "It is PVC.", PhotoID: new(caller.UploadPhoto(t))}
	return caller.Post(t, fmt.Sprintf("/questions/%s/answer", questionID), request)
}

func TestUnansweredQuestionIsHiddenFromOtherArtisans(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	askQuestion(t, opened)

	require.Len(t, opened.Client.GetJob(t, opened.ID).Questions, 1)
	require.Empty(t, server.CreateArtisan(t).GetJob(t, opened.ID).Questions)
}

func TestAnsweredQuestionIsShownToOtherArtisansWithoutItsAsker(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	answerQuestion(t, opened.Client, askQuestion(t, opened).ID).RequireSuccess(t)

	actual := server.CreateArtisan(t).GetJob(t, opened.ID).Questions[0]
	require.Equal(t, "It is PVC.", *actual.Answer)
	require.NotNil(t, actual.AnswerPhoto)
	require.Nil(t, actual.Asker)
}

func TestArtisanCannotAnswerAQuestion(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	response := answerQuestion(t, opened.Artisan, askQuestion(t, opened).ID)

	requireFailure(t, response, http.StatusForbidden, "not_permitted")
}

func TestQuestionIsAnsweredOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})
	question := askQuestion(t, opened)
	askQuestion(t, opened)

	answerQuestion(t, opened.Client, question.ID).RequireSuccess(t)

	requireFailure(t, answerQuestion(t, opened.Client, question.ID), http.StatusConflict, "question_already_answered")
}

func TestArtisanAsksAtMostFiveQuestionsOnAJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})
	for range 5 {
		askQuestion(t, opened)
	}

	response := opened.Artisan.PostJobAction(t, opened.ID, "questions", questionRequest)

	requireFailure(t, response, http.StatusConflict, "question_limit_reached")
}

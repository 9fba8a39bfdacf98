package job

import (
	"cmp"
	"maps"
	"slices"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
)

var (
	errNotPermitted = apperror.NewForbidden("not_permitted", "You cannot do that on this job.")
	errNotApprover  = apperror.NewForbidden("not_approver", "Only the landlord or a manager of this property can decide this.")
	errNotConfirmer = apperror.NewForbidden("not_confirmer", "Only the side that paid for this job can release the money.")
	errNotMatched   = apperror.NewForbidden("not_matched", "You can quote only on other people's jobs in your trade and service area.")

	errWrongStatus    = apperror.NewConflict("wrong_job_status", "That cannot be done at this stage of the job.")
	errNotCancellable = apperror.NewConflict("job_not_cancellable", "This job can no longer be cancelled. If money is held for it, raise a dispute.")
	errNotInProgress  = apperror.NewConflict("job_not_in_progress", "Only work in progress can be marked as done. Work starts with a progress photo.")
	errDisputed       = apperror.NewConflict("escrow_disputed", "This job is on hold until the dispute is decided.")
	errAlreadyRated   = apperror.NewConflict("already_rated", "This job has already been rated.")
)

// actionRule says who may take an action and when.
type actionRule struct {
	isPermitted func(*View) bool
	// permissionError replaces errNotPermitted.
	permissionError *apperror.Error
	// statuses is nil when every status allows the action.
	statuses []api.JobStatus
	// statusError replaces errWrongStatus.
	statusError       *apperror.Error
	isFrozenByDispute bool
	// checkState is an optional further condition.
	checkState func(*View) error
}

var actionRules = map[api.JobAction]actionRule{
	api.JobActionApprove: issueDecisionRule,
	api.JobActionReject:  issueDecisionRule,
	api.JobActionCancel: {
		isPermitted: (*View).canHire,
		statuses:    unfundedStatuses,
		statusError: errNotCancellable,
	},
	api.JobActionInviteArtisan: {
		isPermitted: (*View).canHire,
		statuses:    unfundedStatuses,
	},
	api.JobActionSendQuote: {
		isPermitted:     (*View).isMatchedArtisan,
		permissionError: errNotMatched,
		statuses:        openStatuses,
		statusError:     errClosedToQuotes,
		checkState:      (*View).checkQuoteLimits,
	},
	api.JobActionAskQuestion: {
		isPermitted: (*View).isMatchedArtisan,
		statuses:    openStatuses,
		statusError: errClosedToQuotes,
		checkState:  (*View).checkQuestionLimit,
	},
	api.JobActionAnswerQuestion: {
		isPermitted: (*View).isClientSide,
		statuses:    openStatuses,
		statusError: errClosedToQuotes,
		checkState:  (*View).checkUnansweredQuestions,
	},
	api.JobActionChat: {
		isPermitted: (*View).canChat,
	},
	api.JobActionProposeVisit: {
		isPermitted:       (*View).isParty,
		statuses:          heldStatuses,
		isFrozenByDispute: true,
		checkState:        (*View).checkVisitLimit,
	},
	api.JobActionPostProgress: {
		isPermitted:       (*View).isHiredArtisan,
		statuses:          workingStatuses,
		isFrozenByDispute: true,
	},
	api.JobActionRequestAdvance: {
		isPermitted:       (*View).isHiredArtisan,
		statuses:          []api.JobStatus{api.JobStatusAccepted},
		statusError:       errAdvancesEnded,
		isFrozenByDispute: true,
		checkState:        (*View).checkAdvanceAvailable,
	},
	api.JobActionProposeChangeOrder: {
		isPermitted:       (*View).isHiredArtisan,
		statuses:          workingStatuses,
		isFrozenByDispute: true,
		checkState:        (*View).checkChangeOrderAvailable,
	},
	api.JobActionMarkDone: {
		isPermitted:       (*View).isHiredArtisan,
		statuses:          []api.JobStatus{api.JobStatusInProgress},
		statusError:       errNotInProgress,
		isFrozenByDispute: true,
	},
	api.JobActionRequestRework: {
		isPermitted:       (*View).canContestWork,
		statuses:          []api.JobStatus{api.JobStatusAwaitingConfirmation},
		isFrozenByDispute: true,
	},
	api.JobActionConfirm: {
		isPermitted:       (*View).canConfirm,
		permissionError:   errNotConfirmer,
		statuses:          []api.JobStatus{api.JobStatusAwaitingConfirmation},
		isFrozenByDispute: true,
	},
	api.JobActionRaiseDispute: {
		isPermitted:       (*View).canDispute,
		statuses:          heldStatuses,
		isFrozenByDispute: true,
	},
	api.JobActionRate: {
		isPermitted: (*View).canRate,
		statuses:    completedStatuses,
		checkState:  (*View).checkNotRated,
	},
	api.JobActionViewReceipt: {
		isPermitted: (*View).canViewReceipt,
	},
}

var issueDecisionRule = actionRule{
	isPermitted:     (*View).canApprove,
	permissionError: errNotApprover,
	statuses:        []api.JobStatus{api.JobStatusAwaitingOwnerApproval},
	statusError:     apperror.NewConflict("issue_already_decided", "This issue is no longer waiting for approval."),
}

var jobActions = slices.Sorted(maps.Keys(actionRules))

// authorizeAction returns a 403 if the user may never take action, or a 409 if not now.
func (v *View) authorizeAction(action api.JobAction) error {
	rule := actionRules[action]
	switch {
	case !rule.isPermitted(v):
		return cmp.Or(rule.permissionError, errNotPermitted)
	case rule.isFrozenByDispute && v.isDisputed():
		return errDisputed
	case rule.statuses != nil && !slices.Contains(rule.statuses, v.Status):
		return cmp.Or(rule.statusError, errWrongStatus)
	case rule.checkState != nil:
		return rule.checkState(v)
	default:
		return nil
	}
}

func (v *View) isAllowed(action api.JobAction) bool { return v.authorizeAction(action) == nil }

func (v *View) listAllowedActions() []api.JobAction {
	return lo.Filter(jobActions, func(action api.JobAction, _ int) bool { return v.isAllowed(action) })
}

func (v *View) checkNotRated() error {
	if slices.Contains(v.funding.RatedSides, v.getSide()) {
		return errAlreadyRated
	}
	return nil
}

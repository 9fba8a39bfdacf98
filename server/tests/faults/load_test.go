//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

const userGroupCount = 6

// load is userGroupCount groups that repeat their journeys, and an admin who sends their payouts.
type load struct {
	cluster    *cluster
	admin      *testserver.Client
	userGroups []*userGroup

	// Each of these returns once the requests in progress have ended.
	stopJourneys, stopPayouts func()
}

func startLoad(t *testing.T, c *cluster) *load {
	t.Helper()
	l := &load{cluster: c, admin: c.balancer.anonymous.WithToken(c.CreateAdmin(t, c.servers[0]).Token)}
	for range userGroupCount {
		l.userGroups = append(l.userGroups, l.createUserGroup(t))
	}

	l.stopJourneys = startGoroutines(t, userGroupCount, func(ctx context.Context, index int) { l.userGroups[index].runJourneys(ctx, t) })
	l.stopPayouts = startGoroutines(t, 1, func(ctx context.Context, _ int) { l.sendPayouts(ctx, t) })
	return l
}

func startGoroutines(t *testing.T, goroutineCount int, run func(ctx context.Context, index int)) (stopGoroutines func()) {
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	for index := range goroutineCount {
		group.Go(func() { run(ctx, index) })
	}
	t.Cleanup(group.Wait)
	return func() {
		cancel()
		group.Wait()
	}
}

func (l *load) listUsers() []*testserver.User {
	return lo.FlatMap(l.userGroups, func(group *userGroup, _ int) []*testserver.User { return group.listUsers() })
}

func (l *load) createUserGroup(t *testing.T) *userGroup {
	t.Helper()
	c := l.cluster
	group := &userGroup{
		cluster:  c,
		admin:    l.admin,
		client:   c.CreateUser(t, c.servers[0], api.RoleClient),
		artisan:  c.CreateProfessional(t, c.servers[0], l.admin, api.ProfessionalKindArtisan),
		supplier: c.CreateProfessional(t, c.servers[1], l.admin, api.ProfessionalKindSupplier),
	}
	group.item = group.supplier.CreateCatalogItem(t, "Dangote cement 50kg", 100_000)
	group.artisan.SaveBankAccount(t, bankAccountNumber).RequireSuccess(t)
	for _, account := range group.listUsers() {
		account.Client = c.balancer.anonymous.WithToken(account.Token)
	}
	return group
}

// sendPayouts works through the back office's queue until ctx ends.
func (l *load) sendPayouts(ctx context.Context, t *testing.T) {
	for ; ctx.Err() == nil; time.Sleep(pollInterval) {
		for _, payout := range testserver.DecodeBody[api.BankPayoutPage](t, l.admin.Get(t, "/admin/payouts")).Items {
			path := fmt.Sprintf("/admin/payouts/%s", payout.ID)
			l.admin.Post(t, path+"/claim", nil).RequireSuccess(t)
			requireApplied(t, l.admin.Post(t, path+"/mark-paid", api.MarkPayoutPaidRequest{BankTransactionID: payout.ID.String()}))
		}
	}
}

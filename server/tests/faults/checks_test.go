//go:build faults

package faults_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/smtpsink"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// createdTables hold every record whose creation the journeys request.
var createdTables = []string{
	"media", "jobs", "quotes", "messages", "advances", "job_events",
	"bank_credits", "wallet_transactions", "material_requests", "supplier_quotes",
}

func (c *cluster) checkAcknowledgedRecords(t *testing.T) {
	var storedIDs []uuid.UUID
	require.NoError(t, c.session.Raw("SELECT id FROM "+strings.Join(createdTables, " UNION ALL SELECT id FROM ")).Scan(&storedIDs).Error)

	acknowledgedIDs := lo.Map(c.balancer.listCreations(), func(sent attempt, _ int) uuid.UUID { return sent.body.ID })

	require.Empty(t, lo.Without(acknowledgedIDs, storedIDs...))
}

func (c *cluster) checkAcknowledgedUploads(t *testing.T) {
	uploads := lo.Filter(c.balancer.listCreations(), func(sent attempt, _ int) bool { return sent.body.URL != "" })
	require.NotEmpty(t, uploads)

	for _, upload := range uploads {
		c.servers[0].Anonymous.Get(t, strings.TrimPrefix(upload.body.URL, c.Environment["PUBLIC_URL"])).RequireSuccess(t)
	}
}

func (l *load) checkPayments(t *testing.T) {
	const sumPayoutsSQL = `
		SELECT coalesce(sum(bank_payouts.amount_kobo), 0) FROM bank_payouts JOIN wallet_transactions USING (id, status)
		WHERE user_id = ? AND status = 'paid'`
	const sumEscrowsSQL = "SELECT coalesce(sum(balance_kobo), 0) FROM ledger_accounts JOIN escrows USING (id) WHERE payer_id = ?"

	for _, group := range l.userGroups {
		jobCount := money.Kobo(group.completedJobCount)
		assert.Equal(t, jobCount*(testserver.QuoteTotalKobo-withdrawalKobo), group.artisan.GetWallet(t).BalanceKobo)
		assert.EqualValues(t, jobCount*withdrawalKobo, l.cluster.queryInteger(t, sumPayoutsSQL, group.artisan.ID))
		assert.Equal(t, money.Kobo(group.orderCount)*orderTotalKobo, group.supplier.GetWallet(t).BalanceKobo)
		assert.EqualValues(t, money.Kobo(group.unconfirmedJobCount)*testserver.QuoteTotalKobo, l.cluster.queryInteger(t, sumEscrowsSQL, group.client.ID))
		assert.Zero(t, group.client.GetWallet(t).BalanceKobo, "a bank credit was applied twice, and the second was refunded")
	}
	t.Logf("journeys: %d completed jobs, %d unconfirmed jobs, %d orders",
		lo.SumBy(l.userGroups, func(group *userGroup) int { return group.completedJobCount }),
		lo.SumBy(l.userGroups, func(group *userGroup) int { return group.unconfirmedJobCount }),
		lo.SumBy(l.userGroups, func(group *userGroup) int { return group.orderCount }))
}

func (l *load) checkAnnouncements(t *testing.T) {
	for _, group := range l.userGroups {
		l.cluster.assertAnnouncementCount(t, group.client, "Reminder: confirm the work", group.unconfirmedJobCount)
		l.cluster.assertAnnouncementCount(t, group.supplier, "You have been paid", group.orderCount)
		for _, title := range []string{"Advance paid", "You have been paid", "Withdrawal sent"} {
			l.cluster.assertAnnouncementCount(t, group.artisan, title, group.completedJobCount)
		}
	}
}

func (c *cluster) assertAnnouncementCount(t *testing.T, recipient *testserver.User, title string, expectedCount int) {
	t.Helper()
	notificationCount := c.queryInteger(t, "SELECT count(*) FROM notifications WHERE user_id = ? AND title = ?", recipient.ID, title)
	assert.Equal(t, expectedCount, notificationCount, "notifications titled %q", title)
	emails := lo.UniqBy(c.Emails.ListEmails(recipient.Email), getMessageID)
	emailCount := lo.CountBy(emails, func(email smtpsink.Email) bool { return email.Subject == title })
	assert.Equal(t, expectedCount, emailCount, "emails titled %q", title)
}

// checkRepeatedEmails allows for SMTP having no way to ask whether a killed worker's email was accepted.
func (l *load) checkRepeatedEmails(t *testing.T) {
	emails := lo.FlatMap(l.listUsers(), func(account *testserver.User, _ int) []smtpsink.Email {
		return l.cluster.Emails.ListEmails(account.Email)
	})

	repeatCount := len(emails) - len(lo.UniqBy(emails, getMessageID))

	t.Logf("emails: %d, of which %d repeat a Message-ID", len(emails), repeatCount)
	require.LessOrEqual(t, repeatCount, killCount/2+instanceCount, "each kill and the SMTP outage interrupt at most one email a worker")
}

func getMessageID(email smtpsink.Email) string { return email.MessageID }

func (c *cluster) checkLedgerAudit(t *testing.T) {
	output, err := c.RunCommand("", "audit-ledger")

	require.NoError(t, err, output)
}

func (c *cluster) checkStatuses(t *testing.T) {
	require.Empty(t, lo.Filter(c.readLogLines(t), func(line string, _ int) bool { return strings.Contains(line, `"status":500`) }))
}

// checkRedisKeys allows asynq's fixed keys and its tasks, of which it keeps at most 10,000 interrupted ones.
func (c *cluster) checkRedisKeys(t *testing.T) {
	keys, err := c.redis.client.Keys(t.Context(), "*").Result()
	require.NoError(t, err)

	t.Logf("Redis keys after %d kills: %d", killCount, len(keys))
	for _, key := range keys {
		if hasNoExpiry := c.redis.client.TTL(t.Context(), key).Val() == -1; hasNoExpiry {
			assert.Regexp(t, `^asynq:(queues|servers|workers|\{.+\}:(pending|active|lease|archived|processed|failed|t:.+))$`, key)
		}
	}
}

func (l *load) checkSocketDelivery(t *testing.T) {
	group, servers := l.userGroups[0], l.cluster.servers
	threadID := group.fundJob(t).ID
	socket := servers[0].Anonymous.WithToken(group.artisan.Token).ConnectSocket(t)
	socket.JoinThread(t, threadID)

	expected := servers[1].Anonymous.WithToken(group.client.Token).SendMessage(t, threadID, messageBody)

	waitUntil(t, "the message arrives", func() bool { return testserver.WaitForEvent[api.Message](t, socket, "message:new").ID == expected.ID })
}

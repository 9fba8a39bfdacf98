package reports_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

const (
	portfolioHeadings = "Address;Unit;Tenant email;Rent;Rent cycle;Start date;End date;Rent paid so far\n"
	// YYYY stands for testYear.
	leaseRow    = "12 Adébáyọ̀ Street, Yaba;Flat 1;Ada@Example.com;₦1,200,000;Yearly;02/01/YYYY;31st Dec YYYY;₦900,000\n"
	leaseFile   = portfolioHeadings + leaseRow
	tenantEmail = "ada@example.com"
)

// buildNumberedPortfolio returns a file of propertyCount properties, each with one unpaid lease.
func buildNumberedPortfolio(propertyCount int) string {
	return portfolioHeadings + strings.Join(lo.Times(propertyCount, func(index int) string {
		return fmt.Sprintf("%d Hughes Avenue, Yaba;Flat 1;tenant%d@example.com;1200000;Yearly;01/01/YYYY;31/12/YYYY;", index, index)
	}), "\n")
}

func postImport(t *testing.T, caller *testserver.User, path, content string, pins ...api.ImportPin) *testserver.Response {
	content = strings.ReplaceAll(content, "YYYY", fmt.Sprint(testYear))
	return caller.PostFile(t, "/imports/"+path, "import.csv", []byte(content), map[string]string{"pins": string(lo.Must(json.Marshal(pins)))})
}

func previewPortfolio(t *testing.T, caller *testserver.User, content string, pins ...api.ImportPin) api.ImportResult {
	return testserver.DecodeBody[api.ImportResult](t, postImport(t, caller, "portfolio/preview", content, pins...))
}

func commitPortfolio(t *testing.T, caller *testserver.User, content string, pins ...api.ImportPin) *testserver.Response {
	return postImport(t, caller, "portfolio", content, pins...)
}

func createLandlord(t *testing.T) (*testserver.Server, *testserver.User) {
	server := startServerInJanuary(t)
	return server, server.CreateUser(t, api.RoleLandlord)
}

// importLease imports leaseFile and returns its lease.
func importLease(t *testing.T, caller *testserver.User) api.Lease {
	commitPortfolio(t, caller, leaseFile).RequireSuccess(t)
	return testserver.DecodeBody[api.LeasePage](t, caller.Get(t, "/leases?filter=rent_due")).Items[0]
}

func listProperties(t *testing.T, caller *testserver.User) []api.Property {
	return testserver.DecodeBody[api.PropertyPage](t, caller.Get(t, "/properties")).Items
}

func listStatuses(result api.ImportResult) []api.ImportRowStatus {
	return lo.Map(result.Rows, func(row api.ImportRow, _ int) api.ImportRowStatus { return row.Status })
}

// formatProblems returns each problem on a line, as "row number, column: message".
func formatProblems(result api.ImportResult) string {
	var lines strings.Builder
	for _, row := range result.Rows {
		for _, problem := range row.Problems {
			fmt.Fprintf(&lines, "%d, %s: %s\n", row.RowNumber, problem.Column, problem.Message)
		}
	}
	return lines.String()
}

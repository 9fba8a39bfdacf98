package access_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/internal/spreadsheet"
	"ulofix/server/tests/testserver"
)

// privateValue is something that exactly readers find, in any of its spellings, in what the API shows them.
type privateValue struct {
	name      string
	spellings []string
	readers   []actor
}

func listSpellings(amountKobo money.Kobo) []string {
	return []string{fmt.Sprint(int64(amountKobo)), money.FormatNaira(amountKobo), spreadsheet.FormatAmount(amountKobo)}
}

func (f *fixture) listPrivateValues() []privateValue {
	profile := testserver.DecodeBody[api.User](f.t, f.users[hiredArtisan].Get(f.t, "/me")).ProfessionalProfiles[0]
	jobParties := []actor{landlord, tenant, hiredArtisan}
	return []privateValue{
		{"address", []string{privateAddress}, slices.Concat(parties, []actor{formerTenant})},
		{"coordinates", []string{fmt.Sprint(privateLat), fmt.Sprint(privateLng)}, parties},
		{"property id", []string{f.propertyID.String()}, slices.Concat(jobParties, []actor{formerTenant})},
		{"job title", []string{privateJobTitle}, slices.Concat(jobParties, []actor{competingArtisan})},
		{"chat message", []string{privateMessage}, jobParties},
		{"progress photo", []string{f.photoIDs[hiredArtisan].String()}, jobParties},
		{"tenant's name", []string{f.users[tenant].Name}, jobParties},
		{"tenant's phone", []string{f.users[tenant].Phone}, jobParties},
		{"tenant's email", []string{f.users[tenant].Email}, []actor{landlord, tenant}},
		{"landlord's phone", []string{f.users[landlord].Phone}, []actor{landlord, tenant, formerTenant}},
		{"landlord's email", []string{f.users[landlord].Email}, []actor{landlord}},
		{"artisan's phone", []string{f.users[hiredArtisan].Phone}, jobParties},
		{"artisan's email", []string{f.users[hiredArtisan].Email}, []actor{hiredArtisan}},
		{"artisan's ID document", []string{profile.Documents[0].ID.String()}, []actor{hiredArtisan}},
		{"artisan's bank account", []string{privateAccountNumber}, []actor{hiredArtisan}},
		{"competing artisan's phone", []string{f.users[competingArtisan].Phone}, []actor{competingArtisan}},
		{"buyer's name and phone", []string{f.receivedOrder.Buyer.Name, f.receivedOrder.Buyer.Phone}, []actor{hiredSupplier}},
		{"artisan's price", listSpellings(artisanPriceKobo), jobParties},
		{"supplier's price", listSpellings(supplierPriceKobo), []actor{hiredSupplier, hiredArtisan}},
		{"competitors' price", listSpellings(competitorPriceKobo), []actor{landlord, tenant, competingArtisan, competingSupplier}},
	}
}

// readEverything sends each GET entry as each user, and returns the text of their responses by operation.
func (f *fixture) readEverything() map[actor]map[string]string {
	texts := lo.SliceToMap(slices.Concat(parties, outsiders), func(reader actor) (actor, map[string]string) { return reader, map[string]string{} })
	for _, row := range entries {
		if row.getOperation().method != http.MethodGet {
			continue
		}
		valid := row.buildRequest(f)
		for reader := range texts {
			texts[reader][row.operationID] += extractText(f.t, row.getOperation().sendRequest(f.t, f.users[reader], valid))
		}
	}
	return texts
}

func extractText(t *testing.T, response *testserver.Response) string {
	t.Helper()
	if response.Header.Get("Content-Type") == "application/pdf" {
		return response.ReadPDFText(t)
	}
	return string(response.Body)
}

func TestResponsesShowPrivateValuesOnlyToTheirReaders(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.New(t))

	textsByReader := f.readEverything()

	for _, value := range f.listPrivateValues() {
		operationIDsByReader := map[actor][]string{}
		for reader, texts := range textsByReader {
			for operationID, text := range texts {
				if lo.SomeBy(value.spellings, func(spelling string) bool { return strings.Contains(text, spelling) }) {
					operationIDsByReader[reader] = append(operationIDsByReader[reader], operationID)
				}
			}
		}
		assert.ElementsMatch(t, value.readers, lo.Keys(operationIDsByReader), "%s is in %v", value.name, operationIDsByReader)
	}
}

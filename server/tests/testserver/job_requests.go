package testserver

import (
	"cmp"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/money"
)

// JobOptions overrides the defaults of a plumbing job in Yaba, between a new client and a new artisan.
type JobOptions struct {
	Client  *User
	Artisan *User
	// Payer approves a tenant's issue, pays and confirms. The default is Client.
	Payer      *User
	PropertyID *uuid.UUID
	UnitID     *uuid.UUID
	Title      string
	Items      []api.QuoteItemInput
	// LabourKobo makes the quote a single labour line.
	LabourKobo money.Kobo
}

// BuildQuoteItems returns 2 × ₦5,000 of labour and ₦3,000 of materials.
func BuildQuoteItems() []api.QuoteItemInput {
	return []api.QuoteItemInput{
		{Desc: "Replace the sink trap", Type: api.LineTypeLabour, Qty: 2 * money.WholeUnit, UnitKobo: 5_000 * money.Naira},
		{Desc: "PVC trap and seals", Type: api.LineTypeMaterial, Qty: money.WholeUnit, UnitKobo: 3_000 * money.Naira},
	}
}

// BuildLabourItem returns one unit of labour at unitKobo.
func BuildLabourItem(unitKobo money.Kobo) api.QuoteItemInput {
	return api.QuoteItemInput{Desc: "Plumbing work", Type: api.LineTypeLabour, Qty: money.WholeUnit, UnitKobo: unitKobo}
}

// BuildJobRequest uploads a photo and describes a plumbing job in Yaba, or on options.PropertyID.
func (c *Client) BuildJobRequest(t testing.TB, options JobOptions) api.CreateJobRequest {
	t.Helper()
	request := api.CreateJobRequest{
		ID:          uuid.New(),
		Category:    api.TradePlumbing,
		Title:       cmp.Or(options.Title, "Kitchen sink is leaking"),
		Description: "Water drips from the pipe under the sink whenever the tap runs.",
		PhotoIDs:    []uuid.UUID{c.UploadPhoto(t)},
		Urgency:     api.UrgencyNormal,
		PropertyID:  options.PropertyID,
		UnitID:      options.UnitID,
	}
	if options.PropertyID == nil {
		request.Address, request.Lat, request.Lng = new("14 Herbert Macaulay Way, Yaba"), new(YabaLat), new(YabaLng)
	}
	return request
}

// ReportJob creates the job that BuildJobRequest describes.
func (c *Client) ReportJob(t testing.TB, options JobOptions) api.JobDetail {
	t.Helper()
	return DecodeBody[api.JobDetail](t, c.Post(t, "/jobs", c.BuildJobRequest(t, options)))
}

// GetJob returns jobID as the caller sees it.
func (c *Client) GetJob(t testing.TB, jobID uuid.UUID) api.JobDetail {
	t.Helper()
	return DecodeBody[api.JobDetail](t, c.Get(t, "/jobs/"+jobID.String()))
}

// PostJobAction posts body to /jobs/{jobID}/{action}.
func (c *Client) PostJobAction(t testing.TB, jobID uuid.UUID, action string, body any) *Response {
	t.Helper()
	return c.Post(t, fmt.Sprintf("/jobs/%s/%s", jobID, action), body)
}

// PostQuoteAction posts body to /quotes/{quoteID}/{action}.
func (c *Client) PostQuoteAction(t testing.TB, quoteID uuid.UUID, action api.QuoteAction, body any) *Response {
	t.Helper()
	return c.Post(t, fmt.Sprintf("/quotes/%s/%s", quoteID, action), body)
}

// PostChangeOrderAction posts body to /change-orders/{changeOrderID}/{action}.
func (c *Client) PostChangeOrderAction(t testing.TB, changeOrderID uuid.UUID, action api.QuoteAction, body any) *Response {
	t.Helper()
	return c.Post(t, fmt.Sprintf("/change-orders/%s/%s", changeOrderID, action), body)
}

// BuildQuoteRequest describes a quote of items, or else of BuildQuoteItems,
// that is valid through the seventh day after jobID was reported.
func (c *Client) BuildQuoteRequest(t testing.TB, jobID uuid.UUID, items ...api.QuoteItemInput) api.CreateQuoteRequest {
	t.Helper()
	return api.CreateQuoteRequest{
		ID:         uuid.New(),
		Items:      lo.CoalesceSliceOrEmpty(items, BuildQuoteItems()),
		Days:       2,
		ValidUntil: calendar.GetLagosDate(c.GetJob(t, jobID).CreatedAt).AddDays(7),
	}
}

// SendQuote sends the quote that BuildQuoteRequest describes.
func (c *Client) SendQuote(t testing.TB, jobID uuid.UUID, items ...api.QuoteItemInput) api.Quote {
	t.Helper()
	return DecodeBody[api.Quote](t, c.PostJobAction(t, jobID, "quotes", c.BuildQuoteRequest(t, jobID, items...)))
}

// AcceptQuote opens a checkout for quoteID and returns its unpaid escrow.
func (c *Client) AcceptQuote(t testing.TB, quoteID uuid.UUID) api.Escrow {
	t.Helper()
	return DecodeBody[api.Escrow](t, c.PostQuoteAction(t, quoteID, api.QuoteActionAccept, nil))
}

// BuildProgressRequest uploads a photo and describes a progress update.
func (c *Client) BuildProgressRequest(t testing.TB) api.CreateProgressUpdateRequest {
	t.Helper()
	return api.CreateProgressUpdateRequest{ID: uuid.New(), PhotoID: c.UploadPhoto(t), Note: new("The old trap is out.")}
}

// PostProgress posts the update that BuildProgressRequest describes.
func (c *Client) PostProgress(t testing.TB, jobID uuid.UUID) api.ProgressUpdate {
	t.Helper()
	return DecodeBody[api.ProgressUpdate](t, c.PostJobAction(t, jobID, "progress-updates", c.BuildProgressRequest(t)))
}

// RequestAdvance requests amountKobo on jobID.
func (c *Client) RequestAdvance(t testing.TB, jobID uuid.UUID, amountKobo money.Kobo) *Response {
	t.Helper()
	return c.PostJobAction(t, jobID, "advances", api.CreateAdvanceRequest{AmountKobo: amountKobo})
}

// BuildChangeOrderRequest uploads a photo and describes labourKobo of extra work.
func (c *Client) BuildChangeOrderRequest(t testing.TB, labourKobo money.Kobo) api.CreateChangeOrderRequest {
	t.Helper()
	return api.CreateChangeOrderRequest{
		ID:      uuid.New(),
		Items:   []api.QuoteItemInput{BuildLabourItem(labourKobo)},
		Reason:  "The pipe inside the wall has rusted through.",
		PhotoID: c.UploadPhoto(t),
	}
}

// SendChangeOrder sends the change order that BuildChangeOrderRequest describes.
func (c *Client) SendChangeOrder(t testing.TB, jobID uuid.UUID, labourKobo money.Kobo) api.ChangeOrder {
	t.Helper()
	return DecodeBody[api.ChangeOrder](t, c.PostJobAction(t, jobID, "change-orders", c.BuildChangeOrderRequest(t, labourKobo)))
}

// AcceptChangeOrder opens a checkout for changeOrderID and returns the job's escrow.
func (c *Client) AcceptChangeOrder(t testing.TB, changeOrderID uuid.UUID) api.Escrow {
	t.Helper()
	return DecodeBody[api.Escrow](t, c.PostChangeOrderAction(t, changeOrderID, api.QuoteActionAccept, nil))
}

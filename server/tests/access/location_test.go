package access_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

// nearLat and farLat both round to 6.51. A 5 km radius around edgeBaseLat ends between them, at 6.513.
const (
	nearLat     = 6.506
	farLat      = 6.514
	edgeBaseLat = 6.468
)

func moveAreaEdge(t *testing.T, professional *testserver.User, kind api.ProfessionalKind) {
	t.Helper()
	professional.Put(t, fmt.Sprintf("/me/professional-profiles/%s", kind), object{
		"trades": array{"plumbing"}, "business_name": professional.Name + " Building Supplies",
		"lat": edgeBaseLat, "lng": testserver.YabaLng, "radius_km": 5,
	}).RequireSuccess(t)
}

func reportJobAt(t *testing.T, server *testserver.Server, lat float64) uuid.UUID {
	t.Helper()
	client := server.CreateUser(t, api.RoleClient)
	body := client.BuildJobRequest(t, testserver.JobOptions{})
	body.Lat = &lat
	return testserver.DecodeBody[api.JobDetail](t, client.Post(t, "/jobs", body)).ID
}

func requestMaterialsAt(t *testing.T, server *testserver.Server, lat float64) uuid.UUID {
	t.Helper()
	body := testserver.BuildMaterialRequest(1)
	body.Lat = &lat
	return server.CreateUser(t, api.RoleClient).RequestMaterials(t, body).ID
}

// requireMatch requires the feed and the detail of resource to agree with expected.
func requireMatch(t *testing.T, professional *testserver.User, resource string, id uuid.UUID, expected bool) {
	t.Helper()
	require.Equal(t, expected, strings.Contains(string(professional.Get(t, resource+"/nearby").Body), id.String()), "feed")
	require.Equal(t, expected, professional.Get(t, resource+"/"+id.String()).IsSuccess(), "detail")
}

func TestMovingTheServiceAreaDoesNotSeparateJobsAtOneRoundedPoint(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	nearID, farID := reportJobAt(t, server, nearLat), reportJobAt(t, server, farLat)

	moveAreaEdge(t, artisan, api.ProfessionalKindArtisan)

	requireMatch(t, artisan, "/jobs", nearID, true)
	requireMatch(t, artisan, "/jobs", farID, true)
}

func TestMovingTheDeliveryAreaDoesNotSeparateRequestsAtOneRoundedPoint(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	nearID, farID := requestMaterialsAt(t, server, nearLat), requestMaterialsAt(t, server, farLat)

	moveAreaEdge(t, supplier, api.ProfessionalKindSupplier)

	requireMatch(t, supplier, "/material-requests", nearID, true)
	requireMatch(t, supplier, "/material-requests", farID, true)
}

func TestJobReportedAfterTheMoveIsMatchedByItsExactPoint(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	moveAreaEdge(t, artisan, api.ProfessionalKindArtisan)

	nearID, farID := reportJobAt(t, server, nearLat), reportJobAt(t, server, farLat)

	requireMatch(t, artisan, "/jobs", nearID, true)
	requireMatch(t, artisan, "/jobs", farID, false)
}

func TestNewRequestForDeliveryToAJobIsMatchedByItsRoundedPoint(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan, supplier := server.CreateArtisan(t), server.CreateSupplier(t)
	body := api.CreateMaterialRequestRequest{Items: testserver.BuildMaterialRequest(1).Items, JobID: new(reportJobAt(t, server, farLat))}
	moveAreaEdge(t, supplier, api.ProfessionalKindSupplier)

	requestID := artisan.RequestMaterials(t, body).ID

	requireMatch(t, supplier, "/material-requests", requestID, true)
}

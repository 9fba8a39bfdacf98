package geo

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// assertBestMatches checks that each address's first result is the expected "name, state".
func assertBestMatches(t *testing.T, precision Precision, expectedByAddress map[string]string) {
	t.Helper()
	for address, expected := range expectedByAddress {
		places := GeocodeAddress(address)
		if assert.NotEmpty(t, places, "address %q", address) {
			assert.Equal(t, expected, places[0].Name+", "+places[0].State, "address %q", address)
			assert.Equal(t, precision, places[0].Precision, "address %q", address)
		}
	}
}

func assertNoMatches(t *testing.T, addresses ...string) {
	t.Helper()
	for _, address := range addresses {
		assert.Empty(t, GeocodeAddress(address), "address %q", address)
	}
}

func TestGeocodeAddressIgnoresTownInStreetName(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"14 Ikorodu Road, Yaba":               "Yaba, Lagos",
		"3 Kano Street, Ebute Metta":          "Ebute Metta, Lagos",
		"14 ikorodu rd yaba lagos":            "Yaba, Lagos",
		"Mushin, 120 Agege Motor Road":        "Mushin, Lagos",
		"Km 46 Lagos-Ibadan Expressway, Mowe": "Mowe, Ogun",
		"Ketu off Ikorodu Road":               "Ketu, Lagos",
	})
}

func TestGeocodeAddressKeepsPlaceBeforeNumberedStreet(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Festac 21 Road":      "Festac Town, Lagos",
		"Gwarinpa 3rd Avenue": "Gwarinpa, FCT",
		"Ikota Estate Road 5": "Ikota, Lagos",
	})
}

func TestGeocodeAddressKeepsPlaceBeforeUnderBridge(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{"Ajah Under Bridge": "Ajah, Lagos"})
}

func TestGeocodeAddressFindsNothingInStreetNameAlone(t *testing.T) {
	t.Parallel()
	assertNoMatches(t, "14 Ikorodu Road", "Lekki-Epe Expressway", "5 Aminu Kano Cres.")
}

func TestGeocodeAddressPrefersLocalityToLandmark(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"opposite UBA, Bodija, Ibadan":     "Bodija, Oyo",
		"Bodija opp. UBA":                  "Bodija, Oyo",
		"opposite Ikeja City Mall, Alausa": "Alausa, Lagos",
		"Victoria Island, Sokoto House":    "Victoria Island, Lagos",
		"Yaba close to Unilag":             "Yaba, Lagos",
	})
}

func TestGeocodeAddressPrefersLocalityToLocalGovernmentArea(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Akute, Ifo L.G.A., Ogun State":     "Akute, Ogun",
		"Phase 4 Kubwa, Bwari Area Council": "Kubwa, FCT",
	})
}

func TestGeocodeAddressFallsBackToLandmark(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"near Bodija market, Ibadan": "Bodija, Oyo",
		"behind Yaba market":         "Yaba, Lagos",
	})
}

func TestGeocodeAddressReadsNumerals(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"WUSE II":            "Wuse 2, FCT",
		"wuse2 abuja":        "Wuse 2, FCT",
		"Wuse Zone 2, Abuja": "Wuse, FCT",
		"Lekki Phase One":    "Lekki Phase 1, Lagos",
		"Lekki Phase I":      "Lekki Phase 1, Lagos",
		"Area 11, Garki":     "Garki Area 11, FCT",
	})
}

func TestGeocodeAddressExpandsAbbreviations(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"lekki ph 1":               "Lekki Phase 1, Lagos",
		"12 Adeola Odeku St., V/I": "Victoria Island, Lagos",
		"G.R.A., P.H.":             "New GRA, Rivers",
		"U/Rimi, Kaduna":           "Ungwan Rimi, Kaduna",
	})
}

func TestGeocodeAddressAcceptsSpellingVariants(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Ebute-Meta":         "Ebute Metta, Lagos",
		"Oshogbo":            "Osogbo, Osun",
		"Abẹ́òkúta":          "Abeokuta, Ogun",
		"Ɗorayi, Kano":       "Dorayi, Kano",
		"Woji, Portharcourt": "Woji, Rivers",
		"Markurdi":           "Makurdi, Benue",
		"Sango Otta":         "Ota, Ogun",
		"Ya\u200bba":         "Yaba, Lagos",
	})
}

func TestGeocodeAddressCorrectsOneTypingError(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Suruleri, Lagos": "Surulere, Lagos",
		"Gbagda":          "Gbagada, Lagos",
		"Miatama, Abuja":  "Maitama, FCT",
	})
}

func TestGeocodeAddressResolvesSharedNameFromContext(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Garki, Abuja":        "Garki, FCT",
		"Garki, Jigawa State": "Garki, Jigawa",
		"Jigawa, Garki":       "Garki, Jigawa",
		"Tudun Wada, Jos":     "Tudun Wada, Plateau",
		"Ejigbo, Osun":        "Ejigbo, Osun",
		"Uba, Borno":          "Uba, Borno",
		"Oyo, Oyo State":      "Oyo, Oyo",
	})
}

func TestGeocodeAddressKeepsNeighbourhoodNamedAfterDistantPlace(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Owode Onirin":              "Owode Onirin, Lagos",
		"Isheri Osun":               "Isheri Oshun, Lagos",
		"Dutse, Bwari Area Council": "Dutse Alhaji, FCT",
		"Eleme Junction, PH":        "Rumuokwurusi, Rivers",
	})
}

func TestGeocodeAddressIgnoresNeighbourhoodOfAnotherCity(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Sabon Gari, Zaria":  "Zaria, Kaduna",
		"Surulere, Ogbomoso": "Ogbomoso, Oyo",
		"Ketu, Epe, Lagos":   "Epe, Lagos",
	})
}

func TestGeocodeAddressReturnsNarrowestPlace(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionLocality, map[string]string{
		"Opebi, Ikeja, Lagos State, Nigeria": "Opebi, Lagos",
		"Sangotedo, Ajah, Lekki":             "Sangotedo, Lagos",
		"Lagos, Yaba":                        "Yaba, Lagos",
		"Mararaba, Abuja":                    "Mararaba, Nasarawa",
	})
}

func TestGeocodeAddressReturnsRegionForLargeCityAlone(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionRegion, map[string]string{
		"7 Unity Close, Lagos":        "Lagos, Lagos",
		"200 Ikorodu Road, Lagos":     "Lagos, Lagos",
		"Ibadan, Oyo":                 "Ibadan, Oyo",
		"Aba Road, Port Harcourt":     "Port Harcourt, Rivers",
		"Surulere, Ilorin, Kwara":     "Ilorin, Kwara",
		"UBA, Maiduguri, Borno State": "Maiduguri, Borno",
	})
}

func TestGeocodeAddressReturnsRegionForWideDistrict(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionRegion, map[string]string{
		"Eleko junction, Ibeju-Lekki, Lagos": "Ibeju-Lekki, Lagos",
		"Eleko, Lekki":                       "Ibeju-Lekki, Lagos",
		"Lekki Free Zone":                    "Ibeju-Lekki, Lagos",
	})
}

func TestGeocodeAddressReturnsRegionForStateAlone(t *testing.T) {
	t.Parallel()
	assertBestMatches(t, PrecisionRegion, map[string]string{
		"Ogun State":   "Ogun, Ogun",
		"Sokoto State": "Sokoto, Sokoto",
		"akwa-ibom":    "Akwa Ibom, Akwa Ibom",
	})
}

func TestGeocodeAddressReturnsRegionsForTownsThatShareName(t *testing.T) {
	t.Parallel()

	places := GeocodeAddress("Kaiama")

	require.Len(t, places, 2)
	require.Equal(t, PrecisionRegion, places[0].Precision)
	require.Equal(t, PrecisionRegion, places[1].Precision)
}

func TestGeocodeAddressOmitsPlacesThatContradictAddress(t *testing.T) {
	t.Parallel()
	require.Len(t, GeocodeAddress("Garki, Abuja"), 1)
}

func TestGeocodeAddressFindsNothingInAmbiguousNameAlone(t *testing.T) {
	t.Parallel()
	assertNoMatches(t, "opposite UBA", "GRA", "Sabon Gari", "we share a gate", "in front of a shop")
}

func TestGeocodeAddressFindsNothingInUnknownAddress(t *testing.T) {
	t.Parallel()
	assertNoMatches(t, "", " ,, ", "7 Unity Close", "10 Downing Street, London", "50%_off'", "\xff")
}

func TestGeocodeAddressFindsNothingAboveLengthLimit(t *testing.T) {
	t.Parallel()
	assertNoMatches(t, "Yaba"+strings.Repeat(" ", maxAddressBytes))
}

func FuzzGeocodeAddress(f *testing.F) {
	for _, address := range []string{"14 Ikorodu Road, Yaba", "G.R.A., P.H.", "lekki ph 1", "Ọ̀yọ́ (state)", "\xff"} {
		f.Add(address)
	}
	f.Fuzz(func(t *testing.T, address string) {
		places := GeocodeAddress(address)

		require.LessOrEqual(t, len(places), maxResultCount)
		for _, place := range places {
			require.True(t, IsInNigeria(place.Point), "place %+v", place)
		}
	})
}

func BenchmarkGeocodeAddress(b *testing.B) {
	addresses := map[string]string{
		"typical":    "Flat 3, 14 Ikorodu Road, opposite UBA, Jibowu, Yaba, Lagos State",
		"worst_case": strings.Repeat("GRA VI ", 42),
	}
	for name, address := range addresses {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				GeocodeAddress(address)
			}
		})
	}
}

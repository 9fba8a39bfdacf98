package seed

import (
	"ulofix/server/api"
	"ulofix/server/internal/money"
)

// repair is a kind of fault together with its usual quote.
type repair struct {
	category    api.Trade
	title       string
	description string
	photoName   string
	items       []api.QuoteItemInput
	reviewText  string
}

var (
	leakingSink = repair{
		category:    api.TradePlumbing,
		title:       "Kitchen sink is leaking",
		description: "Water drips from the pipe under the sink whenever the tap runs. The cupboard floor is swelling.",
		photoName:   "leaking-sink",
		items:       buildQuoteItems("Replace the trap and reseal", 10_000, "PVC trap and seals", 3_000),
		reviewText:  "Came the same day and left the kitchen clean.",
	}
	burntSocket = repair{
		category:    api.TradeElectrical,
		title:       "Burnt socket in the sitting room",
		description: "The socket sparked when the light came back and now smells of burning. We have switched it off.",
		photoName:   "burnt-socket",
		items:       buildQuoteItems("Rewire and test the circuit", 14_000, "Double socket and 2.5 mm cable", 8_500),
		reviewText:  "Found the real fault and explained it well.",
	}
	leakingRoof = repair{
		category:    api.TradeRoofing,
		title:       "Roof leaks into the bedroom",
		description: "The ceiling drips after every heavy rain and the stain is spreading towards the fan.",
		photoName:   "ceiling-stain",
		items:       buildQuoteItems("Replace sheets and ceiling board", 45_000, "Aluminium sheets and sealant", 92_000),
		reviewText:  "Two storms since and not one drop.",
	}
	faultyGenerator = repair{
		category:    api.TradeGenerator,
		title:       "Generator stops under load",
		description: "The 5 kVA generator starts, then goes off as soon as the freezer comes on.",
		photoName:   "generator",
		items:       buildQuoteItems("Service and tune the carburettor", 12_000, "AVR, plug and engine oil", 26_500),
		reviewText:  "Fair price, and it now carries the whole flat.",
	}
	drippingAirConditioner = repair{
		category:    api.TradeAirConditioning,
		title:       "Air conditioner drips and does not cool",
		description: "The bedroom unit blows warm air and water runs down the wall.",
		photoName:   "air-conditioner",
		items:       buildQuoteItems("Clear the drain and repair the leak", 15_000, "R410A gas refill", 28_000),
		reviewText:  "Good work, though he arrived an hour late.",
	}
)

func buildQuoteItems(labour string, labourNaira money.Kobo, material string, materialNaira money.Kobo) []api.QuoteItemInput {
	return []api.QuoteItemInput{
		{Desc: labour, Type: api.LineTypeLabour, Qty: money.WholeUnit, UnitKobo: labourNaira * money.Naira},
		{Desc: material, Type: api.LineTypeMaterial, Qty: money.WholeUnit, UnitKobo: materialNaira * money.Naira},
	}
}

func (r repair) withTitle(title string) repair {
	r.title = title
	return r
}

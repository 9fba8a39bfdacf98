package simulation_test

import (
	"github.com/samber/lo"

	"ulofix/server/internal/money"
)

const (
	// invalidChoicePercent is how often a step takes a target or a caller that it should be refused for.
	invalidChoicePercent = 10
	recentTargetCount    = 4
)

func (e *episode) drawChance(percent int) bool { return e.random.IntN(100) < percent }

// drawAmount returns an amount from minKobo to maxKobo.
func (e *episode) drawAmount(minKobo, maxKobo money.Kobo) money.Kobo {
	return minKobo + money.Kobo(e.random.Int64N(int64(max(maxKobo-minKobo, 0))+1))
}

// drawBoundaryAmount is drawAmount, except that it often returns either limit or one kobo above maxKobo.
func (e *episode) drawBoundaryAmount(minKobo, maxKobo money.Kobo) money.Kobo {
	if e.drawChance(50) {
		return pickAny(e, []money.Kobo{minKobo, maxKobo, maxKobo + 1})
	}
	return e.drawAmount(minKobo, maxKobo)
}

func pickAny[Item any](e *episode, items []Item) Item { return items[e.random.IntN(len(items))] }

// pickTarget usually returns one of the latest items that are ready for a step, and sometimes any item.
// It returns nil when there is none.
func pickTarget[Item any](e *episode, items []*Item, isReady func(*Item) bool) *Item {
	candidates := lo.Filter(items, func(item *Item, _ int) bool { return isReady(item) })
	candidates = lo.Subset(candidates, -recentTargetCount, recentTargetCount)
	if len(candidates) == 0 || e.drawChance(invalidChoicePercent) {
		candidates = items
	}
	if len(candidates) == 0 {
		return nil
	}
	return pickAny(e, candidates)
}

// pickCaller usually returns one of entitled, and sometimes any user.
func (e *episode) pickCaller(entitled ...*participant) *participant {
	return pickAny(e, lo.Ternary(e.drawChance(invalidChoicePercent), e.users, entitled))
}

package profile

import (
	"slices"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
)

// FindSharedTraits returns what two members have in common. Cards show it in words, and Discover ranks by it.
// Answers that say nothing, such as "undecided" or "other", are not shared.
func FindSharedTraits(viewer, owner model.Traits) apitypes.SharedTraits {
	return apitypes.SharedTraits{
		Intent:            findSharedValue(&viewer.Intent, &owner.Intent),
		Languages:         findSharedValues(viewer.Languages, owner.Languages),
		HeritageRegions:   findSharedValues(viewer.HeritageRegions, owner.HeritageRegions, apitypes.HeritageRegionElsewhere),
		FamilyInvolvement: findSharedValue(viewer.FamilyInvolvement, owner.FamilyInvolvement),
		MarriageTimeline:  findSharedValue(viewer.MarriageTimeline, owner.MarriageTimeline, apitypes.MarriageTimelineUndecided),
		Religion:          findSharedValue(viewer.Religion, owner.Religion, apitypes.ReligionOther),
		Diet:              findSharedValue(viewer.Diet, owner.Diet),
	}
}

// ScoreCompatibility weighs the shared traits: goals first, then culture and language, then family and daily life.
// The score orders Discover and is never shown.
func ScoreCompatibility(shared apitypes.SharedTraits) int {
	score := 0
	for _, trait := range []struct {
		isShared bool
		weight   int
	}{
		{shared.Intent != nil, 5},
		{len(shared.HeritageRegions) > 0, 3},
		{slices.Contains(shared.Languages, apitypes.LanguageTa), 2},
		{len(shared.Languages) > 0, 1},
		{shared.FamilyInvolvement != nil, 2},
		{shared.MarriageTimeline != nil, 2},
		{shared.Religion != nil, 2},
		{shared.Diet != nil, 1},
	} {
		if trait.isShared {
			score += trait.weight
		}
	}
	return score
}

func findSharedValue[Value comparable](first, second *Value, ignored ...Value) *Value {
	if first == nil || second == nil || *first != *second || slices.Contains(ignored, *first) {
		return nil
	}
	return first
}

func findSharedValues[Value comparable](first, second []Value, ignored ...Value) []Value {
	shared := []Value{}
	for _, value := range first {
		if slices.Contains(second, value) && !slices.Contains(ignored, value) {
			shared = append(shared, value)
		}
	}
	return shared
}

package discovery

import (
	"bytes"
	"cmp"
	"slices"

	"github.com/google/uuid"

	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
	"kurinji/server/internal/profile"
)

// rankKey is a candidate's position within a window.
type rankKey struct {
	Score  int
	UserID uuid.UUID
}

// windowBounds delimit a window in activity order. Nil means unbounded.
type windowBounds struct {
	After   *activityKey
	Through *activityKey
}

// position is the content of a cursor. With both bounds fixed, new likes and passes do not shift the window.
type position struct {
	Bounds   windowBounds
	LastRank *rankKey
}

// endOfActivityOrder sorts after every profile, and closes the last window.
var endOfActivityOrder = activityKey{}

// rankCandidates orders a window by compatibility, and drops the candidates up to lastRank.
func rankCandidates(viewer model.Traits, candidates []candidate, lastRank *rankKey) []rankKey {
	ranks := lists.Map(candidates, func(candidate candidate) rankKey {
		return rankKey{Score: profile.ScoreCompatibility(profile.FindSharedTraits(viewer, candidate.Traits)), UserID: candidate.Key.UserID}
	})
	slices.SortFunc(ranks, compareRanks)
	return slices.DeleteFunc(ranks, func(rank rankKey) bool { return lastRank != nil && compareRanks(rank, *lastRank) <= 0 })
}

// compareRanks breaks ties by user id. Activity would show when a member who hides it was last online.
func compareRanks(first, second rankKey) int {
	return cmp.Or(cmp.Compare(second.Score, first.Score), bytes.Compare(first.UserID[:], second.UserID[:]))
}

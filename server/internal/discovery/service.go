// Package discovery serves Discover. It reads a window of recently active candidates in index order,
// ranks that window by compatibility, and passes it through the privacy rules until a page is full.
// The order is therefore exact only within a window.
package discovery

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
)

const (
	pageSize       = pagination.DefaultPageSize
	checkBatchSize = 28
	// maxWindowCount bounds one request when nearly everyone is hidden. The app follows the cursor from there.
	maxWindowCount = 3
)

// Service serves Discover.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Keyring *keyring.Keyring
	Privacy *privacy.Service
}

// Discover returns a page of the profiles that pass the filters and that the viewer may see.
func (s *Service) Discover(ctx context.Context, viewerID uuid.UUID, params apitypes.DiscoverMembersParams) (apitypes.DiscoverPage, error) {
	db := s.DB.WithContext(ctx)
	query, err := s.newSearch(db, viewerID, params)
	if err != nil {
		return apitypes.DiscoverPage{}, err
	}
	start, err := pagination.DecodeCursor[position](s.Keyring, params.Cursor)
	if err != nil {
		return apitypes.DiscoverPage{}, err
	}

	var pairs []privacy.Pair
	next := cmp.Or(start, &position{})
	for windowCount := 0; next != nil && len(pairs) < pageSize && windowCount < maxWindowCount; windowCount++ {
		var windowPairs []privacy.Pair
		if windowPairs, next, err = s.readWindow(db, query, *next, pageSize-len(pairs)); err != nil {
			return apitypes.DiscoverPage{}, err
		}
		pairs = append(pairs, windowPairs...)
	}

	var page apitypes.DiscoverPage
	if page.Items, err = profile.BuildCards(db, pairs); err != nil || next == nil {
		return page, err
	}
	page.NextCursor, err = pagination.EncodeCursor(s.Keyring, next)
	return page, err
}

func (s *Service) newSearch(db *gorm.DB, viewerID uuid.UUID, params apitypes.DiscoverMembersParams) (search, error) {
	query := search{filters: params, now: s.Clock.Now()}
	viewer, err := s.Privacy.LoadMember(db, viewerID)
	if err != nil {
		return query, err
	}
	if err := viewer.CheckCanBrowse(); err != nil {
		return query, err
	}
	if err := db.Take(&query.viewer, "user_id = ?", viewerID).Error; err != nil {
		return query, err
	}
	return query, query.validateFilters()
}

// readWindow returns up to limit discoverable pairs from the window at start, and the position after them,
// which is nil at the end of the last window.
func (s *Service) readWindow(db *gorm.DB, query search, start position, limit int) ([]privacy.Pair, *position, error) {
	bounds := start.Bounds
	candidates, err := query.loadCandidates(db, bounds)
	if err != nil {
		return nil, nil, err
	}
	if len(candidates) == windowSize {
		bounds.Through = &candidates[windowSize-1].Key
	} else if bounds.Through == nil {
		bounds.Through = &endOfActivityOrder
	}

	pairs := make([]privacy.Pair, 0, limit)
	for ranks := range slices.Chunk(rankCandidates(query.viewer.Traits, candidates, start.LastRank), checkBatchSize) {
		ownerIDs := lists.Map(ranks, func(rank rankKey) uuid.UUID { return rank.UserID })
		access, err := s.Privacy.LoadAccessContext(db, query.viewer.UserID, ownerIDs)
		if err != nil {
			return nil, nil, err
		}
		for _, rank := range ranks {
			if pair := access[rank.UserID]; pair.CanDiscover() {
				pairs = append(pairs, pair)
			}
			if len(pairs) == limit {
				return pairs, &position{Bounds: bounds, LastRank: &rank}, nil
			}
		}
	}
	if *bounds.Through == endOfActivityOrder {
		return pairs, nil, nil
	}
	return pairs, &position{Bounds: windowBounds{After: bounds.Through}}, nil
}

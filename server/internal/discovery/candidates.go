package discovery

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

// windowSize is the number of candidates that are ranked against each other.
const windowSize = 200

const activityOrder = "activity_rank DESC, user_id DESC"

// activityKey is a profile's position in activity order.
type activityKey struct {
	ActivityRank int64
	UserID       uuid.UUID
}

type candidate struct {
	Key activityKey `gorm:"embedded"`
	model.Traits
}

// search is one viewer's Discover query.
type search struct {
	viewer  model.Profile
	filters apitypes.DiscoverMembersParams
	now     time.Time
}

// loadCandidates returns the most recently active members in bounds who pass the filters.
// It holds no privacy rule: with one, the planner leaves index order and reads the whole table.
func (s search) loadCandidates(db *gorm.DB, bounds windowBounds) ([]candidate, error) {
	// LIMIT 1 keeps the join to one index probe for each candidate.
	return database.ScanRows[candidate](db.Raw(`
		SELECT activity_rank, user_id, traits.* FROM (?) candidates, LATERAL (
			SELECT intent, languages, heritage_regions, religion, diet, marriage_timeline, family_involvement
			FROM profiles WHERE user_id = candidates.user_id LIMIT 1
		) traits ORDER BY `+activityOrder, s.selectWindow(db, bounds)))
}

// selectWindow merges one index scan for each gender, or for each gender and each grid cell within the distance.
func (s search) selectWindow(db *gorm.DB, bounds windowBounds) *gorm.DB {
	scan := s.buildScan(db, bounds)
	if s.filters.MaxDistanceKm == nil {
		return takeWindow(db.Table("unnest(?::text[]) scanned_gender, LATERAL (?) scan", s.viewer.InterestedIn, scan))
	}

	// Distances are shown rounded, so one that is shown as the limit still passes.
	center, radiusKm := s.viewer.GetPosition(), float64(*s.filters.MaxDistanceKm)+0.5
	scan = requireDistance(scan.Where("grid_cell = scanned_cell"), *center, radiusKm).Session(&gorm.Session{})
	centerCell := center.GridCell()
	otherCells := slices.DeleteFunc(center.ListGridCells(radiusKm), func(cell int) bool { return cell == centerCell })

	// When the centre's cell fills a window, nobody less active than its last member can enter it. Without that
	// bound, the scan of a populous cell that the circle barely touches would run to the cell's end.
	boundedScan := scan.Where("activity_rank >= COALESCE((SELECT activity_rank FROM center ORDER BY activity_rank DESC OFFSET ?), 0)", windowSize-1)
	return takeWindow(db.Table("(WITH center AS (?) SELECT * FROM center UNION ALL (?)) cells",
		s.scanCells(db, scan, []int{centerCell}), s.scanCells(db, boundedScan, otherCells)))
}

func (s search) scanCells(db, scan *gorm.DB, cells []int) *gorm.DB {
	return takeWindow(db.Table("unnest(?::text[]) scanned_gender, unnest(?::integer[]) scanned_cell, LATERAL (?) scan",
		s.viewer.InterestedIn, pq.Array(cells), scan))
}

// buildScan compares genders with ascii, because that expression is the key of both indexes.
func (s search) buildScan(db *gorm.DB, bounds windowBounds) *gorm.DB {
	scan := s.applyFilters(db.Table("profiles").Select("activity_rank, user_id").Where("is_published AND ascii(gender) = ascii(scanned_gender)")).
		Where("user_id NOT IN (SELECT to_id FROM likes WHERE from_id = ?)", s.viewer.UserID)
	if bounds.After != nil {
		scan = scan.Where("(activity_rank, user_id) < (?, ?)", bounds.After.ActivityRank, bounds.After.UserID)
	}
	if bounds.Through != nil {
		scan = scan.Where("(activity_rank, user_id) >= (?, ?)", bounds.Through.ActivityRank, bounds.Through.UserID)
	}
	return takeWindow(scan)
}

func takeWindow(query *gorm.DB) *gorm.DB {
	return query.Order(activityOrder).Limit(windowSize)
}

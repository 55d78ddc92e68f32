package privacy

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/lists"
	"kurinji/server/internal/pagination"
)

// Entry is a row about another member, with the viewer's pair with that member.
type Entry[Row any] struct {
	Row  Row
	Pair Pair
}

// List is a paginated list of rows about other members.
type List[Row any] = pagination.List[Row, Entry[Row]]

// FilterRows builds the Convert function of a List. It keeps the rows whose pair passes isListed.
func FilterRows[Row any](
	service *Service, db *gorm.DB, viewerID uuid.UUID, getOwnerID func(Row) uuid.UUID, isListed func(Pair) bool,
) func([]Row) ([]*Entry[Row], error) {
	return func(rows []Row) ([]*Entry[Row], error) {
		access, err := service.LoadAccessContext(db, viewerID, lists.Map(rows, getOwnerID))
		if err != nil {
			return nil, err
		}
		entries := make([]*Entry[Row], len(rows))
		for index, row := range rows {
			if pair := access[getOwnerID(row)]; isListed(pair) {
				entries[index] = &Entry[Row]{Row: row, Pair: pair}
			}
		}
		return entries, nil
	}
}

// ListVisiblePairs returns the pairs of entries that pass CanViewProfile.
func ListVisiblePairs[Row any](entries []Entry[Row]) []Pair {
	var pairs []Pair
	for _, entry := range entries {
		if entry.Pair.CanViewProfile() {
			pairs = append(pairs, entry.Pair)
		}
	}
	return pairs
}

// ListOwnerIDs returns the id of each pair's owner.
func ListOwnerIDs(pairs []Pair) []uuid.UUID {
	return lists.Map(pairs, func(pair Pair) uuid.UUID { return pair.Owner.ID })
}

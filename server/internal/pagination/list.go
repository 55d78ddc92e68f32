package pagination

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/keyring"
)

// DefaultPageSize is the number of items on a page of most lists.
const DefaultPageSize = 20

// MaxCount is where Count stops, so that a badge costs the same for every member.
const MaxCount = 50

// Key is the position of a row in a list.
type Key struct {
	Time time.Time
	ID   uuid.UUID
}

// List describes rows ordered by a time column and an id column, some of which may be hidden.
type List[Row, Item any] struct {
	Query         *gorm.DB
	TimeColumn    string
	IDColumn      string
	IsOldestFirst bool
	// ExtraRowCount lets one query fill a page although that many rows are hidden.
	ExtraRowCount int
	GetKey        func(Row) Key
	// Convert returns one item for each row, which is nil when the row is hidden.
	Convert func([]Row) ([]*Item, error)
}

// ReadPage returns the page at cursor and the cursor of the next page.
// It reads on until the page is full, so neither result tells how many rows were hidden.
func (l List[Row, Item]) ReadPage(keys *keyring.Keyring, cursor *string) ([]Item, *string, error) {
	after, err := DecodeCursor[Key](keys, cursor)
	if err != nil {
		return nil, nil, err
	}
	items, lastKey, err := l.readItems(after, DefaultPageSize)
	if err != nil || len(items) < DefaultPageSize {
		return items, nil, err
	}
	nextCursor, err := EncodeCursor(keys, lastKey)
	return items, nextCursor, err
}

// Count returns the number of visible rows, up to MaxCount.
func (l List[Row, Item]) Count() (int, error) {
	items, _, err := l.readItems(nil, MaxCount)
	return len(items), err
}

// ConvertEach builds the Convert function of a list that hides no row.
func ConvertEach[Row, Item any](convert func(Row) Item) func([]Row) ([]*Item, error) {
	return func(rows []Row) ([]*Item, error) {
		items := make([]*Item, len(rows))
		for index, row := range rows {
			items[index] = new(convert(row))
		}
		return items, nil
	}
}

func (l List[Row, Item]) readItems(after *Key, itemCount int) ([]Item, *Key, error) {
	items := make([]Item, 0, itemCount)
	batchSize := itemCount + l.ExtraRowCount
	for {
		rows, err := l.readRows(after, batchSize)
		if err != nil || len(rows) == 0 {
			return items, after, err
		}
		converted, err := l.Convert(rows)
		if err != nil {
			return nil, nil, err
		}
		for index, item := range converted {
			after = new(l.GetKey(rows[index]))
			if item != nil {
				items = append(items, *item)
			}
			if len(items) == itemCount {
				return items, after, nil
			}
		}
		if len(rows) < batchSize {
			return items, after, nil
		}
	}
}

func (l List[Row, Item]) readRows(after *Key, rowCount int) ([]Row, error) {
	direction, comparison := " DESC", "<"
	if l.IsOldestFirst {
		direction, comparison = " ASC", ">"
	}
	query := l.Query.Session(&gorm.Session{})
	if after != nil {
		query = query.Where("("+l.TimeColumn+", "+l.IDColumn+") "+comparison+" (?, ?)", after.Time, after.ID)
	}
	var rows []Row
	err := query.Order(l.TimeColumn + direction).Order(l.IDColumn + direction).Limit(rowCount).Find(&rows).Error
	return rows, err
}

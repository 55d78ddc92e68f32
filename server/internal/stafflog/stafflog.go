// Package stafflog records every view and decision by staff.
package stafflog

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/model"
)

// Action names what a member of staff did.
type Action string

// The logged actions.
const (
	ActionViewList       Action = "view_list"
	ActionViewCase       Action = "view_case"
	ActionViewImage      Action = "view_image"
	ActionDecide         Action = "decide"
	ActionRemovePhoto    Action = "remove_photo"
	ActionLiftSuspension Action = "lift_suspension"
	ActionGrantRole      Action = "grant_role"
	ActionRevokeRole     Action = "revoke_role"
)

// openCaseTimeout is how long a viewed case counts as being worked on.
const openCaseTimeout = 2 * time.Minute

// ErrAlreadyDecided is the answer to the second decision on a case.
var ErrAlreadyDecided = apperror.New(apitypes.ErrorCodeAlreadyDecided, "the case has already been decided")

// Log writes and reads the staff log.
type Log struct {
	Clock clockwork.Clock
}

// QueueSummary is what a console shows about its queue as a whole.
type QueueSummary struct {
	TotalCount        int
	DecidedTodayCount int
	// ColleagueCaseIDs are the cases that other staff are looking at.
	ColleagueCaseIDs []uuid.UUID `gorm:"-"`
}

// Record adds an entry.
func (l Log) Record(db *gorm.DB, staffID uuid.UUID, action Action, itemID uuid.UUID, detail string) error {
	return db.Create(&model.StaffLogEntry{
		StaffID: staffID, Action: string(action), ItemID: itemID, Detail: detail, CreatedAt: l.Clock.Now(),
	}).Error
}

// ViewQueue logs a view of the named queue, whose rows openCases selects, and summarises it.
func (l Log) ViewQueue(db *gorm.DB, staffID uuid.UUID, name string, openCases *gorm.DB) (QueueSummary, error) {
	now := l.Clock.Now()
	var summary QueueSummary
	if err := l.Record(db, staffID, ActionViewList, uuid.Nil, name); err != nil {
		return summary, err
	}
	err := db.Raw(`
		SELECT (?) AS total_count, count(*) AS decided_today_count
		FROM staff_log_entries WHERE staff_id = ? AND action = ? AND created_at >= ?`,
		openCases.Select("count(*)"), staffID, ActionDecide, now.Truncate(24*time.Hour)).Scan(&summary).Error
	if err != nil {
		return summary, err
	}
	err = db.Raw(`
		SELECT DISTINCT ON (staff_id) item_id FROM staff_log_entries
		WHERE created_at > ? AND action = ? AND staff_id <> ?
		ORDER BY staff_id, created_at DESC`,
		now.Add(-openCaseTimeout), ActionViewCase, staffID).Scan(&summary.ColleagueCaseIDs).Error
	return summary, err
}

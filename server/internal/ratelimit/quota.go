// Package ratelimit holds the product's daily quotas and the request throttles.
package ratelimit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
)

// QuotaWindow is the sliding period of every Quota.
const QuotaWindow = 24 * time.Hour

// Quota is an exact limit on one action by one member, counted in PostgreSQL.
type Quota struct {
	Name      string
	Limit     int
	ErrorCode apitypes.ErrorCode
}

type quotaUsage struct {
	UserID    uuid.UUID
	Name      string
	CreatedAt time.Time
}

// ListUsageTimes returns the member's uses within the window, oldest first.
func (q Quota) ListUsageTimes(db *gorm.DB, userID uuid.UUID, now time.Time) ([]time.Time, error) {
	var usageTimes []time.Time
	err := db.Model(&quotaUsage{}).
		Where("user_id = ? AND name = ? AND created_at > ?", userID, q.Name, now.Add(-QuotaWindow)).
		Order("created_at").Pluck("created_at", &usageTimes).Error
	return usageTimes, err
}

// Check returns the number of uses within the window, and fails when no use is left.
func (q Quota) Check(db *gorm.DB, userID uuid.UUID, now time.Time) (int, error) {
	usageTimes, err := q.ListUsageTimes(db, userID, now)
	if err == nil && len(usageTimes) >= q.Limit {
		err = apperror.New(q.ErrorCode, fmt.Sprintf("%s is limited to %d in 24 hours", q.Name, q.Limit))
	}
	return len(usageTimes), err
}

// Consume records one use, or fails when none is left. tx must hold the member's lock.
func (q Quota) Consume(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	if _, err := q.Check(tx, userID, now); err != nil {
		return err
	}
	return tx.Create(&quotaUsage{UserID: userID, Name: q.Name, CreatedAt: now}).Error
}

// DeleteExpiredUsages removes the uses that no longer count.
func DeleteExpiredUsages(db *gorm.DB, now time.Time) error {
	return db.Where("created_at <= ?", now.Add(-QuotaWindow)).Delete(&quotaUsage{}).Error
}

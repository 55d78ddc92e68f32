package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/auth"
	"kurinji/server/internal/events"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/stafflog"
)

// ListSuspensions returns a page of the suspensions in force, newest first.
func (s *Service) ListSuspensions(ctx context.Context, moderatorID uuid.UUID, cursor *string) (apitypes.SuspensionPage, error) {
	db := s.DB.WithContext(ctx)
	if err := s.StaffLog.Record(db, moderatorID, stafflog.ActionViewList, uuid.Nil, "suspensions"); err != nil {
		return apitypes.SuspensionPage{}, err
	}
	items, nextCursor, err := pagination.List[apitypes.Suspension, apitypes.Suspension]{
		Query: db.Table("users").Joins("LEFT JOIN profiles ON profiles.user_id = users.id").
			Select("users.id AS user_id, display_name, suspended_at, suspended_until").
			Where("suspended_at IS NOT NULL AND (suspended_until IS NULL OR suspended_until > ?)", s.Clock.Now()),
		TimeColumn: "suspended_at",
		IDColumn:   "users.id",
		GetKey: func(row apitypes.Suspension) pagination.Key {
			return pagination.Key{Time: row.SuspendedAt, ID: row.UserID}
		},
		Convert: pagination.ConvertEach(func(row apitypes.Suspension) apitypes.Suspension { return row }),
	}.ReadPage(s.Keyring, cursor)
	return apitypes.SuspensionPage{Items: items, NextCursor: nextCursor}, err
}

// LiftSuspension ends a suspension now. The member's matches and conversations work again.
func (s *Service) LiftSuspension(ctx context.Context, moderatorID, userID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := auth.LiftSuspension(tx, userID); err != nil {
			return err
		}
		return s.StaffLog.Record(tx, moderatorID, stafflog.ActionLiftSuspension, userID, "")
	})
	if err != nil {
		return err
	}
	return s.Privacy.NotifyAudience(ctx, userID)
}

func (s *Service) suspendMember(tx *gorm.DB, userID uuid.UUID, until *time.Time, batch *events.Batch) error {
	accountIDs, err := auth.ListLinkedAccountIDs(tx, userID)
	if err != nil {
		return err
	}
	for _, accountID := range accountIDs {
		audience, err := s.Privacy.LoadAudience(tx, accountID)
		if err != nil {
			return err
		}
		for _, pair := range audience {
			batch.AddMemberRemoved(pair.Viewer.ID, accountID)
		}
		batch.AddSessionCheck(accountID)
	}
	return s.Auth.Suspend(tx, userID, until)
}

package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/identifier"
	"kurinji/server/internal/model"
	"kurinji/server/internal/stafflog"
)

// GrantStaffRole makes the holder of an email address or phone number a reviewer or a moderator.
// Staff have no dating profile, so the identifier must not belong to a member.
func (s *Service) GrantStaffRole(ctx context.Context, input string, role apitypes.Role) (uuid.UUID, error) {
	if role != apitypes.RoleReviewer && role != apitypes.RoleModerator {
		return uuid.Nil, fmt.Errorf("role %q is neither reviewer nor moderator", role)
	}
	id, err := identifier.Parse(input, "")
	if err != nil {
		return uuid.Nil, err
	}
	db := s.DB.WithContext(ctx)
	user, err := findUser(db, id)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		user = model.User{ID: uuid.New(), Role: role, Locale: apitypes.LocaleEn}
		err = s.CreateUser(ctx, user, id)
	case err == nil && user.Role == apitypes.RoleMember:
		err = errors.New("the identifier belongs to a member; staff need an account of their own")
	case err == nil:
		err = db.Model(&user).Update("role", role).Error
	}
	if err != nil {
		return uuid.Nil, err
	}
	return user.ID, s.StaffLog.Record(db, user.ID, stafflog.ActionGrantRole, user.ID, fmt.Sprintf("%s %s", role, id.Value))
}

// RevokeStaffRole closes a staff account at once. Its entries in the staff log remain.
func (s *Service) RevokeStaffRole(ctx context.Context, input string) error {
	id, err := identifier.Parse(input, "")
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := findUser(tx.Where("role <> ?", apitypes.RoleMember), id)
		if err != nil {
			return fmt.Errorf("find staff account: %w", err)
		}
		if err := s.MarkDeleted(tx, user.ID); err != nil {
			return err
		}
		return s.StaffLog.Record(tx, user.ID, stafflog.ActionRevokeRole, user.ID, string(user.Role))
	})
}

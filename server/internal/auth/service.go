// Package auth owns users, their identifiers, sign-in codes, tokens and suspensions.
package auth

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/batching"
	"kurinji/server/internal/events"
	"kurinji/server/internal/identifier"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/mail"
	"kurinji/server/internal/model"
	"kurinji/server/internal/ratelimit"
	"kurinji/server/internal/sms"
	"kurinji/server/internal/stafflog"
)

// Service owns the users and their sessions.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Logger      *slog.Logger
	Keyring     *keyring.Keyring
	TokenSecret []byte
	Mail        mail.Sender
	// SMS is nil when phone sign-in is off.
	SMS                   sms.Sender
	Limiter               *ratelimit.SharedLimiter
	HourlyCodesPerAddress int
	StaffLog              stafflog.Log
	Events                *events.Bus

	principals batching.Batcher[string, Principal]
}

// GetUser returns an account.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := s.DB.WithContext(ctx).Take(&user, "id = ?", userID).Error
	return user, err
}

// UpdateAccount changes the settings that update names.
func (s *Service) UpdateAccount(ctx context.Context, userID uuid.UUID, update apitypes.AccountUpdate) error {
	return s.DB.WithContext(ctx).Exec(
		"UPDATE users SET locale = COALESCE(?, locale), is_push_enabled = COALESCE(?, is_push_enabled) WHERE id = ?",
		update.Locale, update.IsPushEnabled, userID).Error
}

// findUser returns the account that holds an identifier. The kind names its column.
func findUser(db *gorm.DB, id identifier.Identifier) (model.User, error) {
	var user model.User
	err := db.Take(&user, map[string]any{string(id.Kind): id.Value}).Error
	return user, err
}

func (s *Service) closeInvalidSockets(userID uuid.UUID) {
	var batch events.Batch
	batch.AddSessionCheck(userID)
	s.Events.Publish(&batch)
}

package auth

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

const (
	accessTokenLifetime = 15 * time.Minute
	sessionIdleTimeout  = 90 * 24 * time.Hour
)

var errTokenReused = errors.New("refresh token was used after its successor")

// StartSession signs a user in on a new device.
func (s *Service) StartSession(ctx context.Context, userID uuid.UUID) (tokens apitypes.Tokens, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		session := model.Session{ID: uuid.New(), UserID: userID, RefreshedAt: s.Clock.Now()}
		if err := tx.Create(&session).Error; err != nil {
			return err
		}
		tokens, err = s.issueTokens(tx, session)
		return err
	})
	return tokens, err
}

// Refresh rotates a refresh token. The token stays valid until its successor is used, so a lost response
// signs nobody out. Any later use means that it was copied, and revokes the session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (tokens apitypes.Tokens, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		tokens, err = s.rotateToken(tx, s.Keyring.Hash([]byte(refreshToken)))
		return err
	})
	switch {
	case errors.Is(err, errTokenReused):
		return tokens, cmp.Or[error](s.SignOut(ctx, refreshToken), ErrUnauthorized)
	case errors.Is(err, gorm.ErrRecordNotFound):
		return tokens, ErrUnauthorized
	default:
		return tokens, err
	}
}

// SignOut revokes the session of a refresh token. An unknown token is already signed out.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	var session model.Session
	result := s.DB.WithContext(ctx).Clauses(clause.Returning{}).
		Delete(&session, "id = (SELECT session_id FROM refresh_tokens WHERE hash = ?)", s.Keyring.Hash([]byte(refreshToken)))
	if result.RowsAffected > 0 {
		s.closeInvalidSockets(session.UserID)
	}
	return result.Error
}

// SignOutEverywhere revokes every session of the user.
func (s *Service) SignOutEverywhere(ctx context.Context, userID uuid.UUID) error {
	if err := revokeSessions(s.DB.WithContext(ctx), userID); err != nil {
		return err
	}
	s.closeInvalidSockets(userID)
	return nil
}

// RegisterPushToken attaches a device token to one session. It leaves any other session,
// so that a shared phone gets no push for the account that used it before.
func (s *Service) RegisterPushToken(ctx context.Context, sessionID uuid.UUID, token string) error {
	return s.DB.WithContext(ctx).Exec(
		"UPDATE sessions SET push_token = CASE id WHEN @id THEN @token END WHERE id = @id OR push_token = @token",
		map[string]any{"id": sessionID, "token": token}).Error
}

// DeleteExpired removes expired codes, idle sessions and old refresh tokens.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Delete(&model.SignInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&model.Session{}, "refreshed_at <= ?", now.Add(-sessionIdleTimeout)).Error,
		db.Delete(&model.RefreshToken{}, "created_at <= ?", now.Add(-sessionIdleTimeout)).Error,
		db.Exec("DELETE FROM carried_suspensions WHERE suspended_until <= ?", now).Error)
}

func (s *Service) rotateToken(tx *gorm.DB, hash []byte) (apitypes.Tokens, error) {
	var token model.RefreshToken
	if err := tx.Take(&token, "hash = ?", hash).Error; err != nil {
		return apitypes.Tokens{}, err
	}
	var session model.Session
	if err := database.ForUpdate(tx).Take(&session, "id = ?", token.SessionID).Error; err != nil {
		return apitypes.Tokens{}, err
	}
	isRetry := bytes.Equal(token.Hash, session.LastUsedTokenHash)
	isSuccessor := bytes.Equal(token.ParentHash, session.LastUsedTokenHash)
	if !isRetry && !isSuccessor {
		return apitypes.Tokens{}, errTokenReused
	}
	session.LastUsedTokenHash, session.RefreshedAt = hash, s.Clock.Now()
	if err := tx.Select("last_used_token_hash", "refreshed_at").Updates(&session).Error; err != nil {
		return apitypes.Tokens{}, err
	}
	return s.issueTokens(tx, session)
}

func (s *Service) issueTokens(tx *gorm.DB, session model.Session) (apitypes.Tokens, error) {
	accessToken, err := s.signToken(accessAudience, jwt.RegisteredClaims{Subject: session.UserID.String(), ID: session.ID.String()}, accessTokenLifetime)
	if err != nil {
		return apitypes.Tokens{}, err
	}
	tokens := apitypes.Tokens{
		UserID: session.UserID, AccessToken: accessToken, RefreshToken: rand.Text(), ExpiresInSeconds: int(accessTokenLifetime.Seconds()),
	}
	return tokens, tx.Create(&model.RefreshToken{
		Hash: s.Keyring.Hash([]byte(tokens.RefreshToken)), ParentHash: session.LastUsedTokenHash, SessionID: session.ID, CreatedAt: s.Clock.Now(),
	}).Error
}

func revokeSessions(db *gorm.DB, userID uuid.UUID) error {
	return db.Delete(&model.Session{}, "user_id = ?", userID).Error
}

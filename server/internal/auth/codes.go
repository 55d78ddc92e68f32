package auth

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/identifier"
	"kurinji/server/internal/model"
)

const (
	codeLifetime             = 10 * time.Minute
	maxCodeAttemptCount      = 5
	hourlyCodesPerIdentifier = 6
)

var (
	errCodeIncorrect    = apperror.ForField("code", apitypes.ErrorCodeCodeIncorrect, "code does not match")
	errCodeExpired      = apperror.ForField("code", apitypes.ErrorCodeCodeExpired, "code has expired, was used, or has no attempt left")
	errPhoneUnavailable = apperror.ForField("identifier", apitypes.ErrorCodePhoneUnavailable, "no SMS sender is configured")
	errDeliveryFailed   = apperror.ForField("identifier", apitypes.ErrorCodeDeliveryFailed, "code could not be sent")
)

// RequestCode sends a one-time code. It never reads the users table, so it cannot disclose who has an account.
func (s *Service) RequestCode(ctx context.Context, clientAddress string, request apitypes.CodeRequest) (apitypes.CodeDelivery, error) {
	id, err := identifier.Parse(request.Identifier, *cmp.Or(request.Country, new("")))
	if err != nil {
		return apitypes.CodeDelivery{}, err
	}
	if id.Kind == apitypes.IdentifierKindPhone && s.SMS == nil {
		return apitypes.CodeDelivery{}, errPhoneUnavailable
	}
	if err := s.throttleCodeRequest(ctx, clientAddress, s.HourlyCodesPerAddress); err != nil {
		return apitypes.CodeDelivery{}, err
	}
	if err := s.throttleCodeRequest(ctx, id.Value, hourlyCodesPerIdentifier); err != nil {
		return apitypes.CodeDelivery{}, err
	}
	code, err := s.issueCode(ctx, id)
	if err != nil {
		return apitypes.CodeDelivery{}, err
	}
	if err := s.sendCode(ctx, id, code, *cmp.Or(request.Locale, new(apitypes.LocaleEn))); err != nil {
		s.Logger.Warn("code not sent", "kind", id.Kind, "error", err)
		return apitypes.CodeDelivery{}, errDeliveryFailed
	}
	return apitypes.CodeDelivery{Identifier: id.Value, Kind: id.Kind}, nil
}

// throttleCodeRequest hashes the subject, so that Redis holds no identifier or address.
func (s *Service) throttleCodeRequest(ctx context.Context, subject string, hourlyLimit int) error {
	return s.Limiter.Allow(ctx, "code:"+hex.EncodeToString(s.Keyring.Hash([]byte(subject))), hourlyLimit)
}

func (s *Service) issueCode(ctx context.Context, id identifier.Identifier) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	return code, s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.SignInCode{
		IdentifierHash: s.Keyring.HashIdentifier(id.Value),
		CodeHash:       s.hashCode(id, code),
		ExpiresAt:      s.Clock.Now().Add(codeLifetime),
	}).Error
}

// consumeCode returns the identifier whose code was given. Each step is one statement, so concurrent
// guesses share the attempts and a code works once.
func (s *Service) consumeCode(ctx context.Context, verification apitypes.CodeVerification) (identifier.Identifier, error) {
	id, err := identifier.Parse(verification.Identifier, *cmp.Or(verification.Country, new("")))
	if err != nil {
		return id, err
	}
	db := s.DB.WithContext(ctx)
	var stored model.SignInCode
	attempt := db.Model(&stored).Clauses(clause.Returning{}).
		Where("identifier_hash = ? AND expires_at > ? AND attempt_count < ?", s.Keyring.HashIdentifier(id.Value), s.Clock.Now(), maxCodeAttemptCount).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if attempt.RowsAffected == 0 {
		return id, cmp.Or[error](attempt.Error, errCodeExpired)
	}
	if !hmac.Equal(stored.CodeHash, s.hashCode(id, identifier.ExtractDigits(verification.Code))) {
		return id, errCodeIncorrect
	}
	if deletion := db.Delete(&model.SignInCode{}, "identifier_hash = ?", stored.IdentifierHash); deletion.RowsAffected == 0 {
		return id, cmp.Or[error](deletion.Error, errCodeExpired)
	}
	return id, nil
}

func (s *Service) hashCode(id identifier.Identifier, code string) []byte {
	return s.Keyring.Hash([]byte(id.Value + " " + code))
}

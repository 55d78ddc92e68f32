package auth

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/identifier"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
)

const (
	minAge              = 18
	maxAge              = 120
	signUpTokenLifetime = time.Hour
)

var (
	errSignUpExpired   = apperror.ForField("signUpToken", apitypes.ErrorCodeSignUpExpired, "signUpToken is invalid, expired or used")
	errIdentifierTaken = apperror.ForField("identifier", apitypes.ErrorCodeIdentifierTaken, "identifier belongs to another account")
)

// VerifyCode signs in the holder of an identifier. Without an account, it returns a sign-up token that
// carries the identifier, so that nothing is stored until the date of birth has been checked.
func (s *Service) VerifyCode(ctx context.Context, verification apitypes.CodeVerification) (apitypes.SignInResult, error) {
	id, err := s.consumeCode(ctx, verification)
	if err != nil {
		return apitypes.SignInResult{}, err
	}
	user, err := findUser(s.DB.WithContext(ctx), id)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		token, err := s.signToken(signUpAudience, jwt.RegisteredClaims{Subject: id.Value}, signUpTokenLifetime)
		return apitypes.SignInResult{SignUpToken: &token}, err
	}
	if err != nil {
		return apitypes.SignInResult{}, err
	}
	tokens, err := s.StartSession(ctx, user.ID)
	return apitypes.SignInResult{Tokens: &tokens}, err
}

// CreateAccount creates the user of a sign-up token and signs them in.
func (s *Service) CreateAccount(ctx context.Context, input apitypes.AccountInput) (apitypes.Tokens, error) {
	claims, err := s.parseToken(signUpAudience, input.SignUpToken)
	if err != nil {
		return apitypes.Tokens{}, errSignUpExpired
	}
	id, err := identifier.Parse(claims.Subject, "")
	if err != nil {
		return apitypes.Tokens{}, err
	}
	if err := validateAccountInput(input, s.Clock.Now()); err != nil {
		return apitypes.Tokens{}, err
	}
	user := model.User{ID: uuid.New(), Role: apitypes.RoleMember, BirthDate: &input.BirthDate.Time, Locale: *cmp.Or(input.Locale, new(apitypes.LocaleEn))}
	err = s.CreateUser(ctx, user, id)
	if errors.Is(err, errIdentifierTaken) {
		return apitypes.Tokens{}, errSignUpExpired
	}
	if err != nil {
		return apitypes.Tokens{}, err
	}
	return s.StartSession(ctx, user.ID)
}

// CreateUser stores a new user who has proved that they hold id.
func (s *Service) CreateUser(ctx context.Context, user model.User, id identifier.Identifier) error {
	user.Status, user.IsPushEnabled, user.CreatedAt = apitypes.AccountStatusActive, true, s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		if err := tx.Create(&model.UserActivity{UserID: user.ID, LastActiveAt: user.CreatedAt}).Error; err != nil {
			return err
		}
		if err := privacy.CreateSettings(tx, user.ID); err != nil {
			return err
		}
		return s.assignIdentifier(tx, user.ID, id)
	})
}

// VerifyIdentifier adds or replaces the member's email address or phone number.
func (s *Service) VerifyIdentifier(ctx context.Context, userID uuid.UUID, verification apitypes.CodeVerification) error {
	id, err := s.consumeCode(ctx, verification)
	if err != nil {
		return err
	}
	return database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error { return s.assignIdentifier(tx, userID, id) })
}

func (s *Service) assignIdentifier(tx *gorm.DB, userID uuid.UUID, id identifier.Identifier) error {
	hash := s.Keyring.HashIdentifier(id.Value)
	err := tx.Model(&model.User{ID: userID}).Updates(map[string]any{string(id.Kind): id.Value, string(id.Kind) + "_hash": hash}).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errIdentifierTaken
	}
	if err != nil {
		return err
	}
	return s.inheritSuspension(tx, userID, hash)
}

func validateAccountInput(input apitypes.AccountInput, now time.Time) error {
	switch age := model.CalculateAge(input.BirthDate.Time, now); {
	case age < 0 || age > maxAge:
		return apperror.ForField("birthDate", apitypes.ErrorCodeInvalidValue, "birthDate is in the future or over 120 years ago")
	case age < minAge:
		return apperror.ForField("birthDate", apitypes.ErrorCodeUnderage, "birthDate gives an age under 18")
	case !input.AcceptsTerms:
		return apperror.ForField("acceptsTerms", apitypes.ErrorCodeRequired, "acceptsTerms must be true")
	case !input.ConsentsToSensitiveData:
		return apperror.ForField("consentsToSensitiveData", apitypes.ErrorCodeRequired, "consentsToSensitiveData must be true")
	default:
		return nil
	}
}

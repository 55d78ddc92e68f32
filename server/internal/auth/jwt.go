package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// The audience keeps one kind of token from being used as the other.
const (
	accessAudience = "access"
	signUpAudience = "sign-up"
)

func (s *Service) signToken(audience string, claims jwt.RegisteredClaims, lifetime time.Duration) (string, error) {
	claims.Audience = jwt.ClaimStrings{audience}
	claims.ExpiresAt = jwt.NewNumericDate(s.Clock.Now().Add(lifetime))
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenSecret)
}

func (s *Service) parseToken(audience, token string) (jwt.RegisteredClaims, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.Clock.Now))
	return claims, err
}

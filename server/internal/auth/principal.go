package auth

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

const activityInterval = 2 * time.Minute

// ErrUnauthorized is the answer to a missing, expired or revoked token.
var ErrUnauthorized = apperror.New(apitypes.ErrorCodeUnauthorized, "token is missing, expired or revoked")

// Principal is the caller of a request, as PostgreSQL has them now.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      apitypes.Role
	model.AccountState
	LastActiveAt          time.Time
	DeliveredMessageCount int64
	// HasLapsedPlan is set from the end of Plus until the member's settings have been reset.
	HasLapsedPlan  bool
	TokenExpiresAt time.Time
}

// CheckRole returns forbidden unless the caller has the given role.
func (p Principal) CheckRole(role apitypes.Role) error {
	if p.Role != role {
		return apperror.New(apitypes.ErrorCodeForbidden, "the operation needs the role "+string(role))
	}
	return nil
}

// CheckNotSuspended returns account_suspended, with its end date, during a suspension.
func (p Principal) CheckNotSuspended(now time.Time) error {
	if p.GetStatus(now) != apitypes.AccountStatusSuspended {
		return nil
	}
	return &apperror.Error{Code: apitypes.ErrorCodeAccountSuspended, Message: "the account is suspended", SuspendedUntil: p.SuspendedUntil}
}

// Authenticate resolves an access token. It reads the session, role and status on every call,
// so a sign-out or a suspension takes effect before the token expires.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	claims, err := s.parseToken(accessAudience, accessToken)
	if err != nil {
		return Principal{}, ErrUnauthorized
	}
	principal, err := s.principals.Call(claims.ID, s.loadPrincipals)
	if err != nil || principal.SessionID == uuid.Nil {
		return Principal{}, cmp.Or[error](err, ErrUnauthorized)
	}
	principal.TokenExpiresAt = claims.ExpiresAt.Time
	if s.Clock.Since(principal.LastActiveAt) < activityInterval {
		return principal, nil
	}
	return principal, s.RecordActivity(ctx, principal.UserID)
}

// RecordActivity sets the user's last active time to now. It does not wait for the disk, since the next request repeats a lost write.
func (s *Service) RecordActivity(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Exec(
		"UPDATE user_activities SET last_active_at = ? FROM set_config('synchronous_commit', 'off', true) WHERE user_id = ?",
		s.Clock.Now(), userID).Error
}

func (s *Service) loadPrincipals(ctx context.Context, sessionIDs []string) (map[string]Principal, error) {
	principals, err := database.ScanRows[Principal](s.DB.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, user_id, role, users.status, suspended_until, last_active_at, delivered_message_count,
			plan = 'plus' AND ends_at <= ? AS has_lapsed_plan
		FROM sessions
		JOIN users ON users.id = user_id
		JOIN user_activities USING (user_id)
		LEFT JOIN subscriptions USING (user_id)
		WHERE sessions.id = ANY (?)`, s.Clock.Now(), pq.Array(sessionIDs)))
	principalsBySession := make(map[string]Principal, len(principals))
	for _, principal := range principals {
		principalsBySession[principal.SessionID.String()] = principal
	}
	return principalsBySession, err
}

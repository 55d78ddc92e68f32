package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/auth"
)

const (
	principalKey     = "principal"
	clientAddressKey = "clientAddress"
)

// authorizeRequest applies the operation's `security` and `x-access`, and throttles the caller.
func (s *Server) authorizeRequest(c *gin.Context) error {
	operation, ctx := findRoute(c).Operation, c.Request.Context()
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
		c.Set(clientAddressKey, c.ClientIP())
		return s.Limiter.Allow(c.ClientIP())
	}

	principal, err := s.Auth.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	if err := s.Limiter.Allow(principal.UserID.String()); err != nil {
		return err
	}
	if err := s.checkAccess(principal, operation.Extensions["x-access"]); err != nil {
		return err
	}
	c.Set(principalKey, principal)
	if principal.HasLapsedPlan {
		return s.Privacy.ResetLapsedSettings(ctx, principal.UserID)
	}
	return nil
}

func (s *Server) checkAccess(principal auth.Principal, access any) error {
	if access == "suspended_member" {
		return principal.CheckRole(apitypes.RoleMember)
	}
	if err := principal.CheckNotSuspended(s.Clock.Now()); err != nil {
		return err
	}
	switch access {
	case "any_role":
		return nil
	case "reviewer":
		return principal.CheckRole(apitypes.RoleReviewer)
	case "moderator":
		return principal.CheckRole(apitypes.RoleModerator)
	default:
		return principal.CheckRole(apitypes.RoleMember)
	}
}

func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey).(auth.Principal)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).UserID
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey).(string)
}

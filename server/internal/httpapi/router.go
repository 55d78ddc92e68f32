// Package httpapi serves the operations of api/openapi.yaml. A handler decodes, calls one feature and responds.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/account"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/auth"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/chat"
	"kurinji/server/internal/discovery"
	"kurinji/server/internal/match"
	"kurinji/server/internal/metrics"
	"kurinji/server/internal/moderation"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
	"kurinji/server/internal/ratelimit"
	"kurinji/server/internal/realtime"
	"kurinji/server/internal/validation"
	"kurinji/server/internal/verification"
)

const readinessTimeout = 2 * time.Second

// Services are the features behind the API.
type Services struct {
	Accounts      *account.Service
	Moderation    *moderation.Service
	Auth          *auth.Service
	Verifications *verification.Service
	Discovery     *discovery.Service
	Matches       *match.Service
	Chat          *chat.Service
	Profiles      *profile.Service
	Photos        *photo.Service
	Privacy       *privacy.Service
	Billing       *billing.Service
}

// Server implements StrictServerInterface.
type Server struct {
	Services
	DB             *gorm.DB
	Clock          clockwork.Clock
	Logger         *slog.Logger
	Metrics        *metrics.Metrics
	Limiter        *ratelimit.LocalLimiter
	Sockets        *realtime.Server
	ContactEmail   string
	WebOrigins     []string
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the routes of the API.
func (s *Server) NewRouter() (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(s.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	// Gin's own recovery prints the request's headers, among them tokens.
	router.Use(s.observeRequest, gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, _ any) {
		s.writeError(c, fmt.Errorf("panic: %s", debug.Stack()))
	}), setSecurityHeaders)
	if len(s.WebOrigins) > 0 {
		router.Use(newCORS(s.WebOrigins))
	}

	router.NoRoute(s.toMiddleware(func(*gin.Context) error { return apperror.ErrNotFound }))
	router.GET("/healthz", func(c *gin.Context) { c.Status(http.StatusOK) })
	router.GET("/readyz", s.toMiddleware(s.checkReadiness))
	router.GET("/ws", s.toMiddleware(func(c *gin.Context) error { return s.Sockets.Accept(c.Writer, c.Request) }))

	operations := router.Group("", limitRequest, s.toMiddleware(s.authorizeRequest), s.toMiddleware(validateRequest))
	handler := NewStrictHandlerWithOptions(s, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { s.writeError(c, validation.ErrMalformedBody) },
		HandlerErrorFunc:         s.writeError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	RegisterHandlersWithOptions(operations, handler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { s.writeError(c, errInvalidParameter) },
	})
	return router, nil
}

// checkReadiness leaves Redis out, because reading and sending work without it.
func (s *Server) checkReadiness(c *gin.Context) error {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	return s.DB.WithContext(ctx).Exec("SELECT 1").Error
}

func newCORS(origins []string) gin.HandlerFunc {
	handleCORS := cors.New(cors.Config{
		AllowOrigins: origins,
		AllowMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders: []string{"Authorization", "Content-Type"},
		MaxAge:       2 * time.Hour,
	})
	return func(c *gin.Context) {
		// CORS does not apply to a WebSocket, whose Origin header a phone sets to the API's own address.
		if !c.IsWebsocket() {
			handleCORS(c)
		}
	}
}

// copyContext keeps handlers off Gin's pooled context, which the database driver can read after the request.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

package httpapi

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"kurinji/server/internal/media"
)

const (
	// maxBodyBytes holds the largest JSON body, which is 10,000 contact hashes.
	maxBodyBytes       = 1 << 20
	maxUploadBodyBytes = media.MaxUploadBytes + maxBodyBytes
	requestTimeout     = 10 * time.Second
)

// UploadTimeout is the longest that any request may take.
const UploadTimeout = 2 * time.Minute

// toMiddleware ends the request with the error that check returns.
func (s *Server) toMiddleware(check func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := check(c); err != nil {
			s.writeError(c, err)
		}
	}
}

func (s *Server) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	operation, status, duration := getOperationName(c), c.Writer.Status(), time.Since(startedAt)
	s.Metrics.RequestDuration.WithLabelValues(operation, strconv.Itoa(status)).Observe(duration.Seconds())
	s.Logger.Debug("request", "operation", operation, "status", status, "duration", duration)
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitRequest(c *gin.Context) {
	byteLimit, timeout := int64(maxBodyBytes), requestTimeout
	if isUpload(findRoute(c)) {
		byteLimit, timeout = maxUploadBodyBytes, UploadTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, byteLimit)
	c.Next()
}

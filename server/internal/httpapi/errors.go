package httpapi

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
)

var errInvalidParameter = apperror.New(apitypes.ErrorCodeInvalidValue, "a parameter is malformed")

// A code that is not listed names bad input, and gets 422.
var statusesByCode = map[apitypes.ErrorCode]int{
	apitypes.ErrorCodeUnauthorized: http.StatusUnauthorized,

	apitypes.ErrorCodeForbidden:           http.StatusForbidden,
	apitypes.ErrorCodeAccountSuspended:    http.StatusForbidden,
	apitypes.ErrorCodeUnderage:            http.StatusForbidden,
	apitypes.ErrorCodeProfileRequired:     http.StatusForbidden,
	apitypes.ErrorCodeProfilePaused:       http.StatusForbidden,
	apitypes.ErrorCodePhotoRequired:       http.StatusForbidden,
	apitypes.ErrorCodePlanRequired:        http.StatusForbidden,
	apitypes.ErrorCodePhotoRequestRefused: http.StatusForbidden,
	apitypes.ErrorCodeContactRefused:      http.StatusForbidden,
	apitypes.ErrorCodeAwaitingFirstMove:   http.StatusForbidden,
	apitypes.ErrorCodeConversationEnded:   http.StatusForbidden,

	apitypes.ErrorCodeNotFound: http.StatusNotFound,

	apitypes.ErrorCodeIdentifierTaken: http.StatusConflict,
	apitypes.ErrorCodeReceiptTaken:    http.StatusConflict,
	apitypes.ErrorCodeAlreadyDecided:  http.StatusConflict,

	apitypes.ErrorCodePayloadTooLarge: http.StatusRequestEntityTooLarge,

	apitypes.ErrorCodeRateLimited:       http.StatusTooManyRequests,
	apitypes.ErrorCodeLocationLimit:     http.StatusTooManyRequests,
	apitypes.ErrorCodeContactLimit:      http.StatusTooManyRequests,
	apitypes.ErrorCodeSocketLimit:       http.StatusTooManyRequests,
	apitypes.ErrorCodeVerificationLimit: http.StatusTooManyRequests,

	apitypes.ErrorCodeInternal: http.StatusInternalServerError,

	apitypes.ErrorCodeUnavailable:    http.StatusServiceUnavailable,
	apitypes.ErrorCodeDeliveryFailed: http.StatusServiceUnavailable,
}

// writeError is the one place where an error becomes a response.
func (s *Server) writeError(c *gin.Context, err error) {
	clientError := apperror.Resolve(err, s.Logger, getOperationName(c))
	c.AbortWithStatusJSON(cmp.Or(statusesByCode[clientError.Code], http.StatusUnprocessableEntity), clientError)
}

package billing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
)

// ErrInvalidReceipt is what a ReceiptVerifier returns for a receipt that the store does not accept.
var ErrInvalidReceipt = apperror.ForField("receipt", apitypes.ErrorCodeInvalidReceipt, "receipt was not accepted by the store")

// Purchase is the store's account of a receipt.
type Purchase struct {
	ProviderSubID    string
	Status           apitypes.SubscriptionStatus
	CurrentPeriodEnd time.Time
}

// ReceiptVerifier asks an app store about a receipt.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, buyerID uuid.UUID, receipt string) (Purchase, error)
}

// UnavailableVerifier refuses every receipt. Production uses it until a store is connected.
type UnavailableVerifier struct{}

// VerifyReceipt implements ReceiptVerifier.
func (UnavailableVerifier) VerifyReceipt(context.Context, uuid.UUID, string) (Purchase, error) {
	return Purchase{}, apperror.New(apitypes.ErrorCodePurchasesUnavailable, "no app store is connected")
}

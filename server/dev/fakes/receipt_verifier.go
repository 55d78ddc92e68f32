package fakes

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/billing"
)

// The receipts that the app's FakeBillingGateway returns.
const (
	ActiveReceipt    = "fake-active"
	PastDueReceipt   = "fake-past-due"
	ExpiredReceipt   = "fake-expired"
	CancelledReceipt = "fake-cancelled"
)

const day = 24 * time.Hour

var fakeReceipts = map[string]struct {
	status        apitypes.SubscriptionStatus
	remainingTime time.Duration
}{
	ActiveReceipt:    {apitypes.SubscriptionStatusActive, 30 * day},
	PastDueReceipt:   {apitypes.SubscriptionStatusPastDue, -day},
	ExpiredReceipt:   {apitypes.SubscriptionStatusCancelled, -30 * day},
	CancelledReceipt: {apitypes.SubscriptionStatusCancelled, 2 * time.Minute},
}

// FakeReceiptVerifier stands in for the app stores. Each buyer has one subscription of their own.
type FakeReceiptVerifier struct {
	Clock clockwork.Clock
}

// VerifyReceipt implements billing.ReceiptVerifier.
func (v FakeReceiptVerifier) VerifyReceipt(_ context.Context, buyerID uuid.UUID, receipt string) (billing.Purchase, error) {
	fake, exists := fakeReceipts[receipt]
	if !exists {
		return billing.Purchase{}, billing.ErrInvalidReceipt
	}
	return billing.Purchase{ProviderSubID: "fake-" + buyerID.String(), Status: fake.status, CurrentPeriodEnd: v.Clock.Now().Add(fake.remainingTime)}, nil
}

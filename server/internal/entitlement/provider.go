package entitlement

import (
	"context"
	"time"
)

// Purchase identifies one purchase in a store.
type Purchase struct {
	// Ref is unique across providers and equal for every receipt of the purchase. It is not secret.
	Ref string
	// LookupKey is the provider's key for the purchase. It can be a secret and must not be logged.
	LookupKey string
	// IsTest is true when the purchase is known to be a sandbox or license-test purchase.
	IsTest bool
}

// PurchaseState is a store's current record of a purchase.
type PurchaseState struct {
	Status               Status
	IsTest               bool
	NeedsAcknowledgement bool
}

// Provider is the server side of one store's billing.
//
// An error that wraps one of this package's receipt errors is permanent. Any other error is
// temporary and is logged, so it must not contain a receipt or a LookupKey.
type Provider interface {
	// ParseReceipt validates receipt without a network request.
	ParseReceipt(receipt string) (Purchase, error)
	// FetchState requests the current state of purchase from the store.
	FetchState(ctx context.Context, purchase Purchase) (PurchaseState, error)
	// ListRefunds returns the recent refunds for which a notification may have been lost.
	// With an error it returns those that it could read.
	ListRefunds(ctx context.Context) ([]Notification, error)
}

// Acknowledger is a Provider whose store requires confirmation that a purchase was granted.
type Acknowledger interface {
	Acknowledge(ctx context.Context, purchase Purchase) error
}

// NotificationKind selects the action that a Notification requires.
type NotificationKind int

const (
	// NotificationIgnored does not concern access to the product.
	NotificationIgnored NotificationKind = iota
	// NotificationChanged requires a lookup of the purchase's current state.
	NotificationChanged
	// NotificationVoided is a refund that no later lookup can reverse.
	NotificationVoided
)

// Notification is an authenticated message from a store about one purchase.
type Notification struct {
	Kind        NotificationKind
	PurchaseRef string
}

// RateLimitError reports that a store refuses requests until RetryAt.
type RateLimitError struct {
	RetryAt time.Time
}

func (e *RateLimitError) Error() string {
	return "store rate limit exceeded until " + e.RetryAt.UTC().Format(time.RFC3339)
}

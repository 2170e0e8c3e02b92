// Package fakestore replaces the App Store and Google Play during development.
package fakestore

import (
	"context"
	"crypto/rand"
	"regexp"
	"strings"

	"biblefamilytree/server/internal/billing"
	"biblefamilytree/server/internal/entitlement"
)

const providerName = "dev"

var receiptPattern = regexp.MustCompile(`^(success|pending):[[:graph:]]{1,200}$`)

// fakeProvider confirms a receipt "success:<id>" and leaves a receipt "pending:<id>" pending.
type fakeProvider struct{}

func (fakeProvider) ParseReceipt(receipt string) (entitlement.Purchase, error) {
	if !receiptPattern.MatchString(receipt) {
		return entitlement.Purchase{}, entitlement.ErrReceiptInvalid
	}
	return entitlement.Purchase{Ref: providerName + ":" + receipt, LookupKey: receipt}, nil
}

func (fakeProvider) FetchState(_ context.Context, purchase entitlement.Purchase) (entitlement.PurchaseState, error) {
	if strings.HasPrefix(purchase.LookupKey, "pending:") {
		return entitlement.PurchaseState{Status: entitlement.StatusPending}, nil
	}
	return entitlement.PurchaseState{Status: entitlement.StatusActive}, nil
}

func (fakeProvider) ListRefunds(context.Context) ([]entitlement.Notification, error) {
	return nil, nil
}

// NewStores returns stores that accept only the billingProvider "dev".
func NewStores() billing.Stores {
	return billing.Stores{OtherProviders: map[string]entitlement.Provider{providerName: fakeProvider{}}}
}

// Purchase buys the product for userID, unless the user already has it.
func Purchase(ctx context.Context, entitlements *entitlement.Service, userID string) error {
	hasActive, err := entitlement.HasActive(ctx, entitlements.DB, userID)
	if err != nil || hasActive {
		return err
	}
	_, err = entitlements.VerifyReceipt(ctx, userID, providerName, "success:"+rand.Text())
	return err
}

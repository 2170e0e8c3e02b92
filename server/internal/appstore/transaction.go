package appstore

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"biblefamilytree/server/internal/entitlement"
)

const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"
	typeNonConsumable     = "Non-Consumable"
)

type transaction struct {
	signedPayload
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Type                  string `json:"type"`
	Environment           string `json:"environment"`
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	RevocationDate        *int64 `json:"revocationDate"`
}

func (t transaction) toPurchase() entitlement.Purchase {
	return entitlement.Purchase{
		Ref:       ProviderName + ":" + t.Environment + ":" + t.OriginalTransactionID,
		LookupKey: t.TransactionID,
		IsTest:    t.Environment == environmentSandbox,
	}
}

// ParseReceipt verifies a signed transaction and checks that it is a purchase of the product.
func (c *Client) ParseReceipt(receipt string) (entitlement.Purchase, error) {
	var submitted transaction
	if err := c.verifySignature(receipt, &submitted); err != nil {
		return entitlement.Purchase{}, fmt.Errorf("%w: %w", entitlement.ErrReceiptInvalid, err)
	}
	if err := c.checkTransaction(submitted); err != nil {
		return entitlement.Purchase{}, err
	}
	return submitted.toPurchase(), nil
}

func (c *Client) checkTransaction(t transaction) error {
	switch {
	case t.BundleID != c.config.BundleID:
		return entitlement.ErrReceiptWrongApp
	case t.ProductID != c.config.ProductID || t.Type != typeNonConsumable:
		return entitlement.ErrReceiptWrongProduct
	case t.Environment != environmentProduction && t.Environment != environmentSandbox,
		t.TransactionID == "", t.OriginalTransactionID == "":
		return entitlement.ErrReceiptInvalid
	default:
		return nil
	}
}

// FetchState calls Get Transaction Info, because a receipt signed before a refund still verifies.
// Every error is temporary: the App Store signed the receipt, and can answer 404 for a new purchase.
func (c *Client) FetchState(ctx context.Context, purchase entitlement.Purchase) (entitlement.PurchaseState, error) {
	baseURL := c.config.Endpoints.ProductionURL
	if purchase.IsTest {
		baseURL = c.config.Endpoints.SandboxURL
	}
	var response struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	}
	requestURL := baseURL + "/inApps/v1/transactions/" + url.PathEscape(purchase.LookupKey)
	if err := c.sendRequest(ctx, http.MethodGet, requestURL, nil, &response); err != nil {
		return entitlement.PurchaseState{}, fmt.Errorf("get transaction info: %w", err)
	}

	var current transaction
	if err := c.verifySignature(response.SignedTransactionInfo, &current); err != nil {
		return entitlement.PurchaseState{}, fmt.Errorf("verify transaction info: %w", err)
	}
	if currentRef := current.toPurchase().Ref; currentRef != purchase.Ref {
		return entitlement.PurchaseState{}, fmt.Errorf("transaction info describes %s, expected %s", currentRef, purchase.Ref)
	}

	state := entitlement.PurchaseState{Status: entitlement.StatusActive, IsTest: purchase.IsTest}
	if current.RevocationDate != nil {
		state.Status = entitlement.StatusRefunded
	}
	return state, nil
}

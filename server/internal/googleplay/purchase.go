package googleplay

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"

	"biblefamilytree/server/internal/entitlement"
)

const (
	maxTokenLength = 2048

	purchaseStatePurchased = 0
	purchaseStateCanceled  = 1
	purchaseStatePending   = 2
	purchaseTypeTest       = 0
	stateUnacknowledged    = 0
)

// tokenPattern admits only text that is one URL path segment without escaping.
var tokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

type productPurchase struct {
	ProductID            string `json:"productId"`
	PurchaseState        *int   `json:"purchaseState"`
	PurchaseType         *int   `json:"purchaseType"`
	AcknowledgementState int    `json:"acknowledgementState"`
}

// ParseReceipt checks the form of a purchase token. Only FetchState can tell whether it is genuine.
func (c *Client) ParseReceipt(receipt string) (entitlement.Purchase, error) {
	if len(receipt) > maxTokenLength || !tokenPattern.MatchString(receipt) {
		return entitlement.Purchase{}, entitlement.ErrReceiptInvalid
	}
	return entitlement.Purchase{Ref: derivePurchaseRef(receipt), LookupKey: receipt}, nil
}

// derivePurchaseRef hashes token, because a purchase ref appears in logs and job payloads.
func derivePurchaseRef(token string) string {
	return fmt.Sprintf("%s:%x", ProviderName, sha256.Sum256([]byte(token)))
}

// FetchState calls purchases.products.get.
func (c *Client) FetchState(ctx context.Context, purchase entitlement.Purchase) (entitlement.PurchaseState, error) {
	var current productPurchase
	if err := c.sendRequest(ctx, http.MethodGet, c.buildPurchasePath(purchase), &current); err != nil {
		return entitlement.PurchaseState{}, fmt.Errorf("get product purchase: %w", classifyLookupError(err))
	}
	if current.ProductID != "" && current.ProductID != c.config.ProductID {
		return entitlement.PurchaseState{}, entitlement.ErrReceiptWrongProduct
	}
	if current.PurchaseState == nil {
		return entitlement.PurchaseState{}, errors.New("product purchase has no purchaseState")
	}

	state := entitlement.PurchaseState{IsTest: current.PurchaseType != nil && *current.PurchaseType == purchaseTypeTest}
	switch *current.PurchaseState {
	case purchaseStatePurchased:
		state.Status = entitlement.StatusActive
		state.NeedsAcknowledgement = current.AcknowledgementState == stateUnacknowledged
	case purchaseStatePending:
		state.Status = entitlement.StatusPending
	case purchaseStateCanceled:
		return entitlement.PurchaseState{}, entitlement.ErrReceiptCanceled
	default:
		return entitlement.PurchaseState{}, fmt.Errorf("product purchase has unknown purchaseState %d", *current.PurchaseState)
	}
	return state, nil
}

// Acknowledge calls purchases.products.acknowledge. Without it Google refunds the purchase after three days.
func (c *Client) Acknowledge(ctx context.Context, purchase entitlement.Purchase) error {
	if err := c.sendRequest(ctx, http.MethodPost, c.buildPurchasePath(purchase)+":acknowledge", nil); err != nil {
		return fmt.Errorf("acknowledge product purchase: %w", err)
	}
	return nil
}

func (c *Client) buildPurchasePath(purchase entitlement.Purchase) string {
	return "/products/" + url.PathEscape(c.config.ProductID) + "/tokens/" + purchase.LookupKey
}

// classifyLookupError returns a receipt error when the token caused err, and err otherwise.
func classifyLookupError(err error) error {
	response, ok := errors.AsType[*responseError](err)
	switch {
	case !ok, response.reason == "applicationNotFound":
		return err
	case response.reason == "purchaseTokenDoesNotMatchPackageName":
		return entitlement.ErrReceiptWrongApp
	case response.reason == "purchaseTokenDoesNotMatchProductId":
		return entitlement.ErrReceiptWrongProduct
	case response.statusCode == http.StatusBadRequest,
		response.statusCode == http.StatusNotFound,
		response.statusCode == http.StatusGone:
		return entitlement.ErrReceiptInvalid
	default:
		return err
	}
}

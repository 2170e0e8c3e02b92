package googleplay

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"biblefamilytree/server/internal/entitlement"
)

type purchaseEvent struct {
	PurchaseToken string `json:"purchaseToken"`
}

func (e purchaseEvent) toNotification(kind entitlement.NotificationKind) entitlement.Notification {
	return entitlement.Notification{Kind: kind, PurchaseRef: derivePurchaseRef(e.PurchaseToken)}
}

// AuthenticatePush verifies that the bearer token of a Pub/Sub push request is an OIDC token that
// Google issued to the configured push account.
func (c *Client) AuthenticatePush(ctx context.Context, pushToken string) error {
	token, err := c.pushTokenVerifier.Verify(ctx, pushToken)
	if err != nil {
		return fmt.Errorf("%w: %w", entitlement.ErrNotificationUnauthorized, err)
	}
	var claims struct {
		Email         string `json:"email"`
		EmailVerified bool   `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil {
		return fmt.Errorf("%w: %w", entitlement.ErrNotificationUnauthorized, err)
	}
	if !claims.EmailVerified || !strings.EqualFold(claims.Email, c.config.PushAccountEmail) {
		return fmt.Errorf("%w: email is not the verified push account", entitlement.ErrNotificationUnauthorized)
	}
	return nil
}

// ParseNotification decodes the message data of a push request that passed AuthenticatePush.
func (c *Client) ParseNotification(data []byte) (entitlement.Notification, error) {
	var message struct {
		PackageName    string        `json:"packageName"`
		VoidedPurchase purchaseEvent `json:"voidedPurchaseNotification"`
		OneTimeProduct purchaseEvent `json:"oneTimeProductNotification"`
	}
	if err := json.Unmarshal(data, &message); err != nil {
		return entitlement.Notification{}, fmt.Errorf("%w: %w", entitlement.ErrNotificationMalformed, err)
	}
	// Several apps can publish to one topic.
	isOwnApp := message.PackageName == c.config.PackageName
	switch {
	case isOwnApp && message.VoidedPurchase.PurchaseToken != "":
		return message.VoidedPurchase.toNotification(entitlement.NotificationVoided), nil
	case isOwnApp && message.OneTimeProduct.PurchaseToken != "":
		return message.OneTimeProduct.toNotification(entitlement.NotificationChanged), nil
	default:
		return entitlement.Notification{Kind: entitlement.NotificationIgnored}, nil
	}
}

// ListRefunds returns the purchases voided in the last 30 days, which is the API's default and maximum range.
func (c *Client) ListRefunds(ctx context.Context) ([]entitlement.Notification, error) {
	var notifications []entitlement.Notification
	for query := ""; ; {
		var page struct {
			VoidedPurchases []purchaseEvent `json:"voidedPurchases"`
			TokenPagination struct {
				NextPageToken string `json:"nextPageToken"`
			} `json:"tokenPagination"`
		}
		if err := c.sendRequest(ctx, http.MethodGet, "/voidedpurchases"+query, &page); err != nil {
			return notifications, fmt.Errorf("list voided purchases: %w", err)
		}
		for _, voided := range page.VoidedPurchases {
			notifications = append(notifications, voided.toNotification(entitlement.NotificationVoided))
		}
		if page.TokenPagination.NextPageToken == "" {
			return notifications, nil
		}
		query = "?token=" + url.QueryEscape(page.TokenPagination.NextPageToken)
	}
}

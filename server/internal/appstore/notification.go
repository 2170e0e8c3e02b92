package appstore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"biblefamilytree/server/internal/entitlement"
)

const historyWindow = 30 * 24 * time.Hour

var accessChangingTypes = []string{"REFUND", "REFUND_REVERSED", "REVOKE"}

type notificationPayload struct {
	signedPayload
	NotificationType string `json:"notificationType"`
	Data             struct {
		BundleID              string `json:"bundleId"`
		AppAppleID            int64  `json:"appAppleId"`
		Environment           string `json:"environment"`
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

// ParseNotification verifies both JWS layers of a notification's signedPayload.
// The result names the purchase but not its state, so the order of delivery has no effect.
func (c *Client) ParseNotification(jws string) (entitlement.Notification, error) {
	var payload notificationPayload
	if err := c.verifySignature(jws, &payload); err != nil {
		return entitlement.Notification{}, fmt.Errorf("%w: %w", entitlement.ErrNotificationUnauthorized, err)
	}
	if !slices.Contains(accessChangingTypes, payload.NotificationType) {
		return entitlement.Notification{Kind: entitlement.NotificationIgnored}, nil
	}

	data := payload.Data
	// Sandbox notifications have no appAppleId.
	if data.BundleID != c.config.BundleID || (data.Environment == environmentProduction && data.AppAppleID != c.config.AppAppleID) {
		return entitlement.Notification{}, fmt.Errorf("%w: bundleId is %q and appAppleId is %d",
			entitlement.ErrNotificationUnauthorized, data.BundleID, data.AppAppleID)
	}
	var changed transaction
	if err := c.verifySignature(data.SignedTransactionInfo, &changed); err != nil {
		return entitlement.Notification{}, fmt.Errorf("%w: %w", entitlement.ErrNotificationUnauthorized, err)
	}
	return entitlement.Notification{Kind: entitlement.NotificationChanged, PurchaseRef: changed.toPurchase().Ref}, nil
}

// ListRefunds returns the production notifications that the App Store failed to deliver.
func (c *Client) ListRefunds(ctx context.Context) ([]entitlement.Notification, error) {
	endDate := c.now()
	body, err := json.Marshal(map[string]any{
		"startDate":    endDate.Add(-historyWindow).UnixMilli(),
		"endDate":      endDate.UnixMilli(),
		"onlyFailures": true,
	})
	if err != nil {
		return nil, fmt.Errorf("encode notification history request: %w", err)
	}

	historyURL := c.config.Endpoints.ProductionURL + "/inApps/v1/notifications/history"
	var notifications []entitlement.Notification
	var failures []error
	for pageURL := historyURL; ; {
		var page struct {
			NotificationHistory []struct {
				SignedPayload string `json:"signedPayload"`
			} `json:"notificationHistory"`
			HasMore         bool   `json:"hasMore"`
			PaginationToken string `json:"paginationToken"`
		}
		if err := c.sendRequest(ctx, http.MethodPost, pageURL, body, &page); err != nil {
			return notifications, errors.Join(append(failures, fmt.Errorf("get notification history: %w", err))...)
		}
		for _, item := range page.NotificationHistory {
			notification, err := c.ParseNotification(item.SignedPayload)
			if err != nil {
				failures = append(failures, fmt.Errorf("parse notification history: %w", err))
				continue
			}
			notifications = append(notifications, notification)
		}
		if !page.HasMore {
			return notifications, errors.Join(failures...)
		}
		pageURL = historyURL + "?paginationToken=" + url.QueryEscape(page.PaginationToken)
	}
}

package fakestore

import (
	"context"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v3"

	"biblefamilytree/server/internal/auth"
	"biblefamilytree/server/internal/entitlement"
)

// RegisterRefundRoute adds POST /dev/refund, which refunds every fake purchase of the signed-in user.
func RegisterRefundRoute(router fiber.Router, sessions *auth.Sessions, entitlements *entitlement.Service) {
	router.Post("/dev/refund", func(c fiber.Ctx) error {
		token := strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer ")
		principal, err := sessions.Authenticate(c.Context(), token)
		if err != nil {
			return err
		}
		if err := refundPurchases(c.Context(), entitlements, principal.UserID); err != nil {
			return err
		}
		return c.SendStatus(fiber.StatusNoContent)
	})
}

func refundPurchases(ctx context.Context, entitlements *entitlement.Service, userID string) error {
	var purchaseRefs []string
	err := entitlements.DB.WithContext(ctx).Model(&entitlement.Entitlement{}).
		Where("user_id = ? AND billing_provider = ?", userID, providerName).
		Pluck("purchase_ref", &purchaseRefs).Error
	if err != nil {
		return fmt.Errorf("list purchases of user %s: %w", userID, err)
	}
	for _, purchaseRef := range purchaseRefs {
		refund := entitlement.Notification{Kind: entitlement.NotificationVoided, PurchaseRef: purchaseRef}
		if err := entitlements.HandleNotification(ctx, providerName, refund); err != nil {
			return err
		}
	}
	return nil
}

package httpapi

import (
	"context"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/entitlement"
)

// GetEntitlement serves GET /entitlement.
func (h *Handler) GetEntitlement(ctx context.Context, _ api.GetEntitlementRequestObject) (api.GetEntitlementResponseObject, error) {
	record, err := h.Billing.Entitlements.GetEntitlement(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetEntitlement200JSONResponse(toAPIEntitlement(record)), nil
}

// VerifyPurchase serves POST /entitlements/verify.
func (h *Handler) VerifyPurchase(ctx context.Context, request api.VerifyPurchaseRequestObject) (api.VerifyPurchaseResponseObject, error) {
	record, err := h.Billing.SubmitReceipt(ctx, getPrincipal(ctx).UserID, request.Body.BillingProvider, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return api.VerifyPurchase200JSONResponse(toAPIEntitlement(record)), nil
}

// ReceiveAppStoreNotification serves POST /notifications/app-store.
func (h *Handler) ReceiveAppStoreNotification(ctx context.Context, request api.ReceiveAppStoreNotificationRequestObject) (api.ReceiveAppStoreNotificationResponseObject, error) {
	if err := h.Billing.ReceiveAppStoreNotification(ctx, request.Body.SignedPayload); err != nil {
		return nil, err
	}
	return api.ReceiveAppStoreNotification204Response{}, nil
}

// ReceiveGooglePlayNotification serves POST /notifications/google-play.
func (h *Handler) ReceiveGooglePlayNotification(ctx context.Context, request api.ReceiveGooglePlayNotificationRequestObject) (api.ReceiveGooglePlayNotificationResponseObject, error) {
	if err := h.Billing.ReceiveGooglePlayNotification(ctx, getBearerToken(ctx), request.Body.Message.Data); err != nil {
		return nil, err
	}
	return api.ReceiveGooglePlayNotification204Response{}, nil
}

func toAPIEntitlement(record entitlement.Entitlement) api.Entitlement {
	return api.Entitlement{
		Product:   api.EntitlementProduct(record.Product),
		Status:    api.EntitlementStatus(record.Status),
		GrantedAt: record.GrantedAt,
	}
}

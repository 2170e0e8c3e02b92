package entitlement

import (
	"errors"
	"slices"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

// The receipt errors are permanent: submitting the same receipt again gives the same result.
var (
	ErrReceiptInvalid        = apperror.New(api.ErrorCodeReceiptInvalid, "receipt is not a purchase that the store issued")
	ErrReceiptWrongApp       = apperror.New(api.ErrorCodeReceiptWrongApp, "receipt belongs to another app")
	ErrReceiptWrongProduct   = apperror.New(api.ErrorCodeReceiptWrongProduct, "receipt belongs to another product")
	ErrReceiptTestPurchase   = apperror.New(api.ErrorCodeReceiptTestPurchase, "receipt is a test purchase and the account is not a test account")
	ErrReceiptCanceled       = apperror.New(api.ErrorCodeReceiptCanceled, "purchase was canceled")
	ErrReceiptRefunded       = apperror.New(api.ErrorCodeReceiptRefunded, "purchase was refunded")
	ErrReceiptAlreadyClaimed = apperror.New(api.ErrorCodeReceiptAlreadyClaimed, "receipt belongs to another account")
)

// Errors of store notifications and of a provider without configuration.
var (
	ErrNotificationUnauthorized = apperror.New(api.ErrorCodeUnauthenticated, "notification was not issued by the store for this app")
	ErrNotificationMalformed    = apperror.New(api.ErrorCodeInvalidRequest, "notification data is not a JSON object of the expected form")
	ErrProviderUnavailable      = apperror.New(api.ErrorCodeStoreUnavailable, "billingProvider is not configured on this server")
)

var errEntitlementRequired = apperror.New(api.ErrorCodeEntitlementRequired, "the request requires an active entitlement")

var lookupRejections = []error{
	ErrReceiptInvalid, ErrReceiptWrongApp, ErrReceiptWrongProduct, ErrReceiptTestPurchase, ErrReceiptCanceled,
}

// IsRejection reports whether err means that a receipt does not prove a purchase of the product.
func IsRejection(err error) bool {
	return slices.ContainsFunc(lookupRejections, func(rejection error) bool { return errors.Is(err, rejection) })
}

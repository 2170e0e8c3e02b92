package httpapi

import (
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v3"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/database"
)

// getStatus maps an error code to its HTTP status. The linter checks that it is exhaustive.
func getStatus(code api.ErrorCode) int {
	//exhaustive:enforce
	switch code {
	case api.ErrorCodeInvalidRequest, api.ErrorCodeInvalidEmail,
		api.ErrorCodeCodeIncorrect, api.ErrorCodeCodeExpired, api.ErrorCodeCodeAttemptsExceeded,
		api.ErrorCodeUnknownTranslation, api.ErrorCodeUnknownBook, api.ErrorCodeInvalidVerseRange:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthenticated, api.ErrorCodeSessionExpired, api.ErrorCodeAccountDeleted:
		return http.StatusUnauthorized
	case api.ErrorCodeEntitlementRequired:
		return http.StatusForbidden
	case api.ErrorCodeNotFound, api.ErrorCodeVerseNotFound:
		return http.StatusNotFound
	case api.ErrorCodeNoteLimitReached, api.ErrorCodeSetLimitReached, api.ErrorCodeConflictLimitReached,
		api.ErrorCodeReceiptAlreadyClaimed:
		return http.StatusConflict
	case api.ErrorCodeRequestTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeReceiptInvalid, api.ErrorCodeReceiptWrongApp, api.ErrorCodeReceiptWrongProduct,
		api.ErrorCodeReceiptTestPurchase, api.ErrorCodeReceiptCanceled, api.ErrorCodeReceiptRefunded:
		return http.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case api.ErrorCodeMailDeliveryFailed:
		return http.StatusBadGateway
	case api.ErrorCodeServiceUnavailable, api.ErrorCodeStoreUnavailable:
		return http.StatusServiceUnavailable
	}
	return http.StatusInternalServerError
}

// newErrorHandler returns the handler that turns every error into a response and a log record.
// Records name the route pattern, never the URL, headers or body.
func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		coded := classifyError(err)
		status := getStatus(coded.Code)

		attributes := []any{"method", c.Method(), "route", c.Route().Path, "status", status, "code", coded.Code}
		_, isFiberError := errors.AsType[*fiber.Error](err)
		switch {
		case status >= http.StatusInternalServerError:
			logger.Error("request failed", append(attributes, "error", err)...)
		case isFiberError:
			// Fiber's messages can quote the request.
			logger.Info("request refused", attributes...)
		default:
			logger.Info("request refused", append(attributes, "error", err)...)
		}

		if coded.RetryAfter > 0 {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
		}
		return c.Status(status).JSON(api.Error{Code: coded.Code, Message: coded.Message})
	}
}

func classifyError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return classifyFiberError(fiberError)
	}
	if database.IsConnectionError(err) {
		return apperror.New(api.ErrorCodeServiceUnavailable, "a backing service is unavailable")
	}
	return apperror.New(api.ErrorCodeInternalError, "internal server error")
}

func classifyFiberError(err *fiber.Error) *apperror.Error {
	switch {
	case err.Code == http.StatusNotFound || err.Code == http.StatusMethodNotAllowed:
		return apperror.New(api.ErrorCodeNotFound, "no route matches the method and path")
	case err.Code == http.StatusRequestEntityTooLarge:
		return apperror.New(api.ErrorCodeRequestTooLarge, "the request body exceeds "+strconv.Itoa(bodyLimit)+" bytes")
	case err.Code == http.StatusRequestTimeout || err.Code >= http.StatusInternalServerError:
		// A slow or broken upload is worth retrying, which the app does only after a 5xx.
		return apperror.New(api.ErrorCodeServiceUnavailable, "the request could not be read")
	default:
		return apperror.New(api.ErrorCodeInvalidRequest, err.Message)
	}
}

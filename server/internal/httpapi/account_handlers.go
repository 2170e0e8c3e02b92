package httpapi

import (
	"context"

	"biblefamilytree/server/api"
)

// RequestCode serves POST /auth/request-code.
func (h *Handler) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	if err := h.SignIn.RequestCode(ctx, request.Body.Email, getClientIP(ctx)); err != nil {
		return nil, err
	}
	return api.RequestCode204Response{}, nil
}

// VerifyCode serves POST /auth/verify.
func (h *Handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := h.SignIn.VerifyCode(ctx, request.Body.Email, request.Body.Code, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse(session), nil
}

// SignOut serves POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.Sessions.Revoke(ctx, getPrincipal(ctx).SessionID); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

// DeleteAccount serves POST /account/deletion.
func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	userID := getPrincipal(ctx).UserID
	if err := h.Accounts.Delete(ctx, userID); err != nil {
		return nil, err
	}
	// The event makes the user's open sockets authenticate again and learn of the deletion.
	h.LiveUpdates.Publish(userID)
	return api.DeleteAccount204Response{}, nil
}

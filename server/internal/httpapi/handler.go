// Package httpapi serves the API that api/openapi.yaml defines.
package httpapi

import (
	"context"

	"gorm.io/gorm"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/auth"
	"biblefamilytree/server/internal/billing"
	"biblefamilytree/server/internal/database"
	"biblefamilytree/server/internal/liveupdate"
	"biblefamilytree/server/internal/studydata"
	"biblefamilytree/server/internal/verse"
)

// Handler implements the generated api.StrictServerInterface, with one file per group of routes.
type Handler struct {
	DB          *gorm.DB
	Passages    *verse.Passages
	SignIn      *auth.SignIn
	Sessions    *auth.Sessions
	Accounts    *auth.Accounts
	Billing     *billing.Billing
	StudyData   *studydata.Service
	LiveUpdates *liveupdate.Hub
}

// GetHealth serves GET /healthz.
func (h *Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := database.Ping(ctx, h.DB); err != nil {
		return nil, apperror.Wrap(api.ErrorCodeServiceUnavailable, "MySQL is unavailable", err)
	}
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}

// Package entitlementtest writes entitlement rows for the tests of features that require a purchase.
package entitlementtest

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"biblefamilytree/server/internal/entitlement"
)

// Grant gives userID an active entitlement.
func Grant(t testing.TB, db *gorm.DB, userID string) {
	t.Helper()
	require.NoError(t, db.Create(&entitlement.Entitlement{
		PurchaseRef:     "test:" + rand.Text(),
		UserID:          &userID,
		Product:         entitlement.ProductScholar,
		Status:          entitlement.StatusActive,
		BillingProvider: "test",
		GrantedAt:       new(time.Now()),
	}).Error)
}

// Refund marks every entitlement of userID as refunded.
func Refund(t testing.TB, db *gorm.DB, userID string) {
	t.Helper()
	require.NoError(t, db.Model(&entitlement.Entitlement{}).
		Where("user_id = ?", userID).
		Update("status", entitlement.StatusRefunded).Error)
}

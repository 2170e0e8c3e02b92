package entitlement

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm/clause"
)

// HandleNotification applies an authenticated notification from the store of providerName.
// Repetition and order of delivery have no effect. After an error the store should deliver it again.
func (s *Service) HandleNotification(ctx context.Context, providerName string, notification Notification) error {
	switch notification.Kind {
	case NotificationVoided:
		return s.voidPurchase(ctx, providerName, notification.PurchaseRef)
	case NotificationChanged:
		record, err := s.refreshAndRead(ctx, notification.PurchaseRef)
		if err != nil {
			return err
		}
		s.enqueueIfUnfinished(ctx, record)
		return nil
	default:
		return nil
	}
}

// PollRefunds applies the refunds that each store lists. One failure does not stop the others.
func (s *Service) PollRefunds(ctx context.Context) error {
	var failures []error
	for providerName, provider := range s.Providers {
		notifications, err := provider.ListRefunds(ctx)
		if err != nil {
			failures = append(failures, fmt.Errorf("list refunds of provider %q: %w", providerName, err))
		}
		for _, notification := range notifications {
			failures = append(failures, s.HandleNotification(ctx, providerName, notification))
		}
	}
	return errors.Join(failures...)
}

// voidPurchase also records an unknown purchase, so that its receipt is refused when it arrives.
func (s *Service) voidPurchase(ctx context.Context, providerName, purchaseRef string) error {
	voided := Entitlement{
		PurchaseRef:     purchaseRef,
		Product:         ProductScholar,
		Status:          StatusRefunded,
		BillingProvider: providerName,
		IsVoided:        true,
		CreatedAt:       s.Now(),
	}
	onConflict := clause.OnConflict{
		DoUpdates: clause.AssignmentColumns([]string{"status", "is_voided", "needs_acknowledgement"}),
	}
	if err := s.DB.WithContext(ctx).Clauses(onConflict).Create(&voided).Error; err != nil {
		return fmt.Errorf("void purchase %s: %w", purchaseRef, err)
	}
	return nil
}

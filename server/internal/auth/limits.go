package auth

import (
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"biblefamilytree/server/internal/config"
	"biblefamilytree/server/internal/ratelimit"
)

// An IPv6 subscriber controls a whole /64, so it is limited as one client.
const ipv6SubscriberPrefixLength = 64

func getEmailLimits(settings config.SignIn, email string) []ratelimit.Limit {
	// The digest keeps email addresses out of Redis.
	key := fmt.Sprintf("codes:email:%x", sha256.Sum256([]byte(email)))
	return []ratelimit.Limit{
		{Key: key + ":hour", MaxCount: settings.CodesPerEmailPerHour, Window: time.Hour},
		{Key: key + ":day", MaxCount: settings.CodesPerEmailPerDay, Window: 24 * time.Hour},
	}
}

func getIPCodeLimit(settings config.SignIn, clientIP netip.Addr) ratelimit.Limit {
	return ratelimit.Limit{
		Key:      "codes:ip:" + formatNetwork(clientIP),
		MaxCount: settings.CodesPerIPPerHour,
		Window:   time.Hour,
	}
}

func getIPAttemptLimit(settings config.SignIn, clientIP netip.Addr) ratelimit.Limit {
	return ratelimit.Limit{
		Key:      "attempts:ip:" + formatNetwork(clientIP),
		MaxCount: settings.CodesPerIPPerHour * maxCodeAttempts,
		Window:   time.Hour,
	}
}

func formatNetwork(clientIP netip.Addr) string {
	if address := clientIP.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(clientIP, ipv6SubscriberPrefixLength).Masked().String()
}

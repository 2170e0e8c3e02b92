// Package liveupdate tells a user's devices, over WebSocket, when to pull. Events carry no records,
// so a lost event delays a change and never loses one.
package liveupdate

import (
	"context"
	"crypto/rand"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	publishQueueSize = 1024
	publishTimeout   = 2 * time.Second
)

// subscription receives a value when its user's data has changed. Pending events are coalesced.
type subscription chan struct{}

// Hub delivers change events to this instance's sockets, and exchanges them with the other
// instances through one Redis channel.
type Hub struct {
	redis      *redis.Client
	channel    string
	instanceID string
	logger     *slog.Logger

	publishQueue chan string
	stopped      chan struct{}

	mutex               sync.Mutex
	subscriptionsByUser map[string]map[subscription]struct{}
}

// NewHub returns a Hub, which reaches other instances while Run is running.
func NewHub(client *redis.Client, keyPrefix string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:               client,
		channel:             keyPrefix + "live-updates",
		instanceID:          rand.Text(),
		logger:              logger,
		publishQueue:        make(chan string, publishQueueSize),
		stopped:             make(chan struct{}),
		subscriptionsByUser: map[string]map[subscription]struct{}{},
	}
}

// Publish announces that the data of userID changed. It never blocks, so a Redis outage does not
// slow writes.
func (h *Hub) Publish(userID string) {
	h.notifyUser(userID)
	select {
	case h.publishQueue <- userID:
	default:
		h.logger.Warn("live update dropped: publish queue is full")
	}
}

// Run exchanges events through Redis, reconnecting as needed, until ctx ends. It then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	var workers sync.WaitGroup
	workers.Go(func() { h.publishEvents(ctx) })
	workers.Go(func() { h.receiveEvents(ctx) })
	workers.Wait()
	return nil
}

func (h *Hub) publishEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case userID := <-h.publishQueue:
			publishCtx, cancel := context.WithTimeout(ctx, publishTimeout)
			err := h.redis.Publish(publishCtx, h.channel, h.instanceID+" "+userID).Err()
			cancel()
			if err != nil && ctx.Err() == nil {
				h.logger.Warn("live update dropped: Redis publish failed", "error", err)
			}
		}
	}
}

func (h *Hub) receiveEvents(ctx context.Context) {
	pubSub := h.redis.Subscribe(ctx, h.channel)
	defer pubSub.Close()
	messages := pubSub.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case message, isOpen := <-messages:
			if !isOpen {
				return
			}
			h.handleMessage(message)
		}
	}
}

func (h *Hub) handleMessage(message any) {
	switch message := message.(type) {
	case *redis.Subscription:
		// Redis does not replay the events that were published while this instance was disconnected.
		h.notifyAllUsers()
	case *redis.Message:
		if instanceID, userID, _ := strings.Cut(message.Payload, " "); instanceID != h.instanceID {
			h.notifyUser(userID)
		}
	}
}

func (h *Hub) subscribe(userID string) (events subscription, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	events = make(subscription, 1)
	if h.subscriptionsByUser[userID] == nil {
		h.subscriptionsByUser[userID] = map[subscription]struct{}{}
	}
	h.subscriptionsByUser[userID][events] = struct{}{}

	return events, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscriptionsByUser[userID], events)
		if len(h.subscriptionsByUser[userID]) == 0 {
			delete(h.subscriptionsByUser, userID)
		}
	}
}

func (h *Hub) notifyUser(userID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	notifySubscriptions(h.subscriptionsByUser[userID])
}

func (h *Hub) notifyAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptionsByUser {
		notifySubscriptions(subscriptions)
	}
}

func notifySubscriptions(subscriptions map[subscription]struct{}) {
	for events := range subscriptions {
		select {
		case events <- struct{}{}:
		default:
		}
	}
}

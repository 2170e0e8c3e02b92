package main

import (
	"context"
	"fmt"
	"sync"

	"github.com/gofiber/fiber/v3"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
	"biblefamilytree/server/internal/auth"
)

// fakeMailer prints each sign-in code and keeps the latest one per address.
type fakeMailer struct {
	codesByEmail sync.Map
}

// SendSignInCode implements auth.Mailer.
func (m *fakeMailer) SendSignInCode(_ context.Context, email, code string) error {
	m.codesByEmail.Store(email, code)
	fmt.Printf("Sign-in code for %s: %s\n", email, code)
	return nil
}

// getInbox serves GET /dev/inbox?email=.
func (m *fakeMailer) getInbox(c fiber.Ctx) error {
	email, err := auth.NormalizeEmail(c.Query("email"))
	if err != nil {
		return err
	}
	code, exists := m.codesByEmail.Load(email)
	if !exists {
		return apperror.New(api.ErrorCodeNotFound, "no code was sent to email")
	}
	return c.JSON(fiber.Map{"code": code})
}

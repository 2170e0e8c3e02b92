package httpapi

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/static"
)

//go:embed pages
var pageFiles embed.FS

// registerPages serves the privacy policy, the terms of use and their stylesheet.
func registerPages(router fiber.Router) {
	config := static.Config{FS: pageFiles}
	router.Get("/privacy", static.New("pages/privacy.html", config))
	router.Get("/terms", static.New("pages/terms.html", config))
	router.Get("/pages.css", static.New("pages/pages.css", config))
}

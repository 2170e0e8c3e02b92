package appstore

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"biblefamilytree/server/internal/entitlement"
)

const bearerTokenLifetime = 5 * time.Minute

// sendRequest calls the App Store Server API and decodes a successful response into result.
func (c *Client) sendRequest(ctx context.Context, method, requestURL string, body []byte, result any) error {
	bearerToken, err := c.signBearerToken()
	if err != nil {
		return fmt.Errorf("sign bearer token: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, method, requestURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+bearerToken)
	request.Header.Set("Content-Type", "application/json")

	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("send request: %w", err)
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode != http.StatusOK {
		return newResponseError(response)
	}
	if err := json.NewDecoder(response.Body).Decode(result); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return nil
}

func (c *Client) signBearerToken() (string, error) {
	issuedAt := c.now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.IssuerID,
		"iat": issuedAt.Unix(),
		"exp": issuedAt.Add(bearerTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": c.config.BundleID,
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}

func newResponseError(response *http.Response) error {
	// This API's Retry-After is a Unix time in milliseconds, unlike the HTTP standard's.
	retryAt, err := strconv.ParseInt(response.Header.Get("Retry-After"), 10, 64)
	if response.StatusCode == http.StatusTooManyRequests && err == nil {
		return &entitlement.RateLimitError{RetryAt: time.UnixMilli(retryAt)}
	}
	var body struct {
		ErrorCode int `json:"errorCode"`
	}
	// A 401 has no JSON body, which leaves ErrorCode at 0.
	_ = json.NewDecoder(response.Body).Decode(&body)
	return fmt.Errorf("HTTP status %d, errorCode %d", response.StatusCode, body.ErrorCode)
}

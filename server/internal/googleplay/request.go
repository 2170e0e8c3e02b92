package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
)

// responseError is an unsuccessful response of the Google Play Developer API.
type responseError struct {
	statusCode int
	reason     string
}

func (e *responseError) Error() string {
	return fmt.Sprintf("HTTP status %d, reason %q", e.statusCode, e.reason)
}

// sendRequest calls path under the app's purchases and decodes the response into result, unless it is nil.
func (c *Client) sendRequest(ctx context.Context, method, path string, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, c.purchasesURL+path, http.NoBody)
	if err != nil {
		return fmt.Errorf("create request: %w", stripURL(err))
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("send request: %w", stripURL(err))
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode >= http.StatusMultipleChoices {
		return &responseError{statusCode: response.StatusCode, reason: readErrorReason(response)}
	}
	if result == nil {
		return nil
	}
	if err := json.NewDecoder(response.Body).Decode(result); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return nil
}

// stripURL removes the request URL, which contains the purchase token, from err.
func stripURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}

func readErrorReason(response *http.Response) string {
	var body struct {
		Error struct {
			Errors []struct {
				Reason string `json:"reason"`
			} `json:"errors"`
		} `json:"error"`
	}
	if json.NewDecoder(response.Body).Decode(&body) != nil || len(body.Error.Errors) == 0 {
		return ""
	}
	return body.Error.Errors[0].Reason
}

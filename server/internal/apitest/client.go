package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"biblefamilytree/server/api"
)

// Client calls the server at URL, with Token as its bearer token unless that is empty.
type Client struct {
	URL    string
	Token  string
	Header http.Header
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

var getDefinitionRouter = sync.OnceValues(func() (routers.Router, error) {
	definition, err := api.LoadDefinition()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(definition)
})

// Do sends a request and checks the response against openapi.yaml. A string or []byte body is
// sent as it is, and any other non-nil body as JSON.
func (c Client) Do(t *testing.T, method, path string, body any) Response {
	t.Helper()
	request := c.newRequest(t, method, path, body)
	response := sendRequest(t, request)

	router, err := getDefinitionRouter()
	require.NoError(t, err)
	route, pathParams, err := router.FindRoute(request)
	require.NoError(t, err, "%s %s is not in openapi.yaml", method, path)
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}), "the response to %s %s violates openapi.yaml", method, path)
	return response
}

// DoWithoutValidation sends a request to a route that openapi.yaml does not define.
func (c Client) DoWithoutValidation(t *testing.T, method, path string, body any) Response {
	t.Helper()
	return sendRequest(t, c.newRequest(t, method, path, body))
}

func (c Client) newRequest(t *testing.T, method, path string, body any) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.URL+path, bytes.NewReader(encodeBody(t, body)))
	require.NoError(t, err)
	// An idle connection would delay the server's shutdown at the end of the test.
	request.Close = true
	maps.Copy(request.Header, c.Header)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

func encodeBody(t *testing.T, body any) []byte {
	t.Helper()
	switch body := body.(type) {
	case nil:
		return nil
	case string:
		return []byte(body)
	case []byte:
		return body
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return encoded
	}
}

func sendRequest(t *testing.T, request *http.Request) Response {
	t.Helper()
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(t *testing.T, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireError stops the test unless the response is an error with expectedCode.
func (r Response) RequireError(t *testing.T, expectedCode api.ErrorCode) {
	t.Helper()
	require.Equal(t, expectedCode, r.GetErrorCode(t), "status %d, response body: %s", r.Status, r.Body)
}

// GetErrorCode returns the code of an error response, or "" for a successful one.
func (r Response) GetErrorCode(t *testing.T) api.ErrorCode {
	t.Helper()
	if r.Status < http.StatusBadRequest {
		return ""
	}
	var body api.Error
	require.NoError(t, json.Unmarshal(r.Body, &body), "response body: %s", r.Body)
	return body.Code
}

// Decode returns the body of a 200 response.
func Decode[Body any](t *testing.T, response Response) Body {
	t.Helper()
	response.RequireStatus(t, http.StatusOK)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

package testutil

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
)

// The kinds of argument of Client.Call. A uuid.UUID is a PathValue, and any other type is a JSON body.
type (
	// PathValue fills the next path parameter.
	PathValue string
	// Query holds query parameters.
	Query map[string]any
	// JSON is a JSON object.
	JSON = map[string]any
	// Form is a multipart body.
	Form map[string][]byte
	// RawBody is sent unchanged, labelled as JSON.
	RawBody string
)

// Client calls the API. Like the app, it refreshes an expired access token if it has a refresh token.
type Client struct {
	server *Server

	mutex     sync.Mutex
	tokens    apitypes.Tokens
	expiresAt time.Time
}

// Response is a complete HTTP response. Code and Field are set for an error.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	Failure
}

// Failure is the cause that an error response or event names.
type Failure struct {
	Code  apitypes.ErrorCode
	Field string
}

// NewClient returns a client that always sends accessToken.
func (s *Server) NewClient(accessToken string) *Client {
	return &Client{server: s, tokens: apitypes.Tokens{AccessToken: accessToken}}
}

// Call performs an operation, and checks the response against the OpenAPI document.
func (c *Client) Call(t require.TestingT, operationID string, arguments ...any) Response {
	response := c.Send(t, c.NewRequest(t, operationID, arguments...))
	GetOperations()[operationID].validateResponse(t, response)
	return response
}

// MustCall is Call for an operation that must succeed.
func (c *Client) MustCall(t require.TestingT, operationID string, arguments ...any) Response {
	response := c.Call(t, operationID, arguments...)
	require.Empty(t, response.Code, "%s failed: %s", operationID, response.Body)
	return response
}

// Decode returns the JSON body of a response that must be a success.
func Decode[Body any](t require.TestingT, response Response) Body {
	require.Empty(t, response.Code, "the operation failed: %s", response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// Get requests a URL outside the OpenAPI document.
func (c *Client) Get(t require.TestingT, address, path string) Response {
	request, err := http.NewRequestWithContext(context.Background(), http.MethodGet, "http://"+address+path, nil)
	require.NoError(t, err)
	return c.Send(t, request)
}

// NewRequest builds the request of an operation.
func (c *Client) NewRequest(t require.TestingT, operationID string, arguments ...any) *http.Request {
	operation, exists := GetOperations()[operationID]
	require.True(t, exists, "unknown operationId %q", operationID)
	path, query, contentType := operation.Path, url.Values{}, "application/json"
	var body []byte
	for _, argument := range arguments {
		switch typed := argument.(type) {
		case uuid.UUID, PathValue:
			path = path[:strings.IndexByte(path, '{')] + url.PathEscape(fmt.Sprint(typed)) + path[strings.IndexByte(path, '}')+1:]
		case Query:
			for name, value := range typed {
				query.Set(name, fmt.Sprint(value))
			}
		case Form:
			body, contentType = encodeForm(t, typed)
		default:
			body = encodeJSON(t, typed)
		}
	}
	address := "http://" + c.server.Address + path + "?" + query.Encode()
	request, err := http.NewRequestWithContext(context.Background(), operation.Method, address, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	if accessToken := c.GetTokens(t).AccessToken; accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return request
}

// Send performs a request.
func (c *Client) Send(t require.TestingT, request *http.Request) Response {
	received, err := c.server.transport.RoundTrip(request)
	require.NoError(t, err)
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header}
	response.Body, err = io.ReadAll(received.Body)
	require.NoError(t, err)
	if response.Status >= http.StatusBadRequest && len(response.Body) > 0 {
		require.NoError(t, json.Unmarshal(response.Body, &response.Failure), "status %d: %s", response.Status, response.Body)
	}
	return response
}

// GetTokens returns the client's current tokens.
func (c *Client) GetTokens(t require.TestingT) apitypes.Tokens {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.tokens.RefreshToken != "" && !c.server.Clock.Now().Before(c.expiresAt) {
		c.storeTokens(Decode[apitypes.Tokens](t, c.server.Guest.Call(t, "refreshTokens", JSON{"refreshToken": c.tokens.RefreshToken})))
	}
	return c.tokens
}

func (c *Client) storeTokens(tokens apitypes.Tokens) {
	c.tokens, c.expiresAt = tokens, c.server.Clock.Now().Add(time.Duration(tokens.ExpiresInSeconds)*time.Second)
}

func encodeJSON(t require.TestingT, value any) []byte {
	if raw, isRaw := value.(RawBody); isRaw {
		return []byte(raw)
	}
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}

func encodeForm(t require.TestingT, form Form) (body []byte, contentType string) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range form {
		require.NoError(t, writer.WriteField(name, string(value)))
	}
	require.NoError(t, writer.Close())
	return buffer.Bytes(), writer.FormDataContentType()
}

// Package webhook posts JSON to an endpoint that the operator runs.
package webhook

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"
)

const requestTimeout = 8 * time.Second

// A redirect could resend a sign-in code without TLS, or turn the POST into a GET that seems to succeed.
var httpClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// Client posts to one URL, with Secret as a bearer token.
type Client struct {
	URL    string
	Secret string
}

// Post sends payload and succeeds on any 2xx status.
func (c Client) Post(ctx context.Context, payload any) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.URL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.Secret)

	response, err := httpClient.Do(request)
	if err != nil {
		// The outer error quotes the URL, which can hold a credential.
		return fmt.Errorf("post to webhook: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode/100 != 2 {
		return fmt.Errorf("webhook responded with status %d", response.StatusCode)
	}
	return nil
}

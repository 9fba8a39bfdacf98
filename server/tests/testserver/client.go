package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// Client sends requests with one token, and checks each response against openapi.yaml.
type Client struct {
	BaseURL string
	Token   string

	httpClient *http.Client
}

// NewClient returns a Client with no token for the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{BaseURL: baseURL, httpClient: httpClient}
}

// WithToken returns a Client for the same server that sends token.
func (c *Client) WithToken(token string) *Client {
	return &Client{BaseURL: c.BaseURL, Token: token, httpClient: c.httpClient}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodGet, path, nil)
}

// Post sends a POST request. A nil body sends none.
func (c *Client) Post(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, path, body)
}

// Put sends a PUT request. A nil body sends none.
func (c *Client) Put(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON sends body encoded as JSON. A nil body sends none.
func (c *Client) SendJSON(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	if body == nil {
		return c.SendBytes(t, method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return c.SendBytes(t, method, path, "application/json", encoded)
}

// PostFile sends content as the multipart part "file", after fields.
func (c *Client) PostFile(t testing.TB, path, fileName string, content []byte, fields map[string]string) *Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendBytes(t, http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(t testing.TB, method, path, contentType string, body []byte) *Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.BaseURL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, request: request}
	response.checkAgainstDefinition(t)
	if !response.IsSuccess() {
		require.NoError(t, json.Unmarshal(responseBody, &response.Error))
	}
	return response
}

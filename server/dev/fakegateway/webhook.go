package fakegateway

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"net/http"

	"ulofix/server/internal/payment"
)

const signatureHeader = "X-Gateway-Signature"

type webhookBody struct {
	Reference string `json:"reference"`
}

// SendWebhook posts a signed webhook about reference and waits for the answer.
func (g *Gateway) SendWebhook(ctx context.Context, reference string) error {
	body, err := json.Marshal(webhookBody{Reference: reference})
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.webhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Close = true
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(signatureHeader, g.calculateSignature(body))

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("send webhook for reference %s: %w", reference, err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusNoContent {
		return fmt.Errorf("send webhook for reference %s: status %d", reference, response.StatusCode)
	}
	return nil
}

// ParseWebhook implements payment.Gateway.
func (g *Gateway) ParseWebhook(header http.Header, body []byte) (string, error) {
	var event webhookBody
	isSigned := hmac.Equal([]byte(header.Get(signatureHeader)), []byte(g.calculateSignature(body)))
	if !isSigned || json.Unmarshal(body, &event) != nil {
		return "", payment.ErrInvalidWebhook
	}
	return event.Reference, nil
}

func (g *Gateway) calculateSignature(body []byte) string {
	mac := hmac.New(sha256.New, g.webhookSecret)
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}

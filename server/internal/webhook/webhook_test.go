package webhook_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/push"
	"kurinji/server/internal/sms"
	"kurinji/server/internal/webhook"
)

type receivedRequest struct{ authorization, body string }

func startWebhook(t *testing.T, handler http.Handler) webhook.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return webhook.Client{URL: server.URL + "/credential", Secret: "secret"}
}

func startRecordingWebhook(t *testing.T) (webhook.Client, <-chan receivedRequest) {
	t.Helper()
	received := make(chan receivedRequest, 1)
	return startWebhook(t, http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		received <- receivedRequest{authorization: request.Header.Get("Authorization"), body: string(body)}
	})), received
}

func TestSMSWebhookReceivesTheNumberAndTheText(t *testing.T) {
	client, received := startRecordingWebhook(t)

	require.NoError(t, sms.WebhookSender{Client: client}.SendSMS(t.Context(), sms.Message{To: "+94771234567", Body: "குறியீடு"}))

	assert.Equal(t, receivedRequest{"Bearer secret", `{"to":"+94771234567","body":"குறியீடு"}`}, <-received)
}

func TestPushWebhookReceivesTheDeviceTokensAndTheText(t *testing.T) {
	client, received := startRecordingWebhook(t)
	notification := push.NewNotification(uuid.Nil, []string{"ios:device"}, push.KindMessage, apitypes.LocaleEn)

	require.NoError(t, push.WebhookGateway{Client: client}.Send(t.Context(), notification))

	const expected = `{"userId": "00000000-0000-0000-0000-000000000000", "tokens": ["ios:device"], "title": "Kurinji", "body": "You have a new message."}`
	assert.JSONEq(t, expected, (<-received).body)
}

func TestPostFailsOnAnErrorStatus(t *testing.T) {
	client := startWebhook(t, http.NotFoundHandler())

	assert.ErrorContains(t, client.Post(t.Context(), "payload"), "404")
}

func TestPostDoesNotFollowARedirect(t *testing.T) {
	target, received := startRecordingWebhook(t)
	client := startWebhook(t, http.RedirectHandler(target.URL, http.StatusTemporaryRedirect))

	require.ErrorContains(t, client.Post(t.Context(), "payload"), "307")

	assert.Empty(t, received)
}

func TestPostErrorOmitsTheURL(t *testing.T) {
	client := startWebhook(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))

	err := client.Post(t.Context(), "payload")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "credential")
}

package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kurinji/server/internal/app"
	"kurinji/server/internal/testutil"
)

func TestOnlyAConfiguredOriginMayCallFromABrowser(t *testing.T) {
	server := testutil.NewServer(t, testutil.WithSetting("WEB_ORIGINS", "https://staff.example.com"))
	for origin, expected := range map[string]string{"https://staff.example.com": "https://staff.example.com", "https://other.example.com": ""} {
		request := server.Guest.NewRequest(t, "getClientConfig")
		request.Header.Set("Origin", origin)

		assert.Equal(t, expected, server.Guest.Send(t, request).Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestMemberDataIsNeitherCachedNorSniffed(t *testing.T) {
	header := testutil.NewServer(t).CreateMember(t).MustCall(t, "getMe").Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestMalformedIDNamesItsParameter(t *testing.T) {
	response := testutil.NewServer(t).CreateMember(t).Call(t, "getMember", testutil.PathValue("undefined"))

	assert.Equal(t, testutil.Failure{Code: "invalid_value", Field: "userId"}, response.Failure)
}

func TestPanicGivesAPlainErrorAndLogsNoToken(t *testing.T) {
	server := testutil.NewServer(t, testutil.WithDependencies(func(dependencies *app.Dependencies) { dependencies.ReceiptVerifier = nil }))
	member := server.CreateMember(t)

	response := member.Call(t, "submitReceipt", testutil.JSON{"receipt": "receipt"})

	assert.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, string(response.Body))
	assert.Contains(t, server.Log.String(), "panic")
	assert.NotContains(t, server.Log.String(), member.GetTokens(t).AccessToken)
}

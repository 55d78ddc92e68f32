package test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/testutil"
)

func TestFaultLogFromSignUpToDeletionHoldsNoPersonalData(t *testing.T) {
	const email, phone, text = "thenmozhi@example.com", "+94771234567", "A confidence"
	server, databaseProxy, redisProxy := newProxiedServer(t)
	member, partner := server.SignUp(t, email), server.CreateMember(t)
	coordinates := testutil.JSON{"latitude": 43.776543, "longitude": -79.231987}

	member.VerifyPhone(t, phone)
	member.MustCall(t, "registerPushToken", testutil.JSON{"token": "ios:device-token"})
	member.MustCall(t, "searchCities", testutil.Query{"query": "Scarborough"})
	member.MustCall(t, "saveProfile", testutil.NewProfileInput())
	member.MustCall(t, "updateLocation", coordinates)
	member.UploadPhoto(t, apitypes.PhotoVisibilityPublic)
	member.MustCall(t, "publishProfile")
	conversationID, socket := member.MatchWith(t, partner), member.OpenSocket(t)
	socket.SendMessage(t, conversationID, text)
	socket.SendMessage(t, conversationID, strings.Repeat(text, 200))
	partner.Report(t, member, apitypes.ReportReasonOther)
	for _, proxy := range []*testutil.Proxy{redisProxy, databaseProxy} {
		proxy.Cut()
		socket.SendMessage(t, conversationID, text)
		member.Call(t, "updateLocation", coordinates)
		server.Guest.Call(t, "requestCode", testutil.JSON{"identifier": email})
		proxy.Restore()
	}
	testutil.WaitUntil(t, "the account is deleted", func() bool { return member.Call(t, "deleteAccount").Code == "" })

	// A time or a duration can contain the digits of a code or a coordinate by chance.
	log := regexp.MustCompile(`(time|duration)=\S+`).ReplaceAllString(server.Log.String(), "")
	require.Contains(t, log, "deleteAccount")
	require.Contains(t, log, "dependency unavailable")
	for _, secret := range []string{
		"thenmozhi", "771234567", text, "43.7", "79.2", "Scarborough", "Yalini", "device-token",
		server.Codes.GetLastCode(email), server.Codes.GetLastCode(phone), member.GetTokens(t).AccessToken, member.GetTokens(t).RefreshToken,
	} {
		assert.NotContains(t, log, secret)
	}
}

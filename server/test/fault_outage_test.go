package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/testutil"
)

// newProxiedServer returns a server that reaches PostgreSQL and Redis through proxies.
func newProxiedServer(t *testing.T) (server *testutil.Server, databaseProxy, redisProxy *testutil.Proxy) {
	t.Helper()
	databaseProxy, redisProxy = &testutil.Proxy{}, &testutil.Proxy{}
	server = testutil.NewServer(t, testutil.WithProxy(t, "DATABASE_URL", databaseProxy), testutil.WithProxy(t, "REDIS_URL", redisProxy))
	return server, databaseProxy, redisProxy
}

func TestFaultRedisDownLeavesReadingAndSendingWorking(t *testing.T) {
	server, _, redisProxy := newProxiedServer(t)
	sender, recipient := server.CreateMember(t), server.CreateMember(t)

	redisProxy.Cut()

	assert.Equal(t, []uuid.UUID{recipient.ID}, sender.Discover(t, nil))
	conversationID := sender.MatchWith(t, recipient)
	assert.Equal(t, "message.ack", sender.OpenSocket(t).SendMessage(t, conversationID, "Hello").Type)
	assert.Equal(t, "Hello", recipient.GetConversation(t, conversationID).LastMessage.Body)
	assert.Equal(t, http.StatusOK, server.Guest.Get(t, server.Address, "/readyz").Status)
}

func TestFaultRedisDownMakesTheNextPongReportTheMissedMessage(t *testing.T) {
	server, _, redisProxy := newProxiedServer(t)
	sender, recipient, _ := server.CreateMatch(t)
	socket := recipient.OpenSocketAt(t, server.StartSecondInstance(t))
	redisProxy.Cut()

	sender.WriteTo(t, recipient, "Hello")

	assert.True(t, socket.Ping(t).HasMissedMessages)
	assert.False(t, socket.Ping(t).HasMissedMessages)
}

func TestFaultRedisDownSendsNoSignInCode(t *testing.T) {
	server, _, redisProxy := newProxiedServer(t)
	redisProxy.Cut()

	response := server.Guest.Call(t, "requestCode", testutil.JSON{"identifier": "yalini@example.com"})

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Empty(t, server.Codes.GetLastCode("yalini@example.com"))
}

func TestFaultRedisRecoversWithoutARestart(t *testing.T) {
	server, _, redisProxy := newProxiedServer(t)
	sender, recipient, _ := server.CreateMatch(t)
	socket := recipient.OpenSocketAt(t, server.StartSecondInstance(t))
	redisProxy.Cut()
	server.WaitForSubscribers(t, 0)
	redisProxy.Restore()
	server.WaitForSubscribers(t, 2)

	sender.WriteTo(t, recipient, "Hello")

	assert.Equal(t, "Hello", socket.WaitForEvent(t, "message.new").Message.Body)
}

func TestFaultPostgreSQLDownGives503AndSignsNobodyOut(t *testing.T) {
	server, databaseProxy, _ := newProxiedServer(t)
	member, _, conversationID := server.CreateMatch(t)
	socket := member.OpenSocket(t)

	databaseProxy.Cut()

	assert.Equal(t, http.StatusServiceUnavailable, member.Call(t, "getMe").Status)
	assert.Equal(t, http.StatusServiceUnavailable, server.Guest.Call(t, "refreshTokens", testutil.JSON{"refreshToken": member.GetTokens(t).RefreshToken}).Status)
	assert.Equal(t, apitypes.ErrorCodeUnavailable, socket.SendMessage(t, conversationID, "Hello").Code)
}

func TestFaultPostgreSQLThatNeverAnswersFailsReadinessAndNotHealth(t *testing.T) {
	server := testutil.NewServer(t, testutil.WithSetting("DATABASE_URL", "postgres://"+testutil.Listen(t).Addr().String()+"/silent?sslmode=disable"))

	assert.Equal(t, http.StatusServiceUnavailable, server.Guest.Get(t, server.Address, "/readyz").Status)
	assert.Equal(t, http.StatusOK, server.Guest.Get(t, server.Address, "/healthz").Status)
}

func TestFaultPostgreSQLRecoversWithoutARestart(t *testing.T) {
	server, databaseProxy, _ := newProxiedServer(t)
	member := server.CreateMember(t)
	databaseProxy.Cut()
	require.Equal(t, http.StatusServiceUnavailable, member.Call(t, "getMe").Status)

	databaseProxy.Restore()

	testutil.WaitUntil(t, "getMe succeeds", func() bool { return member.Call(t, "getMe").Status == http.StatusOK })
}

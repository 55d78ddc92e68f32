package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/realtime"
	"kurinji/server/internal/testutil"
)

var permanentSuspension = testutil.JSON{"action": "suspend_permanently"}

func TestSuspensionHidesTheProfileAndClosesItsSockets(t *testing.T) {
	p := newParties(t)
	socket := p.target.OpenSocket(t)

	p.server.Suspend(t, p.target, 7)

	assert.Equal(t, realtime.CloseSuspended, socket.WaitForClose(t))
	assert.False(t, p.reporter.CanView(t, p.target))
}

func TestSuspendedMemberGets403WithTheEndDate(t *testing.T) {
	p := newParties(t)
	p.server.Suspend(t, p.target, 7)

	response := p.target.Call(t, "getMe")

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.JSONEq(t, `{"code": "account_suspended", "message": "the account is suspended", "suspendedUntil": "2030-06-22T12:00:00Z"}`, string(response.Body))
}

func TestSuspensionEndsWithoutARequestFromTheMember(t *testing.T) {
	p := newParties(t)
	p.server.Suspend(t, p.target, 7)

	p.server.Clock.Advance(7 * testutil.Day)

	assert.True(t, p.reporter.CanView(t, p.target))
	assert.Empty(t, testutil.ListAllPages[apitypes.Suspension](t, p.moderator, "listSuspensions"))
}

func TestSuspensionLastsOneTo365Days(t *testing.T) {
	p := newParties(t)
	reportID := p.fileReport(t)
	for _, decision := range []testutil.JSON{{"action": "suspend"}, {"action": "suspend", "durationDays": 0}, {"action": "suspend", "durationDays": 366}} {
		assert.Equal(t, "durationDays", p.moderator.Call(t, "decideReport", reportID, decision).Field, decision)
	}
}

func TestLaterSuspensionDoesNotShortenAPermanentOne(t *testing.T) {
	p := newParties(t)
	firstID, secondID := p.fileReport(t), p.fileReport(t)
	p.moderator.MustCall(t, "decideReport", firstID, permanentSuspension)

	p.moderator.MustCall(t, "decideReport", secondID, testutil.JSON{"action": "suspend", "durationDays": 1})

	expected := []apitypes.Suspension{{UserID: p.target.ID, DisplayName: "Yalini", SuspendedAt: testutil.StartTime}}
	assert.Equal(t, expected, testutil.ListAllPages[apitypes.Suspension](t, p.moderator, "listSuspensions"))
}

func TestLiftingASuspensionRestoresMatches(t *testing.T) {
	p := newParties(t)
	conversationID := p.reporter.MatchWith(t, p.target)
	p.server.Suspend(t, p.target, 7)

	p.moderator.MustCall(t, "liftSuspension", p.target.ID)

	assert.True(t, p.target.GetConversation(t, conversationID).IsMatch)
}

func TestSuspendingADeletedAccountSuspendsAndDisconnectsItsSuccessor(t *testing.T) {
	p := newParties(t)
	reportID := p.fileReport(t)
	p.target.MustCall(t, "deleteAccount")
	successor := p.server.CreateMemberWithEmail(t, p.target.Email)
	successor.MatchWith(t, p.reporter)
	successorSocket, partnerSocket := successor.OpenSocket(t), p.reporter.OpenSocket(t)

	p.moderator.MustCall(t, "decideReport", reportID, permanentSuspension)

	assert.Equal(t, apitypes.ErrorCodeAccountSuspended, successor.Call(t, "getMe").Code)
	require.Contains(t, partnerSocket.DrainEventTypes(t), "member.removed")
	assert.Equal(t, realtime.CloseSuspended, successorSocket.WaitForClose(t))
}

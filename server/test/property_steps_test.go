package test

import (
	"cmp"
	"maps"
	"net/http"
	"slices"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"kurinji/server/dev/fakes"
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/testutil"
)

// step performs one action on the server and, if the server accepts it, on the oracle.
type step func(t *rapid.T, actor, target *oracleMember)

// steps repeats the actions that build a relationship, or most histories would soon hide everyone.
var steps = slices.Concat(
	slices.Repeat([]step{likeTarget, writeToTarget, changeSetting}, 4),
	slices.Repeat([]step{answerRequest, requestPhotos, decidePhotoAccess}, 2),
	[]step{passTarget, toggleBlock, unmatchTarget, denylistTarget, changePosition, changePhoto, lapsePlan})

var settingChoices = []testutil.JSON{
	{"geoShield": "city"}, {"geoShield": "radius"}, {"geoShield": "off"},
	{"incognito": true}, {"ghostMode": true}, {"paused": true}, {"incognito": false, "ghostMode": false, "paused": false},
	{"autoRelease": "on_match"}, {"autoRelease": "after_messages"}, {"pauseOnLapse": true},
	{"contactRule": "approved_requests"}, {"contactRule": "liked"}, {"messageApproval": true},
}

// callOnTarget performs an operation on the target's profile, which must give 404 exactly when it is hidden.
func callOnTarget(t *rapid.T, actor, target *oracleMember, operationID string, body ...any) testutil.Response {
	response := actor.Call(t, operationID, append(body, target.ID)...)
	t.Logf("%s gave status %d", operationID, response.Status)
	require.Equal(t, actor.mayView(target), response.Status != http.StatusNotFound)
	return response
}

func likeTarget(t *rapid.T, actor, target *oracleMember) {
	if response := callOnTarget(t, actor, target, "likeMember"); response.Code == "" {
		actor.recordLike(target)
		contact, conversationID := actor.toward[target], testutil.Decode[apitypes.LikeResult](t, response).ConversationID
		require.Equal(t, contact.isMatched, conversationID != nil)
		contact.conversationID = cmp.Or(conversationID, contact.conversationID)
	}
}

func passTarget(t *rapid.T, actor, target *oracleMember) {
	if callOnTarget(t, actor, target, "passMember").Code == "" && !actor.toward[target].isMatched {
		actor.toward[target].answer = "pass"
	}
}

func writeToTarget(t *rapid.T, actor, target *oracleMember) {
	response := callOnTarget(t, actor, target, "sendFirstMessage", testutil.NewDraft("Hello"))
	if response.Code != "" {
		return
	}
	history := actor.toward[target]
	if history.conversationID = testutil.Decode[apitypes.FirstMessageResult](t, response).ConversationID; history.conversationID == nil {
		history.request = "pending"
		return
	}
	actor.recordMessages(target, 1)
}

func answerRequest(t *rapid.T, actor, target *oracleMember) {
	requests := slices.DeleteFunc(actor.ListRequests(t), func(request apitypes.MessageRequest) bool { return request.Member.UserID != target.ID })
	require.Equal(t, actor.mayView(target) && target.toward[actor].request == "pending", len(requests) == 1)
	switch {
	case len(requests) == 0:
	case rapid.Bool().Draw(t, "isAccepted"):
		accepted := testutil.Decode[apitypes.ConversationReference](t, actor.Call(t, "acceptMessageRequest", requests[0].ID))
		actor.toward[target].conversationID = &accepted.ConversationID
		actor.recordMessages(target, 0)
	default:
		actor.MustCall(t, "declineMessageRequest", requests[0].ID)
		target.toward[actor].request = "declined"
	}
}

func requestPhotos(t *rapid.T, actor, target *oracleMember) {
	// Asking for photos that are already open is no request.
	if callOnTarget(t, actor, target, "requestPhotoAccess").Code == "" && !target.toward[actor].hasGrantedPhotos {
		actor.toward[target].hasRequestedPhotos = true
	}
}

func decidePhotoAccess(t *rapid.T, actor, target *oracleMember) {
	state := rapid.SampledFrom([]string{"granted", "denied", "revoked"}).Draw(t, "state")
	if actor.Call(t, "setPhotoAccess", target.ID, testutil.JSON{"state": state}).Code == "" {
		actor.toward[target].recordPhotoDecision(state == "granted")
	}
}

func toggleBlock(t *rapid.T, actor, target *oracleMember) {
	if len(actor.ListBlocks(t)) > 0 {
		t.Log("unblock everyone")
		actor.UnblockAll(t)
		for _, history := range actor.toward {
			history.hasBlocked = false
		}
	} else if actor.Call(t, "blockMember", target.GetReference()).Code == "" {
		t.Log("block")
		actor.toward[target].hasBlocked = true
		if actor.toward[target].answer == "like" {
			actor.toward[target].answer = ""
		}
		actor.recordEnd(target)
	}
}

func unmatchTarget(t *rapid.T, actor, target *oracleMember) {
	if conversationID := actor.toward[target].conversationID; conversationID != nil && actor.Call(t, "unmatch", *conversationID).Code == "" {
		t.Log("unmatch")
		actor.recordEnd(target)
	}
}

func denylistTarget(t *rapid.T, actor, target *oracleMember) {
	t.Log("add to denylist")
	actor.AddToDenylist(t, target.Email)
	actor.toward[target].hasDenylisted = true
}

func changeSetting(t *rapid.T, actor, _ *oracleMember) {
	update := rapid.SampledFrom(settingChoices).Draw(t, "settings")
	actor.SubmitReceipt(t, fakes.ActiveReceipt)
	actor.UpdatePrivacy(t, update)
	maps.Copy(actor.settings, update)
	if actor.settings["geoShield"] != "radius" {
		actor.previousShield = actor.settings["geoShield"]
	}
}

func lapsePlan(t *rapid.T, actor, _ *oracleMember) {
	t.Log("lapse")
	actor.SubmitReceipt(t, fakes.ExpiredReceipt)
	actor.recordLapse()
}

func changePosition(t *rapid.T, actor, _ *oracleMember) {
	if rapid.Bool().Draw(t, "hasCoordinates") {
		actor.positionKm = new(rapid.SampledFrom([]float64{0, 6, 20, 150}).Draw(t, "positionKm"))
		actor.MoveNorthOfChennai(t, *actor.positionKm)
		return
	}
	actor.positionKm = nil
	actor.MustCall(t, "clearLocation")
}

func changePhoto(t *rapid.T, actor, _ *oracleMember) {
	visibility := rapid.SampledFrom([]apitypes.PhotoVisibility{"public", "blurred_until_match", "private_approval"}).Draw(t, "visibility")
	actor.MustCall(t, "updatePhoto", actor.PhotoID, testutil.JSON{"visibility": visibility})
	actor.photos[actor.PhotoID] = visibility
}

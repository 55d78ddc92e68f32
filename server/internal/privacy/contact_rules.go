package privacy

import (
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
)

// GetContactAction returns whether and how the viewer may write to the owner.
// The contact rule and the first move gate only the first message.
func (p Pair) GetContactAction() apitypes.ContactAction {
	settings := p.Owner.Settings
	switch {
	case p.IsSelf() || !p.CanViewProfile():
		return apitypes.ContactActionNone
	case p.Conversation.MessageCount > 0, p.Owner.MessageRequest == model.MessageRequestPending:
		return apitypes.ContactActionSend
	case p.FirstMoverID == p.Owner.ID:
		return apitypes.ContactActionAwaitingFirstMove
	case p.Viewer.MessageRequest != "":
		// A declined request looks pending to its sender.
		return apitypes.ContactActionPending
	case !p.satisfiesContactRule():
		return apitypes.ContactActionNone
	case settings.ContactRule == apitypes.ContactRuleApprovedRequests, settings.MessageApproval && !p.IsMatched():
		return apitypes.ContactActionRequest
	default:
		return apitypes.ContactActionSend
	}
}

// GetLastReadableSequence returns the sequence of the newest message that the viewer may read.
// Of a first contact from behind a shield, only what the viewer had already read remains.
func (p Pair) GetLastReadableSequence() int {
	viewer := p.Conversation.GetParticipant(p.Viewer.ID)
	isFirstContact := p.Conversation.MatchID == nil && viewer.LastSentSequence == 0
	if isFirstContact && (p.Conversation.IsWithheld || p.IsShielded()) {
		return viewer.LastReadSequence
	}
	return p.Conversation.MessageCount
}

// CanOpenConversation reports whether the viewer may know that the conversation exists.
func (p Pair) CanOpenConversation() bool {
	return p.Conversation.MatchID != nil || p.GetLastReadableSequence() > 0
}

func (p Pair) satisfiesContactRule() bool {
	switch p.Owner.Settings.ContactRule {
	case apitypes.ContactRuleAnyone, apitypes.ContactRuleApprovedRequests:
		return true
	case apitypes.ContactRuleVerified:
		return p.Viewer.Verified
	case apitypes.ContactRuleLiked:
		return p.Owner.HasLiked
	case apitypes.ContactRuleContacts:
		return p.Owner.HasInContacts
	case apitypes.ContactRuleMatches:
		return p.IsMatched()
	default:
		return false
	}
}

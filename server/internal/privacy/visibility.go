package privacy

import (
	"slices"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
)

// CanViewProfile is the one check behind everything that shows a member to another.
func (p Pair) CanViewProfile() bool {
	switch {
	case p.IsSelf():
		return true
	case !p.Viewer.IsActive || !p.Owner.IsActive || p.Viewer.HasBlocked || p.Owner.HasBlocked || p.Conversation.EndedAt != nil:
		return false
	case p.IsEstablished():
		return true
	case p.IsShielded():
		return false
	case p.hasOwnerMadeContact():
		return true
	default:
		return p.isVisibleToStranger()
	}
}

// CanDiscover reports whether the owner may appear in the viewer's Discover.
func (p Pair) CanDiscover() bool {
	isAnswered := p.Viewer.HasLiked || p.Viewer.HasPassed || p.IsMatched()
	return !p.IsSelf() && !isAnswered && p.Owner.isListed() && !p.Owner.Settings.GhostMode && p.CanViewProfile()
}

// CanSeePresence reports whether the viewer gets the owner's online status and read receipts.
func (p Pair) CanSeePresence() bool {
	return !p.Owner.Settings.HideOnline && p.CanViewProfile()
}

// IsShielded reports whether the owner's Geo-Shield or denylist stands between the two.
// Even the owner's own first contact does not cross it, because nobody recognises a relative behind a blur.
func (p Pair) IsShielded() bool {
	return !p.IsEstablished() && (p.Owner.HasDenylisted || isInsideGeoShield(p.Viewer.Member, p.Owner.Member))
}

// CanReport reports whether the viewer may report or block the owner. That stays possible after the owner
// has disappeared, but only on a history that the viewer already knows, so the answer discloses nothing.
func (p Pair) CanReport() bool {
	hasViewerActed := p.Viewer.HasLiked || p.Viewer.HasPassed || p.Viewer.HasBlocked || p.Reverse().hasOwnerMadeContact()
	hasReceivedRequest := p.Owner.MessageRequest != "" && !p.IsShielded()
	return p.Owner.ID != uuid.Nil && !p.IsSelf() && (p.CanViewProfile() || p.CanOpenConversation() || hasViewerActed || hasReceivedRequest)
}

// CheckCanBrowse fails unless the member is visible, so nobody looks at strangers without being listed.
func (m Member) CheckCanBrowse() error {
	switch {
	case !m.IsPublished:
		return ErrProfileRequired
	case m.Settings.Paused:
		return errProfilePaused
	case !m.HasVisiblePhoto:
		return ErrPhotoRequired
	default:
		return nil
	}
}

func (m Member) isListed() bool {
	return m.CheckCanBrowse() == nil
}

func (p Pair) hasOwnerMadeContact() bool {
	return p.HasOwnerWritten() || p.Owner.MessageRequest != "" || p.Owner.HasRequestedPhotos ||
		p.Viewer.PhotoAccess == apitypes.PhotoAccessStateGranted
}

func (p Pair) isVisibleToStranger() bool {
	isInterestMutual := slices.Contains(p.Viewer.InterestedIn, p.Owner.Gender) && slices.Contains(p.Owner.InterestedIn, p.Viewer.Gender)
	requiresLike := p.Owner.Settings.Incognito || p.Owner.Settings.GhostMode
	return p.Viewer.isListed() && p.Owner.isListed() && isInterestMutual && (!requiresLike || p.Owner.HasLiked)
}

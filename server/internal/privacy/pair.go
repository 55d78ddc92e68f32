package privacy

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
)

// Member is what the access rules know about one member.
type Member struct {
	ID uuid.UUID
	model.AccountState
	model.Location
	DisplayName     string
	BirthDate       time.Time
	Gender          apitypes.Gender
	InterestedIn    model.TextArray[apitypes.Gender]
	IsPublished     bool
	Verified        bool
	HasVisiblePhoto bool
	LastActiveAt    time.Time
	PlusEndsAt      *time.Time
	// Settings are the ones in effect: without Plus, its settings have their defaults.
	Settings model.PrivacySettings `gorm:"embedded"`
	IsActive bool                  `gorm:"-"`
	HasPlus  bool                  `gorm:"-"`
}

// Actions is what one member of a Pair has done about the other.
type Actions struct {
	HasLiked           bool
	HasPassed          bool
	HasBlocked         bool
	HasDenylisted      bool
	HasInContacts      bool
	HasRequestedPhotos bool
	WasGrantedPhotos   bool
	WasDeniedPhotos    bool
	// MessageRequest is the state of the request that this member sent, or empty.
	MessageRequest model.MessageRequestState
	// PhotoAccess is this member's access to the other's private photos, or empty.
	PhotoAccess          apitypes.PhotoAccessState
	PhotoAccessUpdatedAt time.Time
}

// Party is one side of a Pair.
type Party struct {
	Member
	Actions
}

// Pair is every fact that decides what Viewer may see of Owner and do to them. Its methods are pure.
// The zero value, which stands for a missing member, allows nothing.
type Pair struct {
	Viewer Party
	Owner  Party
	// Conversation is the zero value when the two have none.
	Conversation model.Conversation
	// FirstMoverID is the member who must send the first message, or uuid.Nil when either may or one has.
	FirstMoverID uuid.UUID
	Now          time.Time
}

// Reverse returns the same facts with the roles swapped.
func (p Pair) Reverse() Pair {
	p.Viewer, p.Owner = p.Owner, p.Viewer
	return p
}

// IsSelf reports whether a member is looking at their own profile.
func (p Pair) IsSelf() bool {
	return p.Owner.ID != uuid.Nil && p.Viewer.ID == p.Owner.ID
}

// HasConversation reports whether the two have a conversation, ended or not.
func (p Pair) HasConversation() bool {
	return p.Conversation.ID != uuid.Nil
}

// IsMatched reports whether the two have a match that has not ended.
func (p Pair) IsMatched() bool {
	return p.Conversation.MatchID != nil && p.Conversation.EndedAt == nil
}

// IsEstablished reports whether both have chosen the contact: by a match, a reply or an accepted request.
func (p Pair) IsEstablished() bool {
	return p.IsMatched() ||
		p.HasOwnerWritten() && p.Reverse().HasOwnerWritten() ||
		p.Viewer.MessageRequest == model.MessageRequestAccepted ||
		p.Owner.MessageRequest == model.MessageRequestAccepted
}

// HasOwnerWritten reports whether the owner has sent the viewer a message.
func (p Pair) HasOwnerWritten() bool {
	return p.Conversation.GetParticipant(p.Owner.ID).LastSentSequence > 0
}

// GetOwnerName returns the owner's name, or the one that they had when the conversation ended.
func (p Pair) GetOwnerName() string {
	return *cmp.Or(p.Conversation.GetParticipant(p.Owner.ID).FinalName, &p.Owner.DisplayName)
}

// NewPreviewPair pairs owner with an imaginary viewer of the given audience.
func NewPreviewPair(owner Member, audience apitypes.PreviewAudience, now time.Time) Pair {
	pair := Pair{Owner: Party{Member: owner}, Now: now}
	switch audience {
	case apitypes.PreviewAudienceMatch:
		pair.Conversation.MatchID = new(uuid.New())
		if owner.Settings.AutoRelease == apitypes.AutoReleaseOnMatch {
			pair.Viewer.PhotoAccess = apitypes.PhotoAccessStateGranted
		}
	case apitypes.PreviewAudiencePhotoAccess:
		pair.Viewer.PhotoAccess = apitypes.PhotoAccessStateGranted
	case apitypes.PreviewAudienceStranger:
	}
	return pair
}

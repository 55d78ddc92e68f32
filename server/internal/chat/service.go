// Package chat owns conversations, message requests and messages.
package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/events"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
)

// Service owns the conversations. In each privacy.Pair here, the viewer is the member who acts.
type Service struct {
	DB       *gorm.DB
	Keyring  *keyring.Keyring
	Privacy  *privacy.Service
	Profiles *profile.Service
	Events   *events.Bus
}

// AttachMatch gives a new match the pair's one conversation, and returns its id.
// It deletes their unaccepted requests, so that either can ask again.
func AttachMatch(tx *gorm.DB, pair privacy.Pair, matchID uuid.UUID) (uuid.UUID, error) {
	pair, err := ensureConversation(tx, pair)
	if err != nil {
		return uuid.Nil, err
	}
	if err := selectRequests(tx, pair).Delete(&model.MessageRequest{}, "state <> 'accepted'").Error; err != nil {
		return uuid.Nil, err
	}
	err = tx.Model(&pair.Conversation).Updates(map[string]any{"match_id": matchID, "last_activity_at": pair.Now}).Error
	return pair.Conversation.ID, err
}

// EndConversation cancels the pair's pending requests and ends their conversation, if they have an open one.
func EndConversation(tx *gorm.DB, pair privacy.Pair) error {
	// A request is kept as declined, because its text is the evidence for a report.
	if err := selectRequests(tx, pair).Where("state = 'pending'").Update("state", model.MessageRequestDeclined).Error; err != nil {
		return err
	}
	// The shield may be gone later, as it is after a deletion, and what it withheld must stay unseen.
	lastSharedSequence := min(pair.GetLastReadableSequence(), pair.Reverse().GetLastReadableSequence())
	return tx.Exec(`
		UPDATE conversations SET ended_at = ?, is_withheld = ?,
			a_final_name = (SELECT display_name FROM profiles WHERE user_id = a_user_id),
			b_final_name = (SELECT display_name FROM profiles WHERE user_id = b_user_id)
		WHERE id = ? AND ended_at IS NULL`,
		pair.Now, lastSharedSequence < pair.Conversation.MessageCount, pair.Conversation.ID).Error
}

func ensureConversation(tx *gorm.DB, pair privacy.Pair) (privacy.Pair, error) {
	if pair.HasConversation() {
		return pair, nil
	}
	pair.Conversation = model.Conversation{ID: uuid.New(), CreatedAt: pair.Now, LastActivityAt: pair.Now}
	pair.Conversation.A.UserID, pair.Conversation.B.UserID = model.SortUserIDs(pair.Viewer.ID, pair.Owner.ID)
	return pair, tx.Create(&pair.Conversation).Error
}

func selectRequests(tx *gorm.DB, pair privacy.Pair) *gorm.DB {
	return tx.Model(&model.MessageRequest{}).Where("(from_id, to_id) IN ((?, ?), (?, ?))", pair.Viewer.ID, pair.Owner.ID, pair.Owner.ID, pair.Viewer.ID)
}

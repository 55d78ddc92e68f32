package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/push"
)

// insertMessageQuery returns no row when the conversation has ended. Its update waits for a concurrent
// block or unmatch, and a repeated client id fails the whole statement.
const insertMessageQuery = `
	WITH conversation AS (
		UPDATE conversations SET message_count = message_count + 1, last_activity_at = @SentAt,
			a_last_sent_sequence = CASE a_user_id WHEN @SenderID THEN message_count + 1 ELSE a_last_sent_sequence END,
			b_last_sent_sequence = CASE b_user_id WHEN @SenderID THEN message_count + 1 ELSE b_last_sent_sequence END
		WHERE id = @ConversationID AND ended_at IS NULL
		RETURNING id, message_count
	), delivery AS (
		UPDATE user_activities SET delivered_message_count = delivered_message_count + 1
		FROM conversation WHERE user_id = @RecipientID AND @IsDelivered
	)
	INSERT INTO messages (conversation_id, sequence, id, sender_id, client_id, body, sent_at)
	SELECT id, message_count, @ID, @SenderID, @ClientID, @Body, @SentAt FROM conversation
	RETURNING sequence`

type insertMessageParams struct {
	model.Message
	RecipientID uuid.UUID
	IsDelivered bool
}

// insertMessage stores a message from the pair's viewer. One from behind the viewer's own shield is not delivered,
// unless it is a reply, which establishes the contact.
func insertMessage(db *gorm.DB, pair privacy.Pair, draft Draft, batch *events.Batch) (model.Message, error) {
	params := insertMessageParams{
		Message: model.Message{
			ConversationID: pair.Conversation.ID, ID: uuid.New(), SenderID: pair.Viewer.ID,
			ClientID: draft.ClientID, Body: draft.Body, SentAt: pair.Now,
		},
		RecipientID: pair.Owner.ID,
		IsDelivered: pair.HasOwnerWritten() || !pair.Reverse().IsShielded(),
	}
	message := params.Message
	if err := db.Raw(insertMessageQuery, params).Find(&message.Sequence).Error; err != nil {
		return message, err
	}
	if message.Sequence == 0 {
		return message, errConversationEnded
	}

	batch.AddMessage(pair.Viewer.ID, toMessage(message, pair))
	if params.IsDelivered {
		batch.AddMessage(pair.Owner.ID, toMessage(message, pair.Reverse()))
		batch.AddPush(pair.Owner.ID, pair.Viewer.ID, push.KindMessage)
	}
	return message, nil
}

package chat

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

// preview is the newest message that the viewer may read, and the number of unread ones up to it.
type preview struct {
	model.Message
	UnreadCount int
}

func loadPreviews(db *gorm.DB, entries []conversationEntry) (map[uuid.UUID]preview, error) {
	var conversationIDs, partnerIDs []uuid.UUID
	var readSequences, readableSequences []int
	for _, entry := range entries {
		pair := entry.Pair
		conversationIDs = append(conversationIDs, pair.Conversation.ID)
		partnerIDs = append(partnerIDs, pair.Owner.ID)
		readSequences = append(readSequences, pair.Conversation.GetParticipant(pair.Viewer.ID).LastReadSequence)
		readableSequences = append(readableSequences, pair.GetLastReadableSequence())
	}
	rows, err := database.ScanRows[preview](db.Raw(`
		SELECT newest.conversation_id, newest.sequence, newest.id, newest.sender_id, newest.client_id, newest.body, newest.sent_at, newest.read_at, (
			SELECT count(*) FROM messages
			WHERE conversation_id = c.id AND sender_id = c.partner_id AND sequence > c.last_read AND sequence <= c.last_readable
		) AS unread_count
		FROM unnest(?::uuid[], ?::uuid[], ?::integer[], ?::integer[]) c (id, partner_id, last_read, last_readable)
		JOIN messages newest ON newest.conversation_id = c.id AND newest.sequence = c.last_readable`,
		pq.Array(conversationIDs), pq.Array(partnerIDs), pq.Array(readSequences), pq.Array(readableSequences)))

	previews := make(map[uuid.UUID]preview, len(rows))
	for _, row := range rows {
		previews[row.ConversationID] = row
	}
	return previews, err
}

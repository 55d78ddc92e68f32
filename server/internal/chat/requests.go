package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/events"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
	"kurinji/server/internal/push"
	"kurinji/server/internal/validation"
)

// ListRequests returns a page of the pending requests to the recipient, newest first.
func (s *Service) ListRequests(ctx context.Context, recipientID uuid.UUID, cursor *string) (apitypes.MessageRequestPage, error) {
	entries, nextCursor, err := s.newRequestList(ctx, recipientID).ReadPage(s.Keyring, cursor)
	if err != nil {
		return apitypes.MessageRequestPage{}, err
	}
	summaries, err := profile.BuildSummaries(s.DB.WithContext(ctx), privacy.ListVisiblePairs(entries))
	items := lists.Map(entries, func(entry privacy.Entry[model.MessageRequest]) apitypes.MessageRequest {
		request := entry.Row
		return apitypes.MessageRequest{ID: request.ID, Member: *summaries[request.FromID], FirstText: request.FirstText, CreatedAt: request.CreatedAt}
	})
	return apitypes.MessageRequestPage{Items: items, NextCursor: nextCursor}, err
}

// CountRequests returns the number of pending requests that the recipient can see.
func (s *Service) CountRequests(ctx context.Context, recipientID uuid.UUID) (int, error) {
	return s.newRequestList(ctx, recipientID).Count()
}

// AcceptRequest makes the request's text the first message, and returns the conversation's id.
func (s *Service) AcceptRequest(ctx context.Context, recipientID, requestID uuid.UUID) (uuid.UUID, error) {
	var conversationID uuid.UUID
	err := s.decideRequest(ctx, recipientID, requestID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		conversationID = pair.Conversation.ID
		if pair.Owner.MessageRequest == model.MessageRequestAccepted {
			return nil
		}
		pair, err := acceptRequest(tx, pair, batch)
		if err != nil {
			return err
		}
		conversationID = pair.Conversation.ID
		batch.AddPush(pair.Owner.ID, recipientID, push.KindActivity)
		return s.releasePhotos(tx, pair, batch)
	})
	return conversationID, err
}

// DeclineRequest closes a request for good. Its sender is told nothing.
func (s *Service) DeclineRequest(ctx context.Context, recipientID, requestID uuid.UUID) error {
	return s.decideRequest(ctx, recipientID, requestID, func(tx *gorm.DB, _ privacy.Pair, batch *events.Batch) error {
		batch.AddResourceChanged(recipientID, apitypes.ResourceMessageRequests)
		return tx.Model(&model.MessageRequest{}).Where("id = ? AND state = 'pending'", requestID).Update("state", model.MessageRequestDeclined).Error
	})
}

// DeleteWithheldRequests removes the requests that the sender's own shield has kept from their recipients.
// Call it before a deletion removes that shield, or the recipients could learn of them by reporting.
func (s *Service) DeleteWithheldRequests(tx *gorm.DB, senderID uuid.UUID) error {
	var recipientIDs []uuid.UUID
	if err := tx.Model(&model.MessageRequest{}).Where("from_id = ?", senderID).Pluck("to_id", &recipientIDs).Error; err != nil {
		return err
	}
	access, err := s.Privacy.LoadAccessContext(tx, senderID, recipientIDs)
	if err != nil {
		return err
	}
	shieldedIDs := slices.DeleteFunc(recipientIDs, func(recipientID uuid.UUID) bool { return !access[recipientID].Reverse().IsShielded() })
	return tx.Delete(&model.MessageRequest{}, "from_id = ? AND to_id IN ?", senderID, shieldedIDs).Error
}

func (s *Service) decideRequest(ctx context.Context, recipientID, requestID uuid.UUID, decide privacy.PairUpdate) error {
	var request model.MessageRequest
	if err := s.DB.WithContext(ctx).Take(&request, "id = ? AND to_id = ?", requestID, recipientID).Error; err != nil {
		return err
	}
	return s.Privacy.UpdateVisiblePair(ctx, recipientID, request.FromID, decide)
}

func (s *Service) newRequestList(ctx context.Context, recipientID uuid.UUID) privacy.List[model.MessageRequest] {
	db := s.DB.WithContext(ctx)
	getSenderID := func(request model.MessageRequest) uuid.UUID { return request.FromID }
	return privacy.List[model.MessageRequest]{
		Query:         db.Where("to_id = ? AND state = 'pending'", recipientID),
		TimeColumn:    "created_at",
		IDColumn:      "id",
		ExtraRowCount: 6,
		GetKey:        func(row model.MessageRequest) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} },
		Convert:       privacy.FilterRows(s.Privacy, db, recipientID, getSenderID, privacy.Pair.CanViewProfile),
	}
}

func createRequest(tx *gorm.DB, pair privacy.Pair, draft Draft, batch *events.Batch) error {
	if err := validation.ValidateField("body", draft.Body, "RequestText"); err != nil {
		return err
	}
	if err := consumeFirstContact(tx, pair); err != nil {
		return err
	}
	if !pair.Reverse().IsShielded() {
		batch.AddResourceChanged(pair.Owner.ID, apitypes.ResourceMessageRequests)
		batch.AddPush(pair.Owner.ID, pair.Viewer.ID, push.KindActivity)
	}
	return tx.Create(&model.MessageRequest{
		ID: uuid.New(), FromID: pair.Viewer.ID, ToID: pair.Owner.ID, ClientID: draft.ClientID,
		FirstText: draft.Body, State: model.MessageRequestPending, CreatedAt: pair.Now,
	}).Error
}

// isRepeatedRequest reports whether draft is a retry of the viewer's request, whatever has become of it.
func isRepeatedRequest(tx *gorm.DB, pair privacy.Pair, draft Draft) (bool, error) {
	if pair.Viewer.MessageRequest == "" {
		return false, nil
	}
	result := tx.Find(&model.MessageRequest{}, "from_id = ? AND to_id = ? AND client_id = ?", pair.Viewer.ID, pair.Owner.ID, draft.ClientID)
	return result.RowsAffected > 0, result.Error
}

// acceptRequest accepts the owner's pending request to the viewer, and returns the updated pair.
func acceptRequest(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) (privacy.Pair, error) {
	var request model.MessageRequest
	if err := tx.Take(&request, "from_id = ? AND to_id = ? AND state = 'pending'", pair.Owner.ID, pair.Viewer.ID).Error; err != nil {
		return pair, err
	}
	if err := tx.Model(&request).Update("state", model.MessageRequestAccepted).Error; err != nil {
		return pair, err
	}
	pair.Owner.MessageRequest = model.MessageRequestAccepted
	pair, err := ensureConversation(tx, pair)
	if err != nil {
		return pair, err
	}
	batch.AddResourceChanged(pair.Viewer.ID, apitypes.ResourceMessageRequests)
	batch.AddMemberChanged(pair.Owner.ID, pair.Viewer.ID)
	// The request's id is the client id, because its sender may have used their own for another message since.
	_, err = insertMessage(tx, pair.Reverse(), Draft{ClientID: request.ID.String(), Body: request.FirstText}, batch)
	return pair, err
}

package match

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
)

type likeEntry = privacy.Entry[model.Like]

// ListReceivedLikes returns a page of the likes that the viewer has not answered, newest first.
func (s *Service) ListReceivedLikes(ctx context.Context, viewerID uuid.UUID, cursor *string) (apitypes.ReceivedLikePage, error) {
	entries, nextCursor, err := s.newLikeList(ctx, viewerID).ReadPage(s.Keyring, cursor)
	if err != nil {
		return apitypes.ReceivedLikePage{}, err
	}
	items, err := buildReceivedLikes(s.DB.WithContext(ctx), entries)
	return apitypes.ReceivedLikePage{Items: items, NextCursor: nextCursor}, err
}

// CountReceivedLikes returns the number of unanswered likes that the viewer can see.
func (s *Service) CountReceivedLikes(ctx context.Context, viewerID uuid.UUID) (int, error) {
	return s.newLikeList(ctx, viewerID).Count()
}

// GetReceivedLike returns one like to the viewer.
func (s *Service) GetReceivedLike(ctx context.Context, viewerID, likeID uuid.UUID) (apitypes.ReceivedLike, error) {
	entry, err := s.loadReceivedLike(ctx, viewerID, likeID)
	if err != nil {
		return apitypes.ReceivedLike{}, err
	}
	items, err := buildReceivedLikes(s.DB.WithContext(ctx), []likeEntry{entry})
	if err != nil {
		return apitypes.ReceivedLike{}, err
	}
	return items[0], nil
}

// ReadReceivedLikeImage returns the blur copy that stands for a like's sender, without naming a photo.
func (s *Service) ReadReceivedLikeImage(ctx context.Context, viewerID, likeID uuid.UUID) ([]byte, error) {
	entry, err := s.loadReceivedLike(ctx, viewerID, likeID)
	if err != nil {
		return nil, err
	}
	return s.Photos.ReadCoverBlur(ctx, entry.Row.FromID)
}

// AnswerReceivedLike likes or passes on the sender of a like.
func (s *Service) AnswerReceivedLike(ctx context.Context, viewerID, likeID uuid.UUID, isLike bool) (apitypes.LikeResult, error) {
	entry, err := s.loadReceivedLike(ctx, viewerID, likeID)
	if err != nil {
		return apitypes.LikeResult{}, err
	}
	if isLike {
		return s.Like(ctx, viewerID, entry.Row.FromID)
	}
	return apitypes.LikeResult{}, s.Pass(ctx, viewerID, entry.Row.FromID)
}

func (s *Service) loadReceivedLike(ctx context.Context, viewerID, likeID uuid.UUID) (likeEntry, error) {
	db := s.DB.WithContext(ctx)
	like, err := findLike(db, viewerID, likeID)
	if err != nil {
		return likeEntry{}, err
	}
	pair, err := s.Privacy.LoadVisiblePair(db, viewerID, like.FromID)
	return likeEntry{Row: like, Pair: pair}, err
}

func findLike(db *gorm.DB, recipientID, likeID uuid.UUID) (model.Like, error) {
	var like model.Like
	err := db.Take(&like, "id = ? AND to_id = ? AND NOT passed", likeID, recipientID).Error
	return like, err
}

func (s *Service) newLikeList(ctx context.Context, viewerID uuid.UUID) privacy.List[model.Like] {
	db := s.DB.WithContext(ctx)
	getSenderID := func(like model.Like) uuid.UUID { return like.FromID }
	return privacy.List[model.Like]{
		// NOT IN hashes the viewer's answers. With NOT EXISTS, PostgreSQL compares every like with every answer.
		Query:         db.Where("to_id = ? AND passed = false AND from_id NOT IN (SELECT to_id FROM likes WHERE from_id = ?)", viewerID, viewerID),
		TimeColumn:    "created_at",
		IDColumn:      "id",
		ExtraRowCount: 6,
		GetKey:        func(like model.Like) pagination.Key { return pagination.Key{Time: like.CreatedAt, ID: like.ID} },
		Convert:       privacy.FilterRows(s.Privacy, db, viewerID, getSenderID, privacy.Pair.CanViewProfile),
	}
}

// buildReceivedLikes names the sender only to a viewer with Plus. The sender's own blur still applies.
func buildReceivedLikes(db *gorm.DB, entries []likeEntry) ([]apitypes.ReceivedLike, error) {
	pairs := privacy.ListVisiblePairs(entries)
	profiles, err := profile.LoadProfiles(db.Select("user_id", "intent", "languages"), privacy.ListOwnerIDs(pairs))
	if err != nil {
		return nil, err
	}
	summaries, err := profile.BuildSummaries(db, slices.DeleteFunc(pairs, func(pair privacy.Pair) bool { return !pair.Viewer.HasPlus }))
	return lists.Map(entries, func(entry likeEntry) apitypes.ReceivedLike {
		sender := entry.Pair.Owner
		return apitypes.ReceivedLike{
			ID:         entry.Row.ID,
			LikedOn:    types.Date{Time: entry.Row.CreatedAt},
			Age:        model.CalculateAge(sender.BirthDate, entry.Pair.Now),
			Intent:     profiles[sender.ID].Intent,
			Languages:  profiles[sender.ID].Languages,
			IsVerified: sender.Verified,
			Member:     summaries[sender.ID],
		}
	}), err
}

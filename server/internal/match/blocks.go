package match

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/privacy"
)

// ResolveReference returns the viewer's pair with the member whom they want to block or report.
func (s *Service) ResolveReference(ctx context.Context, viewerID uuid.UUID, reference apitypes.MemberReference) (privacy.Pair, error) {
	db := s.DB.WithContext(ctx)
	switch reference.Kind {
	case apitypes.MemberReferenceKindConversation:
		return s.Privacy.LoadConversationPair(viewerID, reference.ID)
	case apitypes.MemberReferenceKindLike:
		like, err := findLike(db, viewerID, reference.ID)
		if err != nil {
			return privacy.Pair{}, err
		}
		return s.loadReportablePair(db, viewerID, like.FromID)
	default:
		return s.loadReportablePair(db, viewerID, reference.ID)
	}
}

// Block hides two members from each other and ends everything between them, in one transaction.
func (s *Service) Block(ctx context.Context, viewerID uuid.UUID, reference apitypes.MemberReference) error {
	pair, err := s.ResolveReference(ctx, viewerID, reference)
	if err != nil {
		return err
	}
	return s.Privacy.UpdatePair(ctx, viewerID, pair.Owner.ID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		block := model.Block{
			ID: uuid.New(), BlockerID: viewerID, BlockedID: &pair.Owner.ID, DisplayName: getKnownName(pair, reference), CreatedAt: pair.Now,
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
			return err
		}
		if pair.Owner.Status == apitypes.AccountStatusDeleted {
			if err := CarryOverBlocks(tx, pair.Owner.ID); err != nil {
				return err
			}
		}
		// After an unblock, an old like must not make a match.
		if err := tx.Delete(&model.Like{}, "from_id = ? AND to_id = ? AND NOT passed", viewerID, pair.Owner.ID).Error; err != nil {
			return err
		}
		if !isMaskedLike(pair, reference) {
			return EndRelationship(tx, pair, batch)
		}
		// member.removed would give the blocker the user id behind the mask.
		batch.AddResourceChanged(viewerID, apitypes.ResourceLikes)
		announceRemoval(pair.Reverse(), batch)
		return storeRelationshipEnd(tx, pair)
	})
}

// Unblock removes one of the member's blocks. A match or conversation that it ended stays ended.
func (s *Service) Unblock(ctx context.Context, blockerID, blockID uuid.UUID) error {
	return database.RequireAffectedRow(s.DB.WithContext(ctx).Delete(&model.Block{}, "id = ? AND blocker_id = ?", blockID, blockerID))
}

// ListBlocks returns a page of the member's blocks, newest first.
func (s *Service) ListBlocks(ctx context.Context, blockerID uuid.UUID, cursor *string) (apitypes.BlockPage, error) {
	items, nextCursor, err := pagination.List[model.Block, apitypes.Block]{
		Query:      s.DB.WithContext(ctx).Where("blocker_id = ?", blockerID),
		TimeColumn: "created_at",
		IDColumn:   "id",
		GetKey:     func(block model.Block) pagination.Key { return pagination.Key{Time: block.CreatedAt, ID: block.ID} },
		Convert: pagination.ConvertEach(func(block model.Block) apitypes.Block {
			return apitypes.Block{ID: block.ID, DisplayName: block.DisplayName, CreatedAt: block.CreatedAt}
		}),
	}.ReadPage(s.Keyring, cursor)
	return apitypes.BlockPage{Items: items, NextCursor: nextCursor}, err
}

// CarryOverBlocks extends the blocks on a deleted account to any account with one of its identifiers.
func CarryOverBlocks(tx *gorm.DB, deletedUserID uuid.UUID) error {
	return tx.Exec(`
		INSERT INTO carried_blocks (blocker_id, identifier_hash, block_id)
		SELECT blocks.blocker_id, hash, blocks.id
		FROM blocks JOIN users ON users.id = blocks.blocked_id, unnest(ARRAY[users.email_hash, users.phone_hash]) hash
		WHERE users.id = ? AND hash IS NOT NULL
		ON CONFLICT DO NOTHING`, deletedUserID).Error
}

// AnonymizeBlocks removes a purged member's name from other members' blocked lists.
func AnonymizeBlocks(tx *gorm.DB, purgedUserID uuid.UUID) error {
	return tx.Model(&model.Block{}).Where("blocked_id = ?", purgedUserID).Update("display_name", nil).Error
}

func (s *Service) loadReportablePair(db *gorm.DB, viewerID, ownerID uuid.UUID) (privacy.Pair, error) {
	pair, err := s.Privacy.LoadPair(db, viewerID, ownerID)
	if err == nil && !pair.CanReport() {
		return privacy.Pair{}, apperror.ErrNotFound
	}
	return pair, err
}

func isMaskedLike(pair privacy.Pair, reference apitypes.MemberReference) bool {
	return reference.Kind == apitypes.MemberReferenceKindLike && !pair.Viewer.HasPlus
}

// getKnownName keeps the blocked list from unmasking a like or naming a hidden member.
func getKnownName(pair privacy.Pair, reference apitypes.MemberReference) *string {
	if isMaskedLike(pair, reference) || !pair.CanViewProfile() && !pair.CanOpenConversation() {
		return nil
	}
	return new(pair.GetOwnerName())
}

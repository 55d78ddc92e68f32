package privacy

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/lists"
)

// LoadAudience returns a pair for each member who has an open conversation with the owner and can see them.
func (s *Service) LoadAudience(db *gorm.DB, ownerID uuid.UUID) ([]Pair, error) {
	pairs, err := s.LoadConversationPartners(db, ownerID)
	return slices.DeleteFunc(pairs, isOwnerHidden), err
}

// LoadOnlineAudience is LoadAudience for the members who are connected, who are usually few.
func (s *Service) LoadOnlineAudience(ctx context.Context, ownerID uuid.UUID) ([]Pair, error) {
	db := s.DB.WithContext(ctx)
	partnerIDs, err := listPartnerIDs(db, ownerID)
	if err != nil {
		return nil, err
	}
	isOnline := s.Events.Presence.FindOnline(ctx, partnerIDs...)
	pairs, err := s.loadPairsWithViewers(db, ownerID, slices.DeleteFunc(partnerIDs, func(partnerID uuid.UUID) bool { return !isOnline[partnerID] }))
	return slices.DeleteFunc(pairs, isOwnerHidden), err
}

// LoadConversationPartners returns a pair for each open conversation of the owner, with the partner as the viewer.
func (s *Service) LoadConversationPartners(db *gorm.DB, ownerID uuid.UUID) ([]Pair, error) {
	partnerIDs, err := listPartnerIDs(db, ownerID)
	if err != nil {
		return nil, err
	}
	return s.loadPairsWithViewers(db, ownerID, partnerIDs)
}

func (s *Service) loadPairsWithViewers(db *gorm.DB, ownerID uuid.UUID, viewerIDs []uuid.UUID) ([]Pair, error) {
	if len(viewerIDs) == 0 {
		return nil, nil
	}
	access, err := s.LoadAccessContext(db, ownerID, viewerIDs)
	if err != nil {
		return nil, err
	}
	return lists.Map(viewerIDs, func(viewerID uuid.UUID) Pair { return access[viewerID].Reverse() }), nil
}

func listPartnerIDs(db *gorm.DB, ownerID uuid.UUID) ([]uuid.UUID, error) {
	var partnerIDs []uuid.UUID
	err := db.Raw(`
		SELECT b_user_id FROM conversations WHERE a_user_id = ? AND ended_at IS NULL
		UNION ALL
		SELECT a_user_id FROM conversations WHERE b_user_id = ? AND ended_at IS NULL`, ownerID, ownerID).Scan(&partnerIDs).Error
	return partnerIDs, err
}

func isOwnerHidden(pair Pair) bool {
	return !pair.CanViewProfile()
}

package privacy

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/database"
)

// AccessContext maps an owner's id to the Pair of one viewer with that owner. The viewer is among the owners.
type AccessContext map[uuid.UUID]Pair

// LoadAccessContext loads the viewer's pairs with all of ownerIDs in one query.
func (s *Service) LoadAccessContext(db *gorm.DB, viewerID uuid.UUID, ownerIDs []uuid.UUID) (AccessContext, error) {
	return s.runAccessQuery(db, viewerID, pq.Array(append(slices.Clone(ownerIDs), viewerID)))
}

// LoadPair loads one pair. A missing owner gives the zero Pair.
func (s *Service) LoadPair(db *gorm.DB, viewerID, ownerID uuid.UUID) (Pair, error) {
	access, err := s.LoadAccessContext(db, viewerID, []uuid.UUID{ownerID})
	return access[ownerID], err
}

// LoadVisiblePair is LoadPair that fails with apperror.ErrNotFound unless the viewer can see the owner.
func (s *Service) LoadVisiblePair(db *gorm.DB, viewerID, ownerID uuid.UUID) (Pair, error) {
	pair, err := s.LoadPair(db, viewerID, ownerID)
	if err == nil && !pair.CanViewProfile() {
		return Pair{}, apperror.ErrNotFound
	}
	return pair, err
}

// LoadMember loads one member.
func (s *Service) LoadMember(db *gorm.DB, userID uuid.UUID) (Member, error) {
	pair, err := s.LoadPair(db, userID, userID)
	return pair.Owner.Member, err
}

// LoadConversationPair loads the viewer's pair with the other member of a conversation that the viewer may open.
func (s *Service) LoadConversationPair(db *gorm.DB, viewerID, conversationID uuid.UUID) (Pair, error) {
	access, err := s.runAccessQuery(db, viewerID,
		gorm.Expr("(SELECT ARRAY[a_user_id, b_user_id] FROM conversations WHERE id = ?)::uuid[]", conversationID))
	if err != nil {
		return Pair{}, err
	}
	for _, pair := range access {
		if pair.Conversation.ID == conversationID && pair.CanOpenConversation() {
			return pair, nil
		}
	}
	return Pair{}, apperror.ErrNotFound
}

// LoadAudience returns a pair for each member who has an open conversation with the owner and can see them.
func (s *Service) LoadAudience(db *gorm.DB, ownerID uuid.UUID) ([]Pair, error) {
	pairs, err := s.LoadConversationPartners(db, ownerID)
	return slices.DeleteFunc(pairs, func(pair Pair) bool { return !pair.CanViewProfile() }), err
}

// LoadConversationPartners returns a pair for each open conversation of the owner, with the partner as the viewer.
func (s *Service) LoadConversationPartners(db *gorm.DB, ownerID uuid.UUID) ([]Pair, error) {
	var partnerIDs []uuid.UUID
	err := db.Raw(`
		SELECT b_user_id FROM conversations WHERE a_user_id = ? AND ended_at IS NULL
		UNION ALL
		SELECT a_user_id FROM conversations WHERE b_user_id = ? AND ended_at IS NULL`, ownerID, ownerID).Scan(&partnerIDs).Error
	if err != nil || len(partnerIDs) == 0 {
		return nil, err
	}
	access, err := s.LoadAccessContext(db, ownerID, partnerIDs)
	if err != nil {
		return nil, err
	}
	pairs := make([]Pair, len(partnerIDs))
	for index, partnerID := range partnerIDs {
		pairs[index] = access[partnerID].Reverse()
	}
	return pairs, nil
}

func (s *Service) runAccessQuery(db *gorm.DB, viewerID uuid.UUID, memberIDs any) (AccessContext, error) {
	rows, err := database.ScanRows[accessRow](db.Raw(accessQuery, viewerID, memberIDs))
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	viewerIndex := slices.IndexFunc(rows, func(row accessRow) bool { return row.Member.ID == viewerID })
	if viewerIndex < 0 {
		return AccessContext{}, nil
	}
	viewer := rows[viewerIndex].Member.evaluateAt(now)

	access := make(AccessContext, len(rows))
	for _, row := range rows {
		access[row.Member.ID] = Pair{
			Viewer:       Party{Member: viewer, Actions: row.ViewerActions},
			Owner:        Party{Member: row.Member.evaluateAt(now), Actions: row.OwnerActions},
			Conversation: row.Conversation,
			FirstMoverID: row.FirstMoverID,
			Now:          now,
		}
	}
	return access, nil
}

// evaluateAt applies the end of a suspension or of Plus, neither of which waits for a write.
func (m Member) evaluateAt(now time.Time) Member {
	m.IsActive = m.GetStatus(now) == apitypes.AccountStatusActive
	m.HasPlus = billing.HasPlus(m.PlusEndsAt, now)
	if !m.HasPlus {
		m.Settings = removePlusSettings(m.Settings)
	}
	return m
}

package privacy

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/database"
	"kurinji/server/internal/lists"
)

// AccessContext maps an owner's id to the Pair of one viewer with that owner. The viewer is among the owners.
type AccessContext map[uuid.UUID]Pair

// LoadAccessContext loads the viewer's pairs with all of ownerIDs in one query.
func (s *Service) LoadAccessContext(db *gorm.DB, viewerID uuid.UUID, ownerIDs []uuid.UUID) (AccessContext, error) {
	pairs, err := s.runAccessQuery(db.Raw(memberAccessQuery, viewerID, pq.Array(append(slices.Clone(ownerIDs), viewerID))))
	access := make(AccessContext, len(pairs))
	for _, pair := range pairs {
		access[pair.Owner.ID] = pair
	}
	return access, err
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
func (s *Service) LoadConversationPair(viewerID, conversationID uuid.UUID) (Pair, error) {
	pair, err := s.conversationPairs.Call(conversationID, s.loadConversationPairs)
	if err != nil {
		return Pair{}, err
	}
	if pair.Owner.ID == viewerID {
		pair = pair.Reverse()
	}
	if pair.Viewer.ID != viewerID || !pair.CanOpenConversation() {
		return Pair{}, apperror.ErrNotFound
	}
	return pair, nil
}

func (s *Service) loadConversationPairs(ctx context.Context, conversationIDs []uuid.UUID) (map[uuid.UUID]Pair, error) {
	pairs, err := s.runAccessQuery(s.DB.WithContext(ctx).Raw(conversationAccessQuery, pq.Array(conversationIDs)))
	pairsByConversation := make(map[uuid.UUID]Pair, len(conversationIDs))
	for _, pair := range pairs {
		if pair.HasConversation() {
			pairsByConversation[pair.Conversation.ID] = pair
		}
	}
	return pairsByConversation, err
}

// runAccessQuery returns a pair for each row of query. Each viewer is also the member of one row.
func (s *Service) runAccessQuery(query *gorm.DB) ([]Pair, error) {
	rows, err := database.ScanRows[accessRow](query)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	members := make(map[uuid.UUID]Member, len(rows))
	for _, row := range rows {
		members[row.Member.ID] = row.Member.evaluateAt(now)
	}
	return lists.Map(rows, func(row accessRow) Pair {
		return Pair{
			Viewer:       Party{Member: members[row.ViewerID], Actions: row.ViewerActions},
			Owner:        Party{Member: members[row.Member.ID], Actions: row.OwnerActions},
			Conversation: row.Conversation,
			FirstMoverID: row.FirstMoverID,
			Now:          now,
		}
	}), nil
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

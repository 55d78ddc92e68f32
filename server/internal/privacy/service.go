// Package privacy holds each access rule once: who sees a profile, which photo variant, and who may write.
// It loads the facts for one viewer and a batch of owners in one query and decides with pure functions,
// so Discover and a single photo request share one implementation. It also owns the privacy settings.
package privacy

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/batching"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/keyring"
)

// The reasons for which a member cannot browse.
var (
	ErrProfileRequired = apperror.New(apitypes.ErrorCodeProfileRequired, "the caller's profile is missing or unpublished")
	ErrPhotoRequired   = apperror.New(apitypes.ErrorCodePhotoRequired, "the caller has no public or blurred photo")
	errProfilePaused   = apperror.New(apitypes.ErrorCodeProfilePaused, "the caller's profile is paused")
)

// Service loads access facts and owns the privacy settings, contact hashes and denylist.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Keyring *keyring.Keyring
	Events  *events.Bus

	conversationPairs batching.Batcher[uuid.UUID, Pair]
}

// PairUpdate writes about two members. It adds to batch whatever should be published after the commit.
type PairUpdate func(tx *gorm.DB, pair Pair, batch *events.Batch) error

// UpdatePair runs update in a transaction that has locked both members, so pair cannot go stale.
func (s *Service) UpdatePair(ctx context.Context, viewerID, ownerID uuid.UUID, update PairUpdate) error {
	var batch events.Batch
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockPair(tx, viewerID, ownerID); err != nil {
			return err
		}
		pair, err := s.LoadPair(tx, viewerID, ownerID)
		if err != nil {
			return err
		}
		return update(tx, pair, &batch)
	})
	if err == nil {
		s.Events.Publish(&batch)
	}
	return err
}

// UpdateVisiblePair is UpdatePair for an action on another member whom the viewer must be able to see.
func (s *Service) UpdateVisiblePair(ctx context.Context, viewerID, ownerID uuid.UUID, update PairUpdate) error {
	return s.UpdatePair(ctx, viewerID, ownerID, func(tx *gorm.DB, pair Pair, batch *events.Batch) error {
		if pair.IsSelf() || !pair.CanViewProfile() {
			return apperror.ErrNotFound
		}
		return update(tx, pair, batch)
	})
}

// NotifyAudience tells everyone who can see the owner in a conversation to fetch the profile again.
func (s *Service) NotifyAudience(ctx context.Context, ownerID uuid.UUID) error {
	audience, err := s.LoadAudience(s.DB.WithContext(ctx), ownerID)
	if err != nil {
		return err
	}
	var batch events.Batch
	for _, pair := range audience {
		batch.AddMemberChanged(pair.Viewer.ID, ownerID)
	}
	s.Events.Publish(&batch)
	return nil
}

package photo

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/push"
)

var errRequestRefused = apperror.New(apitypes.ErrorCodePhotoRequestRefused, "the caller cannot request this member's private photos")

// RequestAccess asks the owner for their private photos. Repeating a pending request changes nothing.
func (s *Service) RequestAccess(ctx context.Context, viewerID, ownerID uuid.UUID) error {
	return s.Privacy.UpdateVisiblePair(ctx, viewerID, ownerID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		if err := pair.Viewer.CheckCanBrowse(); err != nil {
			return err
		}
		photos, err := ListPhotos(tx, ownerID)
		if err != nil {
			return err
		}
		action := pair.GetPhotoRequestAction()
		if action == apitypes.PhotoRequestActionNone || !slices.ContainsFunc(photos, IsPrivate) {
			return errRequestRefused
		}
		if action != apitypes.PhotoRequestActionRequest {
			return nil
		}

		pair.Viewer.HasRequestedPhotos = true
		if pair.Reverse().CanViewProfile() {
			batch.AddResourceChanged(ownerID, apitypes.ResourcePhotoAccess)
			batch.AddPush(ownerID, viewerID, push.KindActivity)
		}
		return storeAccess(tx, pair, apitypes.PhotoAccessStatePending, model.PhotoAccessSourceRequest)
	})
}

// SetAccess stores the owner's decision about a viewer who has asked, or with whom the contact is established.
func (s *Service) SetAccess(ctx context.Context, ownerID, viewerID uuid.UUID, state apitypes.PhotoAccessState) error {
	return s.Privacy.UpdatePair(ctx, viewerID, ownerID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		// Revoking works even when the viewer has since hidden from the owner.
		isRevocation := pair.Viewer.PhotoAccess == apitypes.PhotoAccessStateGranted && state == apitypes.PhotoAccessStateRevoked
		isKnown := pair.Reverse().CanViewProfile() && (pair.Viewer.PhotoAccess != "" || pair.IsEstablished())
		if !isRevocation && !isKnown {
			return apperror.ErrNotFound
		}
		return changeAccess(tx, pair, state, model.PhotoAccessSourceRequest, batch)
	})
}

// EndAccess revokes access and denies requests in both directions, after an unmatch or a block.
// It deletes no row, or a viewer could erase the owner's earlier decision by blocking and unblocking.
func EndAccess(tx *gorm.DB, pair privacy.Pair) error {
	return tx.Exec(`
		UPDATE photo_accesses SET state = CASE state WHEN 'granted' THEN 'revoked' ELSE 'denied' END, updated_at = ?
		WHERE (owner_id, viewer_id) IN ((?, ?), (?, ?)) AND state IN ('granted', 'pending')`,
		pair.Now, pair.Owner.ID, pair.Viewer.ID, pair.Viewer.ID, pair.Owner.ID).Error
}

// changeAccess stores a decision and updates the open screens of both members.
func changeAccess(tx *gorm.DB, pair privacy.Pair, state apitypes.PhotoAccessState, source model.PhotoAccessSource, batch *events.Batch) error {
	wasVisible := pair.CanViewProfile()
	pair.Viewer.PhotoAccess = state
	if wasVisible || pair.CanViewProfile() {
		batch.AddMemberChanged(pair.Viewer.ID, pair.Owner.ID)
	}
	batch.AddResourceChanged(pair.Owner.ID, apitypes.ResourcePhotoAccess)
	return storeAccess(tx, pair, state, source)
}

func storeAccess(tx *gorm.DB, pair privacy.Pair, state apitypes.PhotoAccessState, source model.PhotoAccessSource) error {
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.PhotoAccess{
		OwnerID:     pair.Owner.ID,
		ViewerID:    pair.Viewer.ID,
		State:       state,
		Source:      source,
		IsRequested: pair.Viewer.HasRequestedPhotos,
		WasGranted:  pair.Viewer.WasGrantedPhotos || state == apitypes.PhotoAccessStateGranted,
		WasDenied:   pair.Viewer.WasDeniedPhotos || state == apitypes.PhotoAccessStateDenied,
		UpdatedAt:   pair.Now,
	}).Error
}

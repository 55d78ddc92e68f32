package profile

import (
	"context"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/privacy"
)

// ListPhotoAccess returns a page of the members whose access to the owner's private photos is in the given state.
func (s *Service) ListPhotoAccess(ctx context.Context, ownerID uuid.UUID, params apitypes.ListPhotoAccessParams) (apitypes.PhotoAccessPage, error) {
	entries, nextCursor, err := s.newPhotoAccessList(ctx, ownerID, params.State).ReadPage(s.Keyring, params.Cursor)
	if err != nil {
		return apitypes.PhotoAccessPage{}, err
	}
	summaries, err := BuildSummaries(s.DB.WithContext(ctx), privacy.ListVisiblePairs(entries))
	items := lists.Map(entries, func(entry privacy.Entry[model.PhotoAccess]) apitypes.PhotoAccessEntry {
		return apitypes.PhotoAccessEntry{
			UserID:      entry.Row.ViewerID,
			Member:      summaries[entry.Row.ViewerID],
			IsAutomatic: entry.Row.Source == model.PhotoAccessSourceAuto,
			UpdatedAt:   entry.Row.UpdatedAt,
		}
	})
	return apitypes.PhotoAccessPage{Items: items, NextCursor: nextCursor}, err
}

// CountPhotoRequests returns the number of pending requests that the owner can see.
func (s *Service) CountPhotoRequests(ctx context.Context, ownerID uuid.UUID) (int, error) {
	return s.newPhotoAccessList(ctx, ownerID, apitypes.PhotoAccessStatePending).Count()
}

func (s *Service) newPhotoAccessList(ctx context.Context, ownerID uuid.UUID, state apitypes.PhotoAccessState) privacy.List[model.PhotoAccess] {
	db := s.DB.WithContext(ctx)
	// Someone who hides from the owner keeps a grant, so the owner must still be able to find and revoke it.
	isListed := func(pair privacy.Pair) bool {
		return pair.CanViewProfile() || state == apitypes.PhotoAccessStateGranted
	}
	return privacy.List[model.PhotoAccess]{
		Query:         db.Where("owner_id = ? AND state = ?", ownerID, state),
		TimeColumn:    "updated_at",
		IDColumn:      "viewer_id",
		ExtraRowCount: 6,
		GetKey: func(access model.PhotoAccess) pagination.Key {
			return pagination.Key{Time: access.UpdatedAt, ID: access.ViewerID}
		},
		Convert: privacy.FilterRows(s.Privacy, db, ownerID, func(access model.PhotoAccess) uuid.UUID { return access.ViewerID }, isListed),
	}
}

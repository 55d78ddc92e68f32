package photo

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
)

// Image is a JPEG file. Only a public one may be cached.
type Image struct {
	Data     []byte
	IsPublic bool
}

// ReadImage returns the variant of a photo that the viewer may see. A locked photo is not found.
func (s *Service) ReadImage(ctx context.Context, viewerID, photoID uuid.UUID, params apitypes.GetPhotoParams) (Image, error) {
	db := s.DB.WithContext(ctx)
	var photo model.Photo
	if err := db.Take(&photo, "id = ?", photoID).Error; err != nil {
		return Image{}, err
	}
	pair, err := s.Privacy.LoadVisiblePair(db, viewerID, photo.UserID)
	if err != nil {
		return Image{}, err
	}
	variant := pair.GetPhotoVariant(photo.Visibility)
	if variant == apitypes.PhotoVariantLocked {
		return Image{}, apperror.ErrNotFound
	}

	key := photo.BlurKey
	if variant == apitypes.PhotoVariantClear && (params.Variant == nil || *params.Variant == variant) {
		key = GetClearKey(photo, *cmp.Or(params.Size, new(apitypes.PhotoSizeFull)))
	}
	data, err := s.Store.Read(ctx, key)
	return Image{Data: data, IsPublic: photo.Visibility == apitypes.PhotoVisibilityPublic}, err
}

// ReadClearImage returns a photo at full size with no privacy check, for staff and for the owner's export.
func (s *Service) ReadClearImage(ctx context.Context, photo model.Photo) ([]byte, error) {
	return s.Store.Read(ctx, GetClearKey(photo, apitypes.PhotoSizeFull))
}

// ReadCoverBlur returns the blur copy of the owner's first photo that is not private.
func (s *Service) ReadCoverBlur(ctx context.Context, ownerID uuid.UUID) ([]byte, error) {
	photos, err := ListPhotos(s.DB.WithContext(ctx), ownerID)
	if err != nil {
		return nil, err
	}
	for _, photo := range photos {
		if !IsPrivate(photo) {
			return s.Store.Read(ctx, photo.BlurKey)
		}
	}
	return nil, apperror.ErrNotFound
}

// LoadMemberPhotos returns each owner's photos as the pair's viewer sees them, locked ones last.
func LoadMemberPhotos(db *gorm.DB, pairs []privacy.Pair) (map[uuid.UUID][]apitypes.MemberPhoto, error) {
	if len(pairs) == 0 {
		return nil, nil
	}
	photos, err := database.ScanRows[model.Photo](db.Raw(
		"SELECT id, user_id, visibility FROM photos WHERE user_id = ANY (?) ORDER BY sort_order", pq.Array(privacy.ListOwnerIDs(pairs))))
	if err != nil {
		return nil, err
	}
	photosByOwner := make(map[uuid.UUID][]apitypes.MemberPhoto, len(pairs))
	for _, pair := range pairs {
		photosByOwner[pair.Owner.ID] = maskPhotos(pair, photos)
	}
	return photosByOwner, nil
}

func maskPhotos(pair privacy.Pair, photos []model.Photo) []apitypes.MemberPhoto {
	visible, locked := []apitypes.MemberPhoto{}, []apitypes.MemberPhoto{}
	for _, photo := range photos {
		if photo.UserID != pair.Owner.ID {
			continue
		}
		if variant := pair.GetPhotoVariant(photo.Visibility); variant == apitypes.PhotoVariantLocked {
			locked = append(locked, apitypes.MemberPhoto{Variant: variant})
		} else {
			visible = append(visible, apitypes.MemberPhoto{ID: new(photo.ID), Variant: variant, IsPublic: photo.Visibility == apitypes.PhotoVisibilityPublic})
		}
	}
	return append(visible, locked...)
}

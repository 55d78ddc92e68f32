package photo

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/media"
	"kurinji/server/internal/model"
)

const maxPhotoCount = 6

var errPhotoLimit = apperror.ForField("image", apitypes.ErrorCodePhotoLimit, fmt.Sprintf("a profile holds at most %d photos", maxPhotoCount))

// Upload is a photo as the app sends it. Visibility and ClientID may be empty.
type Upload struct {
	Image      []byte
	Visibility apitypes.PhotoVisibility
	ClientID   string
}

// Upload adds a photo after the member's others. A repeated ClientID returns the photo that it already made.
func (s *Service) Upload(ctx context.Context, userID uuid.UUID, upload Upload) (apitypes.OwnPhoto, error) {
	variants, err := media.CreateVariants(ctx, upload.Image)
	if err != nil {
		return apitypes.OwnPhoto{}, err
	}
	photo := model.Photo{
		ID:         uuid.New(),
		UserID:     userID,
		ClientID:   cmp.Or(upload.ClientID, uuid.NewString()),
		StorageKey: media.NewKey(),
		BlurKey:    media.NewKey(),
		Visibility: cmp.Or(upload.Visibility, apitypes.PhotoVisibilityBlurredUntilMatch),
		CreatedAt:  s.Clock.Now(),
	}
	if err := s.Store.Stage(ctx, MapObjects(photo, variants)); err != nil {
		return apitypes.OwnPhoto{}, err
	}

	err = database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		photo, err = s.insertPhoto(tx, photo)
		return err
	})
	return toOwnPhoto(photo), err
}

func (s *Service) insertPhoto(tx *gorm.DB, photo model.Photo) (model.Photo, error) {
	// The account can have been deleted while the image was being converted.
	owner, err := s.Privacy.LoadMember(tx, photo.UserID)
	if err != nil || !owner.IsActive {
		return photo, cmp.Or[error](err, apperror.ErrNotFound)
	}
	photos, err := ListPhotos(tx, photo.UserID)
	if err != nil {
		return photo, err
	}
	for _, existing := range photos {
		if existing.ClientID == photo.ClientID {
			return existing, nil
		}
	}
	if len(photos) >= maxPhotoCount {
		return photo, errPhotoLimit
	}
	photo.SortOrder = len(photos)
	if err := tx.Create(&photo).Error; err != nil {
		return photo, err
	}
	return photo, s.Store.Keep(tx, listKeys(photo)...)
}

package photo

import (
	"maps"
	"slices"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/media"
	"kurinji/server/internal/model"
)

// MapObjects returns the stored files of a photo by key.
func MapObjects(photo model.Photo, variants media.Variants) map[string][]byte {
	return map[string][]byte{
		GetClearKey(photo, apitypes.PhotoSizeFull):      variants.Full,
		GetClearKey(photo, apitypes.PhotoSizeCard):      variants.Card,
		GetClearKey(photo, apitypes.PhotoSizeThumbnail): variants.Thumbnail,
		photo.BlurKey: variants.Blur,
	}
}

// GetClearKey returns the key of one clear size of a photo.
func GetClearKey(photo model.Photo, size apitypes.PhotoSize) string {
	return photo.StorageKey + "-" + string(size)
}

func listKeys(photo model.Photo) []string {
	return slices.Collect(maps.Keys(MapObjects(photo, media.Variants{})))
}

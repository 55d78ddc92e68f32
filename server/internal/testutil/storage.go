package testutil

import (
	"bytes"
	"context"
	"crypto/rand"
	"image"
	"image/jpeg"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
)

// NewJPEG returns a unique image. It is wide and flat, because the cost of its blur copy grows with its height.
func NewJPEG(t require.TestingT) []byte {
	picture := image.NewGray(image.Rect(0, 0, 120, 2))
	_, err := rand.Read(picture.Pix)
	require.NoError(t, err)
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, picture, nil))
	return file.Bytes()
}

// ListStoredFiles returns the files in the bucket "photos" or "selfies".
func (s *Server) ListStoredFiles(t require.TestingT, bucket string) []string {
	paths, err := filepath.Glob(filepath.Join(s.storageDirectory, bucket, "*", "*"))
	require.NoError(t, err)
	return paths
}

// ReadBlurCopy returns a photo's blur copy from storage.
func (s *Server) ReadBlurCopy(t require.TestingT, photoID uuid.UUID) []byte {
	return s.readPhotoObject(t, photoID, func(stored model.Photo) string { return stored.BlurKey })
}

// ReadClearCopy returns a photo at full size from storage.
func (s *Server) ReadClearCopy(t require.TestingT, photoID uuid.UUID) []byte {
	return s.readPhotoObject(t, photoID, func(stored model.Photo) string { return photo.GetClearKey(stored, apitypes.PhotoSizeFull) })
}

func (s *Server) readPhotoObject(t require.TestingT, photoID uuid.UUID, getKey func(model.Photo) string) []byte {
	var stored model.Photo
	require.NoError(t, s.DB.Take(&stored, "id = ?", photoID).Error)
	data, err := s.PhotoStore.Read(context.Background(), getKey(stored))
	require.NoError(t, err)
	return data
}

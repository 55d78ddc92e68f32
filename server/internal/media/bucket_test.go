package media_test

import (
	"errors"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apperror"
	"kurinji/server/internal/media"
	"kurinji/server/internal/testutil"
)

// newServerOnS3 also returns a function that counts the objects in a bucket.
func newServerOnS3(t *testing.T) (*testutil.Server, func(bucket string) int) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, errors.Join(backend.CreateBucket("photos"), backend.CreateBucket("selfies")))
	service := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(service.Close)
	server := testutil.NewServer(t,
		testutil.WithSetting("PHOTO_STORAGE", "s3://photos"),
		testutil.WithSetting("SELFIE_STORAGE", "s3://selfies"),
		testutil.WithSetting("S3_ENDPOINT", service.URL),
		testutil.WithSetting("S3_ACCESS_KEY_ID", "key"),
		testutil.WithSetting("S3_SECRET_ACCESS_KEY", "secret"))
	return server, func(bucket string) int {
		objects, err := backend.ListBucket(bucket, nil, gofakes3.ListBucketPage{})
		require.NoError(t, err)
		return len(objects.Contents)
	}
}

func TestS3ServesAnUploadedPhoto(t *testing.T) {
	server, _ := newServerOnS3(t)
	owner := server.CreateMember(t)

	response := owner.MustCall(t, "getPhoto", owner.PhotoID)

	assert.Equal(t, decodeJPEG(t, testutil.NewJPEG(t)).Bounds(), decodeJPEG(t, response.Body).Bounds())
}

func TestS3BucketsAreEmptiedByADeletion(t *testing.T) {
	server, countObjects := newServerOnS3(t)
	member := server.CreateMember(t)
	member.SubmitSelfie(t)
	require.Equal(t, []int{4, 1}, []int{countObjects("photos"), countObjects("selfies")})

	member.MustCall(t, "deleteAccount")

	server.WaitForTasks(t)
	assert.Zero(t, countObjects("photos")+countObjects("selfies"))
}

func TestS3ReportsAMissingObjectAsNotFound(t *testing.T) {
	server, _ := newServerOnS3(t)

	_, err := server.PhotoStore.Read(t.Context(), media.NewKey())

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestDirectoryBucketIsClosedToOtherUsers(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "photos")

	_, err := media.OpenBucket(t.Context(), directory, media.S3Settings{})

	require.NoError(t, err)
	info, err := os.Stat(directory)
	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o700), info.Mode().Perm())
}

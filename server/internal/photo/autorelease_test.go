package photo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/testutil"
)

var (
	onMatch          = testutil.JSON{"autoRelease": "on_match"}
	afterTwoMessages = testutil.JSON{"autoRelease": "after_messages", "autoReleaseN": 2, "contactRule": "anyone"}
)

func TestOnMatchReleasesOnlyTheOwnersPhotos(t *testing.T) {
	album := newPrivateAlbum(t, onMatch)
	viewerPhotoID := album.viewer.UploadPrivatePhoto(t)

	album.owner.MatchWith(t, album.viewer)

	assert.True(t, album.isUnlocked(t))
	assert.True(t, album.owner.ListPhotoAccess(t, apitypes.PhotoAccessStateGranted)[0].IsAutomatic)
	assert.Equal(t, apitypes.PhotoVariantLocked, album.owner.GetPhotoVariant(t, viewerPhotoID))
}

func TestOnMatchIsNotRetroactive(t *testing.T) {
	album := newPrivateAlbum(t, testutil.JSON{})
	album.owner.MatchWith(t, album.viewer)

	album.owner.UpdatePrivacy(t, onMatch)
	album.viewer.Like(t, album.owner)

	assert.False(t, album.isUnlocked(t))
}

func TestAutoReleaseNeverOverridesTheOwnersDecision(t *testing.T) {
	for _, state := range []apitypes.PhotoAccessState{apitypes.PhotoAccessStateDenied, apitypes.PhotoAccessStateRevoked} {
		t.Run(string(state), func(t *testing.T) {
			album := newPrivateAlbum(t, onMatch)
			album.decideRequest(t, state)

			album.owner.MatchWith(t, album.viewer)

			assert.False(t, album.isUnlocked(t))
		})
	}
}

func TestAskingAgainDoesNotLetAutoReleaseOverrideADenial(t *testing.T) {
	album := newPrivateAlbum(t, afterTwoMessages)
	album.decideRequest(t, apitypes.PhotoAccessStateDenied)
	album.viewer.WriteTo(t, album.owner, "Please?")
	album.owner.WriteTo(t, album.viewer, "No")
	album.server.Clock.Advance(30 * testutil.Day)
	require.Empty(t, album.requestAccess(t).Code)

	album.viewer.WriteTo(t, album.owner, "And now?")

	assert.False(t, album.isUnlocked(t))
}

func TestAfterMessagesWaitsUntilTheOwnerHasWritten(t *testing.T) {
	album := newPrivateAlbum(t, afterTwoMessages)
	for range 3 {
		album.viewer.WriteTo(t, album.owner, "Hello?")
	}
	require.False(t, album.isUnlocked(t))

	album.owner.WriteTo(t, album.viewer, "Hello")

	assert.True(t, album.isUnlocked(t))
}

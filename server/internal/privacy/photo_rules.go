package privacy

import (
	"time"

	"kurinji/server/internal/apitypes"
)

const photoRequestCooldown = 30 * 24 * time.Hour

// GetPhotoVariant returns the form in which a viewer who can view the profile gets a photo.
func (p Pair) GetPhotoVariant(visibility apitypes.PhotoVisibility) apitypes.PhotoVariant {
	switch {
	case p.IsSelf(), visibility == apitypes.PhotoVisibilityPublic:
		return apitypes.PhotoVariantClear
	case visibility == apitypes.PhotoVisibilityBlurredUntilMatch && p.IsMatched():
		return apitypes.PhotoVariantClear
	case visibility == apitypes.PhotoVisibilityBlurredUntilMatch:
		return apitypes.PhotoVariantBlurred
	case p.Viewer.PhotoAccess == apitypes.PhotoAccessStateGranted:
		return apitypes.PhotoVariantClear
	default:
		return apitypes.PhotoVariantLocked
	}
}

// GetPhotoRequestAction returns what the viewer can do about the owner's private photos.
func (p Pair) GetPhotoRequestAction() apitypes.PhotoRequestAction {
	switch access := p.Viewer.PhotoAccess; {
	case access == apitypes.PhotoAccessStateGranted:
		return apitypes.PhotoRequestActionGranted
	case access == apitypes.PhotoAccessStatePending:
		return apitypes.PhotoRequestActionPending
	case access == apitypes.PhotoAccessStateRevoked:
		return apitypes.PhotoRequestActionNone
	case access == apitypes.PhotoAccessStateDenied && p.Now.Sub(p.Viewer.PhotoAccessUpdatedAt) < photoRequestCooldown:
		return apitypes.PhotoRequestActionNone
	default:
		return apitypes.PhotoRequestActionRequest
	}
}

package photo

import (
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
)

// ReleaseOnMatch applies both members' on_match rules to a new match.
func ReleaseOnMatch(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
	return releaseWhere(tx, pair, batch, func(direction privacy.Pair) bool {
		return canAutoRelease(direction, apitypes.AutoReleaseOnMatch)
	})
}

// ReleaseAfterMessage applies both members' after_messages rules. pair must include the new message.
// The owner must have written, so that nobody unlocks photos by writing alone.
func ReleaseAfterMessage(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
	return releaseWhere(tx, pair, batch, func(direction privacy.Pair) bool {
		return canAutoRelease(direction, apitypes.AutoReleaseAfterMessages) && direction.HasOwnerWritten() &&
			direction.Conversation.MessageCount >= direction.Owner.Settings.AutoReleaseN
	})
}

// IsAwaitingMessages reports whether a message between the two could still release either one's photos.
func IsAwaitingMessages(pair privacy.Pair) bool {
	return canAutoRelease(pair, apitypes.AutoReleaseAfterMessages) || canAutoRelease(pair.Reverse(), apitypes.AutoReleaseAfterMessages)
}

// canAutoRelease is false once the owner has decided, so a rule never overrides a denial or a revocation.
func canAutoRelease(pair privacy.Pair, rule apitypes.AutoRelease) bool {
	isUndecided := pair.Viewer.PhotoAccess == "" || pair.Viewer.PhotoAccess == apitypes.PhotoAccessStatePending
	return pair.Owner.Settings.AutoRelease == rule && isUndecided && !pair.Viewer.WasDeniedPhotos
}

func releaseWhere(tx *gorm.DB, pair privacy.Pair, batch *events.Batch, isDue func(privacy.Pair) bool) error {
	for _, direction := range []privacy.Pair{pair, pair.Reverse()} {
		if !isDue(direction) {
			continue
		}
		if err := changeAccess(tx, direction, apitypes.PhotoAccessStateGranted, model.PhotoAccessSourceAuto, batch); err != nil {
			return err
		}
	}
	return nil
}

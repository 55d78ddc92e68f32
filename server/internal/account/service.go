// Package account presents a member's account as a whole, and deletes, purges and exports it.
package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/auth"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/chat"
	"kurinji/server/internal/events"
	"kurinji/server/internal/match"
	"kurinji/server/internal/parallel"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
	"kurinji/server/internal/tasks"
	"kurinji/server/internal/verification"
)

// Service coordinates the features that hold a member's data.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Auth          *auth.Service
	Verifications *verification.Service
	Matches       *match.Service
	Chat          *chat.Service
	Profiles      *profile.Service
	Photos        *photo.Service
	Privacy       *privacy.Service
	Billing       *billing.Service
	Events        *events.Bus
	Tasks         *tasks.Queue
}

// GetMe returns the user's account, profile, photos, privacy settings and plan.
func (s *Service) GetMe(ctx context.Context, userID uuid.UUID) (apitypes.Me, error) {
	user, err := s.Auth.GetUser(ctx, userID)
	if err != nil {
		return apitypes.Me{}, err
	}
	ownProfile, profileErr := s.Profiles.FindOwnProfile(ctx, userID)
	photos, photosErr := s.Photos.ListOwnPhotos(ctx, userID)
	settings, settingsErr := s.Privacy.GetSettings(ctx, userID)
	subscription, subscriptionErr := s.Billing.GetSubscription(ctx, userID)
	return apitypes.Me{
		ID: user.ID, Role: user.Role, Email: user.Email, Phone: user.Phone, Locale: user.Locale, IsPushEnabled: user.IsPushEnabled,
		Profile: ownProfile, Photos: photos, Privacy: settings, Subscription: subscription,
	}, errors.Join(profileErr, photosErr, settingsErr, subscriptionErr)
}

// GetCounts returns the numbers on the member's tab bar. Each needs its own privacy checks, so they are counted concurrently.
func (s *Service) GetCounts(ctx context.Context, userID uuid.UUID) (apitypes.Counts, error) {
	var counts apitypes.Counts
	err := parallel.Run(
		func() (err error) { counts.LikeCount, err = s.Matches.CountReceivedLikes(ctx, userID); return err },
		func() (err error) {
			counts.UnreadConversationCount, err = s.Chat.CountUnreadConversations(ctx, userID)
			return err
		},
		func() (err error) { counts.MessageRequestCount, err = s.Chat.CountRequests(ctx, userID); return err },
		func() (err error) {
			counts.PhotoRequestCount, err = s.Profiles.CountPhotoRequests(ctx, userID)
			return err
		})
	return counts, err
}

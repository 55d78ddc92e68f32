package profile

import (
	"cmp"
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
)

// GetMember returns the owner's profile and what the viewer can do with it.
func (s *Service) GetMember(ctx context.Context, viewerID, ownerID uuid.UUID) (apitypes.MemberDetail, error) {
	db := s.DB.WithContext(ctx)
	pair, err := s.Privacy.LoadVisiblePair(db, viewerID, ownerID)
	if err != nil {
		return apitypes.MemberDetail{}, err
	}
	card, err := buildCard(db, pair)
	if err != nil {
		return apitypes.MemberDetail{}, err
	}
	detail := apitypes.MemberDetail{
		Profile:             card,
		Presence:            s.LoadPresences(ctx, []privacy.Pair{pair})[ownerID],
		ContactAction:       pair.GetContactAction(),
		PhotoRequestAction:  pair.GetPhotoRequestAction(),
		IsLiked:             pair.Viewer.HasLiked,
		IsMatched:           pair.IsMatched(),
		HasAccessToMyPhotos: pair.Owner.PhotoAccess == apitypes.PhotoAccessStateGranted,
	}
	if pair.CanOpenConversation() {
		detail.ConversationID = &pair.Conversation.ID
	}
	return detail, nil
}

// Preview returns the member's own profile through the code that serves it to the given audience.
func (s *Service) Preview(ctx context.Context, userID uuid.UUID, audience apitypes.PreviewAudience) (apitypes.MemberProfile, error) {
	db := s.DB.WithContext(ctx)
	member, err := s.Privacy.LoadMember(db, userID)
	if err != nil {
		return apitypes.MemberProfile{}, err
	}
	return buildCard(db, privacy.NewPreviewPair(member, audience, s.Clock.Now()))
}

// BuildCards returns the profile of each pair's owner, in order. The pairs share one viewer, who can see them all.
func BuildCards(db *gorm.DB, pairs []privacy.Pair) ([]apitypes.MemberProfile, error) {
	cards := []apitypes.MemberProfile{}
	if len(pairs) == 0 {
		return cards, nil
	}
	viewerID := pairs[0].Viewer.ID
	profiles, err := LoadProfiles(db, append(privacy.ListOwnerIDs(pairs), viewerID))
	if err != nil {
		return nil, err
	}
	photos, err := photo.LoadMemberPhotos(db, pairs)
	if err != nil {
		return nil, err
	}
	for _, pair := range pairs {
		owner, exists := profiles[pair.Owner.ID]
		if !exists {
			continue
		}
		cards = append(cards, apitypes.MemberProfile{
			UserID:          owner.UserID,
			DisplayName:     owner.DisplayName,
			Age:             model.CalculateAge(owner.BirthDate, pair.Now),
			Gender:          owner.Gender,
			IsVerified:      owner.Verified,
			City:            getCity(owner.Location),
			DistanceKm:      getDistanceKm(pair),
			Intent:          owner.Intent,
			Languages:       owner.Languages,
			FamilyValues:    owner.FamilyValues,
			About:           owner.About,
			HeritageRegions: owner.HeritageRegions,
			Details:         toDetails(owner),
			Prompts:         owner.Prompts,
			Photos:          photos[owner.UserID],
			SharedTraits:    FindSharedTraits(profiles[viewerID].Traits, owner.Traits),
		})
	}
	return cards, nil
}

// LoadProfiles returns profiles by user id, with no privacy check.
func LoadProfiles(db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID]model.Profile, error) {
	var profiles []model.Profile
	err := db.Find(&profiles, "user_id = ANY (?)", pq.Array(userIDs)).Error
	profilesByID := make(map[uuid.UUID]model.Profile, len(profiles))
	for _, profile := range profiles {
		profilesByID[profile.UserID] = profile
	}
	return profilesByID, err
}

// BuildSummaries returns the name and cover photo of each pair's owner, whom the viewer must be able to see.
func BuildSummaries(db *gorm.DB, pairs []privacy.Pair) (map[uuid.UUID]*apitypes.MemberSummary, error) {
	photos, err := photo.LoadMemberPhotos(db, pairs)
	summaries := make(map[uuid.UUID]*apitypes.MemberSummary, len(pairs))
	for _, pair := range pairs {
		owner := pair.Owner
		summary := &apitypes.MemberSummary{
			UserID: owner.ID, DisplayName: owner.DisplayName, Age: model.CalculateAge(owner.BirthDate, pair.Now), IsVerified: owner.Verified,
		}
		if len(photos[owner.ID]) > 0 {
			summary.Photo = &photos[owner.ID][0]
		}
		summaries[owner.ID] = summary
	}
	return summaries, err
}

func buildCard(db *gorm.DB, pair privacy.Pair) (apitypes.MemberProfile, error) {
	cards, err := BuildCards(db, []privacy.Pair{pair})
	if err != nil || len(cards) == 0 {
		return apitypes.MemberProfile{}, cmp.Or[error](err, apperror.ErrNotFound)
	}
	return cards[0], nil
}

func getDistanceKm(pair privacy.Pair) *int {
	viewerPosition, ownerPosition := pair.Viewer.GetPosition(), pair.Owner.GetPosition()
	if viewerPosition == nil || ownerPosition == nil {
		return nil
	}
	return new(max(int(math.Round(viewerPosition.DistanceKm(*ownerPosition))), 1))
}

// Package seed fills an empty development database with fictional members, through the real features.
package seed

import (
	"context"
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/app"
	"kurinji/server/internal/config"
	"kurinji/server/internal/geo"
	"kurinji/server/internal/identifier"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
)

// TestLogins is printed when the development server starts.
const TestLogins = `
Test logins. The code appears here after you ask for one.
  yalini@example.com      member on Free, with likes, matches, requests and chats
  senthuran@example.com   member on Plus
  reviewer@example.com    verification console
  moderator@example.com   report console

`

const (
	day           = 24 * time.Hour
	historyLength = 6 * day
)

var (
	//go:embed members.json
	membersJSON []byte
	//go:embed photos
	photoFiles embed.FS
)

type member struct {
	Age         int
	IsVerified  bool
	ContactRule apitypes.ContactRule
	Profile     apitypes.ProfileInput
	Photos      []struct {
		File       string
		Visibility apitypes.PhotoVisibility
	}
}

// RunIfEmpty seeds a database that has no user. It uses an instance of its own, whose clock starts in the past.
func RunIfEmpty(ctx context.Context, settings config.Config, dependencies app.Dependencies) error {
	now := dependencies.Clock.Now()
	clock := clockwork.NewFakeClockAt(now.Add(-historyLength))
	dependencies.Clock = clock
	instance, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()
	if result := instance.DB.WithContext(ctx).Limit(1).Find(&model.User{}); result.Error != nil || result.RowsAffected > 0 {
		return result.Error
	}

	userIDs, err := createMembers(ctx, instance, now)
	if err != nil {
		return err
	}
	for _, role := range []apitypes.Role{apitypes.RoleReviewer, apitypes.RoleModerator} {
		if _, err := instance.Services.Auth.GrantStaffRole(ctx, string(role)+"@example.com", role); err != nil {
			return err
		}
	}
	for _, event := range listEvents(slices.Sorted(maps.Keys(userIDs))) {
		clock.Advance(clock.Until(now.Add(-event.age)))
		if err := event.action(ctx, instance, userIDs[event.actor], userIDs[event.target]); err != nil {
			return fmt.Errorf("event by %s: %w", event.actor, err)
		}
	}
	return nil
}

func createMembers(ctx context.Context, instance *app.App, now time.Time) (map[string]uuid.UUID, error) {
	var members []member
	if err := json.Unmarshal(membersJSON, &members); err != nil {
		return nil, err
	}
	userIDs := map[string]uuid.UUID{}
	var group errgroup.Group
	for _, member := range members {
		user := model.User{ID: uuid.New(), Role: apitypes.RoleMember, Locale: apitypes.LocaleEn, BirthDate: new(now.AddDate(-member.Age, -3, 0))}
		userIDs[member.Profile.DisplayName] = user.ID
		group.Go(func() error { return createMember(ctx, instance, user, member) })
	}
	return userIDs, group.Wait()
}

func createMember(ctx context.Context, instance *app.App, user model.User, member member) error {
	services := instance.Services
	email := identifier.Identifier{Kind: apitypes.IdentifierKindEmail, Value: strings.ToLower(member.Profile.DisplayName) + "@example.com"}
	city := geo.FindCityByName(member.Profile.City.Name, member.Profile.City.Country)
	err := errors.Join(
		services.Auth.CreateUser(ctx, user, email),
		services.Profiles.Save(ctx, user.ID, member.Profile),
		services.Profiles.UpdateCoordinates(ctx, user.ID, apitypes.Coordinates(city.Center)),
		services.Privacy.UpdateSettings(ctx, user.ID, apitypes.PrivacyUpdate{ContactRule: &member.ContactRule}))

	for _, entry := range member.Photos {
		image, readErr := photoFiles.ReadFile("photos/" + entry.File)
		uploaded, uploadErr := services.Photos.Upload(ctx, user.ID, photo.Upload{Image: image, Visibility: entry.Visibility})
		err = errors.Join(err, readErr, uploadErr)
		if member.IsVerified {
			err = errors.Join(err, photo.MarkReviewed(instance.DB.WithContext(ctx), user.ID, []uuid.UUID{uploaded.ID}))
		}
	}
	return errors.Join(err, services.Profiles.Publish(ctx, user.ID))
}

package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"kurinji/server/dev/fakes"
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/app"
	"kurinji/server/internal/chat"
	"kurinji/server/internal/model"
)

type action func(ctx context.Context, instance *app.App, actorID, targetID uuid.UUID) error

func buyPlus(ctx context.Context, instance *app.App, actorID, _ uuid.UUID) error {
	return instance.Services.Billing.SubmitReceipt(ctx, actorID, fakes.ActiveReceipt)
}

func recordVisit(ctx context.Context, instance *app.App, actorID, _ uuid.UUID) error {
	return instance.Services.Auth.RecordActivity(ctx, actorID)
}

func likeMember(ctx context.Context, instance *app.App, actorID, targetID uuid.UUID) error {
	_, err := instance.Services.Matches.Like(ctx, actorID, targetID)
	return err
}

func createMatch(ctx context.Context, instance *app.App, actorID, targetID uuid.UUID) error {
	return errors.Join(likeMember(ctx, instance, actorID, targetID), likeMember(ctx, instance, targetID, actorID))
}

func requestPhotos(ctx context.Context, instance *app.App, actorID, targetID uuid.UUID) error {
	return instance.Services.Photos.RequestAccess(ctx, actorID, targetID)
}

func markRead(ctx context.Context, instance *app.App, actorID, targetID uuid.UUID) error {
	pair, err := instance.Services.Privacy.LoadPair(instance.DB.WithContext(ctx), actorID, targetID)
	return errors.Join(err, instance.Services.Chat.MarkRead(ctx, actorID, pair.Conversation.ID, pair.Conversation.MessageCount))
}

func sendMessage(body string) action {
	return func(ctx context.Context, instance *app.App, actorID, targetID uuid.UUID) error {
		_, err := instance.Services.Chat.SendFirst(ctx, actorID, targetID, chat.Draft{ClientID: uuid.NewString(), Body: body})
		return errors.Join(err, instance.Services.Auth.RecordActivity(ctx, actorID))
	}
}

func updatePrivacy(update apitypes.PrivacyUpdate) action {
	return func(ctx context.Context, instance *app.App, actorID, _ uuid.UUID) error {
		return instance.Services.Privacy.UpdateSettings(ctx, actorID, update)
	}
}

func reportMember(reason apitypes.ReportReason, note string) action {
	return func(ctx context.Context, instance *app.App, actorID, targetID uuid.UUID) error {
		target := apitypes.MemberReference{Kind: apitypes.MemberReferenceKindMember, ID: targetID}
		return instance.Services.Moderation.Report(ctx, actorID, apitypes.ReportInput{Target: target, Reason: reason, Note: &note})
	}
}

// submitSelfie issues the gesture that the drawn selfie shows, where a member would get a random one.
func submitSelfie(file string, gesture apitypes.Gesture) action {
	return func(ctx context.Context, instance *app.App, actorID, _ uuid.UUID) error {
		challenge := model.GestureChallenge{UserID: actorID, Gesture: gesture, ExpiresAt: time.Now()}
		challengeErr := instance.DB.WithContext(ctx).Create(&challenge).Error
		selfie, readErr := photoFiles.ReadFile("photos/" + file)
		_, submitErr := instance.Services.Verifications.Submit(ctx, actorID, selfie)
		return errors.Join(challengeErr, readErr, submitErr)
	}
}

// Package moderation owns reports, the moderators' queue and their decisions.
package moderation

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/auth"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/match"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/ratelimit"
	"kurinji/server/internal/stafflog"
)

const evidenceMessageCount = 50

var reportQuota = ratelimit.Quota{Name: "report", Limit: 30, ErrorCode: apitypes.ErrorCodeRateLimited}

// Service owns the reports.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Keyring  *keyring.Keyring
	Auth     *auth.Service
	Matches  *match.Service
	Photos   *photo.Service
	Privacy  *privacy.Service
	StaffLog stafflog.Log
	Events   *events.Bus
}

// Report stores a report with a snapshot of the evidence, so that editing the profile later does not erase it.
func (s *Service) Report(ctx context.Context, reporterID uuid.UUID, input apitypes.ReportInput) error {
	pair, err := s.Matches.ResolveReference(ctx, reporterID, input.Target)
	if err != nil {
		return err
	}
	return database.UpdateUser(s.DB.WithContext(ctx), reporterID, func(tx *gorm.DB) error {
		if err := reportQuota.Consume(tx, reporterID, pair.Now); err != nil {
			return err
		}
		evidence, err := collectEvidence(tx, pair)
		if err != nil {
			return err
		}
		return tx.Create(&model.Report{
			ID:                    uuid.New(),
			ReporterID:            &reporterID,
			TargetID:              &pair.Owner.ID,
			Reason:                input.Reason,
			IsUrgent:              input.Reason == apitypes.ReportReasonUnderage || input.Reason == apitypes.ReportReasonThreatOrOuting,
			Note:                  *cmp.Or(input.Note, new("")),
			Evidence:              &evidence,
			IncludesPrivatePhotos: pair.Viewer.WasGrantedPhotos,
			State:                 apitypes.ReportStateOpen,
			CreatedAt:             pair.Now,
		}).Error
	})
}

// EraseEvidence leaves only the outcome of the reports by or about a member who is being purged.
func EraseEvidence(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("UPDATE reports SET note = '', evidence = NULL WHERE reporter_id = ? OR target_id = ?", userID, userID).Error
}

func collectEvidence(tx *gorm.DB, pair privacy.Pair) (apitypes.ReportEvidence, error) {
	var target model.Profile
	if err := tx.Take(&target, "user_id = ?", pair.Owner.ID).Error; err != nil {
		return apitypes.ReportEvidence{}, err
	}
	messages, err := collectMessages(tx, pair)
	return apitypes.ReportEvidence{
		DisplayName:  target.DisplayName,
		Age:          model.CalculateAge(target.BirthDate, pair.Now),
		CityName:     target.City,
		Occupation:   target.Occupation,
		FamilyValues: target.FamilyValues,
		About:        target.About,
		Prompts:      target.Prompts,
		Messages:     messages,
	}, err
}

// collectMessages returns the pair's recent messages and the target's unaccepted request, oldest first.
func collectMessages(tx *gorm.DB, pair privacy.Pair) ([]apitypes.EvidenceMessage, error) {
	messages := []apitypes.EvidenceMessage{}
	err := tx.Raw(`
		SELECT sequence, sender_id = @target AS is_from_target, body, sent_at FROM messages WHERE conversation_id = @conversation
		UNION ALL
		SELECT 0, true, first_text, created_at FROM message_requests WHERE from_id = @target AND to_id = @reporter AND state <> 'accepted'
		ORDER BY sequence DESC LIMIT @count`,
		map[string]any{"target": pair.Owner.ID, "reporter": pair.Viewer.ID, "conversation": pair.Conversation.ID, "count": evidenceMessageCount},
	).Find(&messages).Error
	slices.Reverse(messages)
	return messages, err
}

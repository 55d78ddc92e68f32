package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/stafflog"
)

// RemovePhoto deletes a photo among an open report's evidence. The report stays open, and will close as actioned.
func (s *Service) RemovePhoto(ctx context.Context, moderatorID, reportID, photoID uuid.UUID) error {
	casePhoto, err := s.openCasePhoto(ctx, moderatorID, reportID, photoID, stafflog.ActionRemovePhoto)
	if err != nil {
		return err
	}
	if err := s.Photos.Delete(ctx, casePhoto.UserID, photoID); err != nil {
		return err
	}
	var batch events.Batch
	batch.AddResourceChanged(casePhoto.UserID, apitypes.ResourceMe)
	s.Events.Publish(&batch)
	return s.DB.WithContext(ctx).Model(&model.Report{ID: reportID}).Update("has_removed_photo", true).Error
}

// Decide closes an open report, with or without a suspension.
func (s *Service) Decide(ctx context.Context, moderatorID, reportID uuid.UUID, decision apitypes.ReportDecision) error {
	var suspendedUntil *time.Time
	detail := string(decision.Action)
	if decision.Action == apitypes.ReportDecisionActionSuspend {
		if decision.DurationDays == nil {
			return apperror.ForField("durationDays", apitypes.ErrorCodeRequired, "suspend needs durationDays")
		}
		suspendedUntil = new(s.Clock.Now().AddDate(0, 0, *decision.DurationDays))
		detail = fmt.Sprintf("suspend %d days", *decision.DurationDays)
	}
	isSuspension := decision.Action != apitypes.ReportDecisionActionDismiss

	var batch events.Batch
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		report, err := s.closeReport(tx, reportID, isSuspension)
		if err != nil {
			return err
		}
		if isSuspension && report.TargetID != nil {
			if err := s.suspendMember(tx, *report.TargetID, suspendedUntil, &batch); err != nil {
				return err
			}
		}
		return s.StaffLog.Record(tx, moderatorID, stafflog.ActionDecide, reportID, detail)
	})
	if err == nil {
		s.Events.Publish(&batch)
	}
	return err
}

func (s *Service) closeReport(tx *gorm.DB, reportID uuid.UUID, isSuspension bool) (model.Report, error) {
	var report model.Report
	if err := database.ForUpdate(tx).Take(&report, "id = ?", reportID).Error; err != nil {
		return report, err
	}
	if report.State != apitypes.ReportStateOpen {
		return report, stafflog.ErrAlreadyDecided
	}
	report.State, report.DecidedAt = apitypes.ReportStateDismissed, new(s.Clock.Now())
	if isSuspension || report.HasRemovedPhoto {
		report.State = apitypes.ReportStateActioned
	}
	return report, tx.Select("state", "decided_at").Updates(&report).Error
}

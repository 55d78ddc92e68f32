package moderation

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/stafflog"
)

const (
	maxEarlierReportCount = 20

	// An urgent report is queued as if it were a century older, which orders the queue by one column.
	urgentHeadStart = 876_000 * time.Hour
	queueTimeColumn = "created_at - is_urgent::integer * interval '876000 hours'"
)

// ListQueue returns a page of the open reports: underage and threat reports first, then oldest first.
func (s *Service) ListQueue(ctx context.Context, moderatorID uuid.UUID, cursor *string) (apitypes.ReportQueue, error) {
	db := s.DB.WithContext(ctx)
	openReports := db.Model(&model.Report{}).Where("state = 'open'").Session(&gorm.Session{})
	summary, err := s.StaffLog.ViewQueue(db, moderatorID, "reports", openReports)
	if err != nil {
		return apitypes.ReportQueue{}, err
	}
	items, nextCursor, err := pagination.List[model.Report, apitypes.ReportQueueItem]{
		Query:         openReports.Omit("evidence"),
		TimeColumn:    queueTimeColumn,
		IDColumn:      "id",
		IsOldestFirst: true,
		GetKey:        getQueueKey,
		Convert: pagination.ConvertEach(func(report model.Report) apitypes.ReportQueueItem {
			return apitypes.ReportQueueItem{
				ID: report.ID, CaseNumber: report.CaseNumber, Reason: report.Reason, IsUrgent: report.IsUrgent, CreatedAt: report.CreatedAt,
				IsOpenedByColleague: slices.Contains(summary.ColleagueCaseIDs, report.ID),
			}
		}),
	}.ReadPage(s.Keyring, cursor)
	return apitypes.ReportQueue{Items: items, NextCursor: nextCursor, TotalCount: summary.TotalCount, DecidedTodayCount: summary.DecidedTodayCount}, err
}

// GetCase returns an open report with its evidence and the other reports on the same member.
func (s *Service) GetCase(ctx context.Context, moderatorID, reportID uuid.UUID) (apitypes.ReportCase, error) {
	db := s.DB.WithContext(ctx)
	report, photos, err := loadOpenReport(db, reportID)
	if err != nil {
		return apitypes.ReportCase{}, err
	}
	// A purged target has no row, and keeps this status.
	target := model.AccountState{Status: apitypes.AccountStatusDeleted}
	earlierReports := []apitypes.EarlierReport{}
	err = errors.Join(
		db.Model(&model.User{}).Find(&target, "id = ?", report.TargetID).Error,
		db.Model(&model.Report{}).Order("created_at DESC").Limit(maxEarlierReportCount).
			Find(&earlierReports, "target_id = ? AND id <> ?", report.TargetID, reportID).Error,
		s.StaffLog.Record(db, moderatorID, stafflog.ActionViewCase, reportID, ""))
	return apitypes.ReportCase{
		ID: report.ID, CaseNumber: report.CaseNumber, Reason: report.Reason, IsUrgent: report.IsUrgent, Note: report.Note,
		CreatedAt: report.CreatedAt, TargetStatus: target.GetStatus(s.Clock.Now()), Evidence: report.Evidence,
		PhotoIds: photo.ListIDs(photos), EarlierReports: earlierReports,
	}, err
}

// ReadCasePhoto returns a photo among an open report's evidence in clear.
func (s *Service) ReadCasePhoto(ctx context.Context, moderatorID, reportID, photoID uuid.UUID) ([]byte, error) {
	casePhoto, err := s.openCasePhoto(ctx, moderatorID, reportID, photoID, stafflog.ActionViewImage)
	if err != nil {
		return nil, err
	}
	return s.Photos.ReadClearImage(ctx, casePhoto)
}

func (s *Service) openCasePhoto(ctx context.Context, moderatorID, reportID, photoID uuid.UUID, action stafflog.Action) (model.Photo, error) {
	db := s.DB.WithContext(ctx)
	_, photos, err := loadOpenReport(db, reportID)
	if err != nil {
		return model.Photo{}, err
	}
	casePhoto, err := photo.FindByID(photos, photoID)
	if err != nil {
		return model.Photo{}, err
	}
	return casePhoto, s.StaffLog.Record(db, moderatorID, action, reportID, photoID.String())
}

// loadOpenReport also returns the target's current photos, private ones only if the reporter was ever granted them.
func loadOpenReport(db *gorm.DB, reportID uuid.UUID) (model.Report, []model.Photo, error) {
	var report model.Report
	if err := db.Take(&report, "id = ? AND state = 'open'", reportID).Error; err != nil || report.TargetID == nil {
		return report, nil, err
	}
	photos, err := photo.ListPhotos(db, *report.TargetID)
	if !report.IncludesPrivatePhotos {
		photos = slices.DeleteFunc(photos, photo.IsPrivate)
	}
	return report, photos, err
}

func getQueueKey(report model.Report) pagination.Key {
	if report.IsUrgent {
		return pagination.Key{Time: report.CreatedAt.Add(-urgentHeadStart), ID: report.ID}
	}
	return pagination.Key{Time: report.CreatedAt, ID: report.ID}
}

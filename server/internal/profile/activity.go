package profile

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/model"
)

// UpdateActivityRanks moves the members who were active since their rank was set to the front of Discover.
// It does its work once a UTC day, so a member's position does not follow their visits.
func (s *Service) UpdateActivityRanks(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	claim := db.Exec("INSERT INTO daily_job_runs (run_date) VALUES (?) ON CONFLICT DO NOTHING", s.Clock.Now())
	if claim.RowsAffected == 0 {
		return claim.Error
	}
	// One statement for everyone would keep members from saving their profiles until it ended.
	for firstIDByte := range 256 {
		if err := updateActivityRanksByPrefix(db, byte(firstIDByte)); err != nil {
			return err
		}
	}
	// Discover's index-only scans depend on an up-to-date visibility map.
	return db.Exec("VACUUM (ANALYZE) profiles").Error
}

func updateActivityRanksByPrefix(db *gorm.DB, firstIDByte byte) error {
	firstID, lastID := uuid.Nil, uuid.Max
	firstID[0], lastID[0] = firstIDByte, firstIDByte
	return db.Exec(`
		UPDATE profiles SET activity_rank = activity.day * @ranksPerDay + floor(random() * @ranksPerDay)::bigint
		FROM (
			SELECT user_id, extract(epoch FROM last_active_at)::bigint / 86400 AS day
			FROM user_activities WHERE user_id BETWEEN @firstID AND @lastID
		) activity
		WHERE activity.user_id = profiles.user_id AND activity.day > activity_rank / @ranksPerDay`,
		map[string]any{"firstID": firstID, "lastID": lastID, "ranksPerDay": model.ActivityRanksPerDay}).Error
}

package profile

import (
	"context"

	"kurinji/server/internal/model"
)

// UpdateActivityRanks moves the members who were active since their rank was set to the front of Discover.
// It does its work once a UTC day, so a member's position does not follow their visits.
func (s *Service) UpdateActivityRanks(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	result := db.Exec(`
		WITH first_run AS (INSERT INTO daily_job_runs (run_date) VALUES (@today) ON CONFLICT DO NOTHING RETURNING true)
		UPDATE profiles SET activity_rank = activity.day * @ranksPerDay + floor(random() * @ranksPerDay)::bigint
		FROM (SELECT user_id, extract(epoch FROM last_active_at)::bigint / 86400 AS day FROM user_activities) activity
		WHERE EXISTS (SELECT FROM first_run) AND activity.user_id = profiles.user_id AND activity.day > activity_rank / @ranksPerDay`,
		map[string]any{"today": s.Clock.Now(), "ranksPerDay": model.ActivityRanksPerDay})
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	// Discover's index-only scans depend on an up-to-date visibility map.
	return db.Exec("VACUUM (ANALYZE) profiles").Error
}

package media

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apperror"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
)

// stagingTimeout is how long an object may wait for the transaction that references it.
const stagingTimeout = 10 * time.Minute

// Store keeps the objects of one bucket in step with PostgreSQL. Every object is either referenced by a row
// or listed in storage_deletions, so neither a crash nor a failed delete leaves an image behind.
type Store struct {
	Name   string
	Bucket Bucket
	DB     *gorm.DB
	Clock  clockwork.Clock
}

// NewKey returns a random key. Its first segment keeps each directory small.
func NewKey() string {
	id := uuid.NewString()
	return id[:2] + "/" + id
}

// Read returns an object. One that was deleted in the meantime is not found.
func (s *Store) Read(ctx context.Context, key string) ([]byte, error) {
	data, err := s.Bucket.ReadAll(ctx, key)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.ErrNotFound
	}
	return data, err
}

// Stage writes JPEG objects, which are deleted again unless a transaction calls Keep.
func (s *Store) Stage(ctx context.Context, objects map[string][]byte) error {
	keys := slices.Collect(maps.Keys(objects))
	if err := s.insertDeletions(s.DB.WithContext(ctx), keys, s.Clock.Now().Add(stagingTimeout)); err != nil {
		return err
	}
	for key, data := range objects {
		if err := s.Bucket.WriteAll(ctx, key, data, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
			return fmt.Errorf("write to bucket %s: %w", s.Name, err)
		}
	}
	return nil
}

// Keep makes staged objects permanent.
func (s *Store) Keep(tx *gorm.DB, keys ...string) error {
	return tx.Where("bucket = ? AND key IN ?", s.Name, keys).Delete(&model.StorageDeletion{}).Error
}

// ScheduleDeletion makes objects due for DeleteDue.
func (s *Store) ScheduleDeletion(tx *gorm.DB, keys ...string) error {
	return s.insertDeletions(tx, keys, s.Clock.Now())
}

// DeleteDue deletes every object that is due. One that fails stays listed for the next run.
func (s *Store) DeleteDue(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var deletions []model.StorageDeletion
	if err := db.Where("bucket = ? AND due_at <= ?", s.Name, s.Clock.Now()).Find(&deletions).Error; err != nil {
		return err
	}
	var failures []error
	for _, deletion := range deletions {
		err := s.Bucket.Delete(ctx, deletion.Key)
		if err == nil || gcerrors.Code(err) == gcerrors.NotFound {
			err = db.Delete(&deletion).Error
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

func (s *Store) insertDeletions(db *gorm.DB, keys []string, dueAt time.Time) error {
	deletions := make([]model.StorageDeletion, len(keys))
	for index, key := range keys {
		deletions[index] = model.StorageDeletion{Bucket: s.Name, Key: key, DueAt: dueAt}
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&deletions).Error
}

// Stores are all the stores of an instance.
type Stores []*Store

// DeleteDue calls DeleteDue on every store.
func (s Stores) DeleteDue(ctx context.Context) error {
	return errors.Join(lists.Map(s, func(store *Store) error { return store.DeleteDue(ctx) })...)
}

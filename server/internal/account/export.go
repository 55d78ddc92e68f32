package account

import (
	"archive/zip"
	"bytes"
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/parallel"
	"kurinji/server/internal/photo"
)

// entryOverheadBytes covers the headers of one file in a ZIP archive.
const entryOverheadBytes = 256

// Each query selects what the member wrote or chose. None names another member or quotes their messages.
var exportQueries = map[string]string{
	"sign-up.json":          "SELECT birth_date, created_at AS terms_accepted_at FROM users WHERE id = @id",
	"location.json":         "SELECT latitude, longitude FROM profiles WHERE user_id = @id",
	"likes.json":            "SELECT passed, created_at FROM likes WHERE from_id = @id ORDER BY created_at",
	"message-requests.json": "SELECT first_text, created_at FROM message_requests WHERE from_id = @id ORDER BY created_at",
	"photo-access.json":     "SELECT state, updated_at FROM photo_accesses WHERE owner_id = @id AND state <> 'pending' ORDER BY updated_at",
	"blocks.json":           "SELECT created_at FROM blocks WHERE blocker_id = @id ORDER BY created_at",
	"reports.json":          "SELECT reason, note, created_at FROM reports WHERE reporter_id = @id ORDER BY created_at",
	"verifications.json":    "SELECT gesture, state, reason, created_at, reviewed_at FROM verifications WHERE user_id = @id ORDER BY created_at",
	"matches.json":          "SELECT created_at FROM matches WHERE user_a = @id OR user_b = @id ORDER BY created_at",
	"messages.json":         "SELECT conversation_id, body, sent_at FROM messages WHERE sender_id = @id ORDER BY conversation_id, sequence",
}

// Export returns a ZIP archive of the member's own data and photos.
func (s *Service) Export(ctx context.Context, userID uuid.UUID) ([]byte, error) {
	var me apitypes.Me
	var documents map[string]any
	var files map[string][]byte
	err := parallel.Run(
		func() (err error) { me, err = s.GetMe(ctx, userID); return err },
		func() (err error) { documents, err = s.collectDocuments(ctx, userID); return err },
		func() (err error) { files, err = s.collectPhotos(ctx, userID); return err })
	if err != nil {
		return nil, err
	}
	documents["account.json"] = me
	for name, document := range documents {
		if files[name], err = json.MarshalIndent(document, "", "  "); err != nil {
			return nil, err
		}
	}
	return s.buildArchive(files)
}

func (s *Service) collectDocuments(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	denylist, err := s.Privacy.ListAllDenylistEntries(ctx, userID)
	if err != nil {
		return nil, err
	}
	documents := map[string]any{"hide-list.json": denylist}
	for name, query := range exportQueries {
		rows := []map[string]any{}
		if err := s.DB.WithContext(ctx).Raw(query, sql.Named("id", userID)).Find(&rows).Error; err != nil {
			return nil, err
		}
		documents[name] = rows
	}
	return documents, nil
}

func (s *Service) collectPhotos(ctx context.Context, userID uuid.UUID) (map[string][]byte, error) {
	photos, err := photo.ListPhotos(s.DB.WithContext(ctx), userID)
	if err != nil {
		return nil, err
	}
	files := map[string][]byte{}
	for index, ownPhoto := range photos {
		if files[fmt.Sprintf("photos/%d.jpg", index+1)], err = s.Photos.ReadClearImage(ctx, ownPhoto); err != nil {
			return nil, err
		}
	}
	return files, nil
}

func (s *Service) buildArchive(files map[string][]byte) ([]byte, error) {
	byteCount := 0
	for _, content := range files {
		byteCount += len(content) + entryOverheadBytes
	}
	buffer := bytes.NewBuffer(make([]byte, 0, byteCount))
	archive := zip.NewWriter(buffer)
	for _, name := range slices.Sorted(maps.Keys(files)) {
		// The archive is mostly JPEG files, which Deflate would take long over and not shrink.
		file, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Store, Modified: s.Clock.Now()})
		if err != nil {
			return nil, err
		}
		if _, err := file.Write(files[name]); err != nil {
			return nil, err
		}
	}
	err := archive.Close()
	return buffer.Bytes(), err
}
